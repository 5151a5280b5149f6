import { onCall } from 'firebase-functions/https';
import type { JobState } from '@domain/jobs';
import { reportJobs } from '@domain/staff/jobHealth';
import { requireModerator } from '../shared/callers';
import { database } from '../shared/db';

export function staffFunctions(): object {
  return {
    listJobs: onCall(async (request) => {
      await requireModerator(database(), request);
      const { docs } = await database().collection('jobs').get();
      const states = docs.map((job) => job.data() as JobState);
      return reportJobs(states, new Date());
    }),
  };
}
