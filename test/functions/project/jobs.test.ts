import type { Firestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { MINUTE } from '@domain/time';
import { runJob } from '../../../functions/src/shared/jobs';
import { isolatedDb } from '../../support/database';

const JOB = { name: 'example', leaseMs: MINUTE };
const START = new Date('2026-11-01T13:00:00Z');
const LEASE_END = new Date(START.getTime() + JOB.leaseMs);
const SUMMARY = { itemCount: 1 };

/** Resolves, once the run holds the lease, to a function that lets the run finish. */
function startBlockedRun(db: Firestore, now: Date) {
  return new Promise<() => Promise<unknown>>((onLeased) => {
    const run = runJob(db, JOB, now, () => {
      return new Promise<typeof SUMMARY>((unblock) =>
        onLeased(() => {
          unblock(SUMMARY);
          return run;
        }),
      );
    });
  });
}

test('a run is skipped while another run holds the lease', async () => {
  const db = isolatedDb();
  await startBlockedRun(db, START);
  expect(await runJob(db, JOB, START, async () => SUMMARY)).toBeNull();
});

test('a run takes over the expired lease of a run that never finished', async () => {
  const db = isolatedDb();
  await startBlockedRun(db, START);
  expect(await runJob(db, JOB, LEASE_END, async () => SUMMARY)).toEqual(SUMMARY);
});

test('a run that finishes after its lease expired does not release the next lease', async () => {
  const db = isolatedDb();
  const finishFirstRun = await startBlockedRun(db, START);
  await startBlockedRun(db, LEASE_END);
  await finishFirstRun();
  expect(await runJob(db, JOB, LEASE_END, async () => SUMMARY)).toBeNull();
});
