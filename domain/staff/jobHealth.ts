import type { JobState } from '../jobs';
import { MINUTE } from '../time';

/** How long after its last start each job is overdue: its longest rest, and a margin. */
export const SCHEDULED_JOBS = {
  pollNews: 15 * MINUTE,
  refreshScores: 70 * MINUTE,
  refreshVideos: 40 * MINUTE,
  revokeRefunds: 70 * MINUTE,
};
type JobName = keyof typeof SCHEDULED_JOBS;

/** `died` is a run that never reported back, as after a timeout or a crash. */
export type JobStatus = 'neverRan' | 'overdue' | 'died' | 'failed' | 'running' | 'well';

export interface JobReport {
  name: JobName;
  status: JobStatus;
  state: JobState | null;
}

function statusOf(state: JobState | null, overdueAfterMs: number, now: Date): JobStatus {
  if (!state) return 'neverRan';
  if (now.getTime() - Date.parse(state.startedAt) > overdueAfterMs) return 'overdue';
  if (state.leasedUntil && state.leasedUntil <= now.toISOString()) return 'died';
  if (state.error) return 'failed';
  return state.leasedUntil ? 'running' : 'well';
}

/** One report for each scheduled job, also for one that has left no state. */
export function reportJobs(states: readonly JobState[], now: Date): JobReport[] {
  return (Object.keys(SCHEDULED_JOBS) as JobName[]).map((name) => {
    const state = states.find((candidate) => candidate.name === name) ?? null;
    return { name, state, status: statusOf(state, SCHEDULED_JOBS[name], now) };
  });
}
