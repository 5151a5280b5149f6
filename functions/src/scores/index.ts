import { setTimeout as wait } from 'node:timers/promises';
import { onSchedule } from 'firebase-functions/scheduler';
import { SECOND } from '@domain/time';
import { database } from '../shared/db';
import type { UsesSecrets } from '../shared/settings';
import { SCORES_JOB, refreshScores } from './refreshScores';
import type { ScoresFeed } from './scoresFeed';

export interface ScoresServices extends UsesSecrets {
  feed: ScoresFeed;
}

export function scoresFunctions({ feed, secrets = [] }: ScoresServices): object {
  return {
    refreshScores: onSchedule(
      { schedule: '* * * * *', timeoutSeconds: SCORES_JOB.leaseMs / SECOND, secrets },
      async () => {
        await refreshScores(database(), feed, { now: () => new Date(), wait });
      },
    ),
  };
}
