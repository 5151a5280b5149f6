import { onSchedule } from 'firebase-functions/scheduler';
import { SECOND } from '@domain/time';
import { database } from '../shared/db';
import type { UsesSecrets } from '../shared/settings';
import { VIDEOS_JOB, refreshVideos } from './refreshVideos';
import type { YouTube } from './youTube';

export interface VideosServices extends UsesSecrets {
  youTube: YouTube;
}

export function videosFunctions({ youTube, secrets = [] }: VideosServices): object {
  return {
    refreshVideos: onSchedule(
      { schedule: '*/30 * * * *', timeoutSeconds: VIDEOS_JOB.leaseMs / SECOND, secrets },
      async () => {
        await refreshVideos(database(), youTube, new Date());
      },
    ),
  };
}
