import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { JobState, JobSummary } from '@domain/jobs';

export interface Job {
  name: string;
  /** At least the function's timeout. A run that dies holds the job no longer than this. */
  leaseMs: number;
}

/**
 * Runs a scheduled job unless another run holds it, and records how it went for staff.
 * Resolves to the work's summary, or to null if the run was skipped.
 */
export async function runJob<Summary extends JobSummary>(
  db: Firestore,
  job: Job,
  now: Date,
  work: () => Promise<Summary>,
): Promise<Summary | null> {
  const ref = db.doc(`jobs/${job.name}`);
  const runId = randomUUID();
  const startedAt = now.toISOString();

  const leased = await db.runTransaction(async (transaction) => {
    const state = (await transaction.get(ref)).data() as JobState | undefined;
    if (state?.leasedUntil && state.leasedUntil > startedAt) return false;
    const leasedUntil = new Date(now.getTime() + job.leaseMs).toISOString();
    transaction.set(ref, { name: job.name, runId, startedAt, leasedUntil }, { merge: true });
    return true;
  });
  if (!leased) return null;

  // A run that outlived its lease must not release its successor's.
  const release = (outcome: Partial<JobState>): Promise<void> =>
    db.runTransaction(async (transaction) => {
      if ((await transaction.get(ref)).get('runId') !== runId) return;
      transaction.update(ref, { ...outcome, leasedUntil: null });
    });

  try {
    const summary = await work();
    await release({ succeededAt: startedAt, summary, error: null });
    logger.info('job finished', { job: job.name, ...summary });
    return summary;
  } catch (error) {
    await release({ error: error instanceof Error ? error.message : String(error) });
    throw error;
  }
}
