import type { Firestore } from 'firebase-admin/firestore';
import type { JobSummary } from '@domain/jobs';
import { CATALOGUE_PATH, type Channel } from '@domain/news/catalogue';
import { MINUTE } from '@domain/time';
import { faultOf } from '../shared/faults';
import { runJob, type Job } from '../shared/jobs';
import { readChannels } from './readChannels';
import { loadVideos, saveVideos } from './videosStore';
import type { YouTube } from './youTube';

export const VIDEOS_JOB: Job = { name: 'refreshVideos', leaseMs: 3 * MINUTE };

/** Each reason once, with the channels that it stopped. */
function describeFailures(failures: Map<Channel, unknown>): string {
  const names = new Map<string, string[]>();
  for (const [channel, error] of failures) {
    const reason = error instanceof Error ? error.message : String(error);
    names.set(reason, [...(names.get(reason) ?? []), channel.name]);
  }
  return [...names].map(([reason, channels]) => `${channels.join(', ')}: ${reason}`).join(' ');
}

/** Stores what can be read, and only then fails for the channels that could not, so staff see them. */
export function refreshVideos(
  db: Firestore,
  youTube: YouTube,
  now: Date,
): Promise<JobSummary | null> {
  return runJob(db, VIDEOS_JOB, now, async () => {
    const [catalogue, known] = await Promise.all([db.doc(CATALOGUE_PATH).get(), loadVideos(db)]);
    const channels = (catalogue.get('channels') ?? []) as Channel[];

    const reading = await readChannels(youTube, channels, known);
    const errors = [...reading.failures.values()];
    // One dead channel is for staff to fix. Fans are told only when nothing could be read.
    const fault =
      errors.length > 0 && errors.length === channels.length ? faultOf(errors[0]) : null;
    const saved = await saveVideos(db, reading, fault, now);

    if (errors.length > 0) throw new Error(describeFailures(reading.failures));
    return { channels: channels.length, ...saved };
  });
}
