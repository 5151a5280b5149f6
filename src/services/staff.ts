import { collection, getDocsFromServer } from 'firebase/firestore';
import { SourceHealthSchema, type SourceHealth } from '@domain/news/sourceHealth';
import type { FlagOutcome } from '@domain/push/message';
import type { JobReport } from '@domain/staff/jobHealth';
import { appServices } from '@/platform/appServices';
import { callFunction } from './callFunction';
import { reachBackend } from './connection';
import { parseDocuments } from './documents';

export async function fetchSourceHealth(): Promise<SourceHealth[]> {
  const healths = collection(appServices().firebase.db, 'sourceHealth');
  return parseDocuments(SourceHealthSchema, (await reachBackend(getDocsFromServer(healths))).docs);
}

export function fetchJobReports(): Promise<JobReport[]> {
  return callFunction('listJobs');
}

export function sendBreakingFlag(clusterId: string): Promise<FlagOutcome> {
  return callFunction('flagBreaking', { clusterId });
}
