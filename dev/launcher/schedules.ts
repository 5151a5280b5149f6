import { MINUTE } from '@domain/time';
import { database } from '../../functions/src/shared/db';
import { beforeExit } from '../backend/command';
import { runScheduledFunction } from '../backend/scheduled';
import { DEV_PORTS } from '../ports';

/** The minutes between runs of each scheduled function, as deployed. A test holds them equal. */
export const SCHEDULE_MINUTES = {
  pollNews: 10,
  refreshScores: 1,
  refreshVideos: 30,
  revokeRefunds: 60,
};

// Often enough that the demo's new stories arrive while someone watches.
const DEMO_MINUTES = { ...SCHEDULE_MINUTES, pollNews: 1 };

/** Stands in for Cloud Scheduler. Runs each job at once, and resolves after the first news poll. */
export async function startSchedules(demo: boolean): Promise<void> {
  await releaseLeases();
  const firstRuns = new Map<string, Promise<void>>();
  for (const [name, minutes] of Object.entries(demo ? DEMO_MINUTES : SCHEDULE_MINUTES)) {
    // A function that fails has logged why, and gets another try at its next turn.
    const run = (): Promise<void> => runScheduledFunction(DEV_PORTS, name).catch(() => {});
    const timer = setInterval(run, minutes * MINUTE);
    beforeExit(() => clearInterval(timer));
    firstRuns.set(name, run());
  }
  await firstRuns.get('pollNews');
}

/** A job that the last Ctrl-C cut short would otherwise be skipped until its lease ran out. */
async function releaseLeases(): Promise<void> {
  const { docs } = await database().collection('jobs').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ leasedUntil: null })));
}
