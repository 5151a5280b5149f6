import { onSchedule } from 'firebase-functions/scheduler';
import { SECOND } from '@domain/time';
import { database } from '../shared/db';
import { runJob } from '../shared/jobs';
import type { FeedAccess } from './feeds/feedClient';

export interface NewsServices {
  feedAccess: () => FeedAccess;
}

/** Under the ten minutes between polls, so a run that dies never costs the next its turn. */
const TIMEOUT_SECONDS = 480;
export const POLL_JOB = { name: 'pollNews', leaseMs: TIMEOUT_SECONDS * SECOND };

export function newsFunctions(services: NewsServices): object {
  return {
    pollNews: onSchedule(
      { schedule: 'every 10 minutes', timeoutSeconds: TIMEOUT_SECONDS, memory: '1GiB' },
      async () => {
        // Every function loads this file, and no other should start slower for the feed libraries.
        const { pollNews } = await import('./pollNews');
        const db = database();
        const now = new Date();
        await runJob(db, POLL_JOB, now, () => pollNews(db, services.feedAccess(), now));
      },
    ),
  };
}
