import { useEffect, useState } from 'react';
import type { Cluster } from '@domain/news/cluster';
import type { SourceHealth } from '@domain/news/sourceHealth';
import type { JobReport } from '@domain/staff/jobHealth';
import { pushStrings } from '@/i18n/en/push';
import { fetchJobReports, fetchSourceHealth, sendBreakingFlag } from '@/services/staff';
import { rememberClusters } from './clusterStore';
import { askToConfirm } from './confirmStore';
import { onReconnect } from './connectionStore';
import { useSessionStore } from './sessionStore';
import { showFailure } from './showFailure';
import { showToast } from './toastStore';

export interface StaffData<T> {
  /** The last good reply. */
  data: T | undefined;
  state: 'loading' | 'loaded' | 'failed';
  refresh: () => void;
}

export function useIsModerator(): boolean {
  return useSessionStore(({ user }) => user?.role === 'moderator');
}

/** Staff data is kept only while its screen is, so none is left for the device's next user. */
export function useStaffData<T>(load: () => Promise<T>): StaffData<T> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ attempt: number; data?: T; failed?: boolean }>();

  useEffect(() => {
    let latest = true;
    load().then(
      (data) => latest && setResult({ attempt, data }),
      () => latest && setResult((last) => ({ attempt, data: last?.data, failed: true })),
    );
    const stop = onReconnect(() => setAttempt(attempt + 1));
    return () => {
      latest = false;
      stop();
    };
  }, [load, attempt]);

  const outcome = result?.failed ? 'failed' : 'loaded';
  return {
    data: result?.data,
    state: result?.attempt === attempt ? outcome : 'loading',
    refresh: () => setAttempt(attempt + 1),
  };
}

export function useSourceHealth(): StaffData<SourceHealth[]> {
  return useStaffData(fetchSourceHealth);
}

export function useJobReports(): StaffData<JobReport[]> {
  return useStaffData(fetchJobReports);
}

export async function flagAsBreaking(cluster: Cluster): Promise<void> {
  const confirmed = await askToConfirm({
    title: pushStrings.flagQuestion,
    message: pushStrings.flagWarning(cluster.articles[0]?.title ?? ''),
    confirmLabel: pushStrings.flagConfirm,
    destructive: true,
  });
  if (!confirmed) return;
  try {
    showToast(pushStrings.flagged[await sendBreakingFlag(cluster.id)]);
    rememberClusters([{ ...cluster, breaking: true }]);
  } catch (error) {
    showFailure(error);
  }
}
