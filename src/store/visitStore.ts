import { create } from 'zustand';
import { MINUTE } from '@domain/time';
import { onForeground } from '@/services/foreground';
import { storedNewestShown, storedReadIds } from '@/services/readerStorage';
import { afterSignOut } from './sessionEvents';

const READ_STORIES_KEPT = 2000;
/** Coming back after this long is a new visit. */
const VISIT_GAP_MS = 30 * MINUTE;

interface VisitState {
  /** Counts the visits since launch. Lists refresh at each. */
  visit: number;
  readIds: ReadonlySet<string>;
  /** These two are `startedAt` times of stories, so the device's clock plays no part. */
  lastVisitNewest: string | null;
  newestShown: string | null;
}

const NO_HISTORY = { readIds: new Set<string>(), lastVisitNewest: null, newestShown: null };

export const useVisitStore = create<VisitState>(() => ({ visit: 0, ...NO_HISTORY }));

export async function startVisit(): Promise<void> {
  afterSignOut(() => useVisitStore.setState(NO_HISTORY));
  onForeground((awayMs) => {
    if (awayMs < VISIT_GAP_MS) return;
    useVisitStore.setState(({ visit, newestShown }) => ({
      visit: visit + 1,
      lastVisitNewest: newestShown,
    }));
  });
  const [readIds, newestShown = null] = await Promise.all([
    storedReadIds.read(),
    storedNewestShown.read(),
  ]);
  useVisitStore.setState({ readIds: new Set(readIds), lastVisitNewest: newestShown, newestShown });
}

export function markRead(clusterId: string): void {
  const { readIds } = useVisitStore.getState();
  if (readIds.has(clusterId)) return;
  const kept = [...readIds, clusterId].slice(-READ_STORIES_KEPT);
  useVisitStore.setState({ readIds: new Set(kept) });
  void storedReadIds.write(kept);
}

export function markShown(startedAt: string): void {
  if (startedAt <= (useVisitStore.getState().newestShown ?? '')) return;
  useVisitStore.setState({ newestShown: startedAt });
  void storedNewestShown.write(startedAt);
}
