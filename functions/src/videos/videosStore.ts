import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import type { Fault } from '@domain/faults';
import { compareText } from '@domain/text';
import { DAY } from '@domain/time';
import {
  VIDEOS_STATUS_PATH,
  VIDEO_LIFETIME_MS,
  mayKeepVideo,
  type Video,
  type VideosStatus,
} from '@domain/videos/video';
import { expiryAfter } from '../shared/db';
import { pack, unpack } from '../shared/packed';
import { writeChanges } from '../shared/writeChanges';
import type { ChannelsReading } from './readChannels';

const STATE_PATH = 'jobState/videos';
/** An unchanged video is written again this often, to keep its expiry well ahead. */
const RENEW_AFTER_MS = 7 * DAY;

function videosToKeep(known: Video[], { found, unchecked }: ChannelsReading, now: Date): Video[] {
  const stored = new Map(known.map((video) => [video.id, video]));
  const checked = found.map((details) => {
    const copy = stored.get(details.id);
    const isCurrent =
      copy &&
      now.getTime() - Date.parse(copy.refreshedAt) < RENEW_AFTER_MS &&
      isDeepStrictEqual(copy, { ...details, refreshedAt: copy.refreshedAt });
    return isCurrent ? copy : { ...details, refreshedAt: now.toISOString() };
  });
  return [...checked, ...unchecked.filter((video) => mayKeepVideo(video, now))].sort((a, b) =>
    compareText(b.publishedAt, a.publishedAt),
  );
}

function videoDocuments(videos: Video[]): Map<string, object> {
  return new Map(
    videos.map((video) => [
      `videos/${video.id}`,
      { ...video, expiresAt: expiryAfter(new Date(video.refreshedAt), VIDEO_LIFETIME_MS) },
    ]),
  );
}

/** Every stored video, newest first, for one read. */
export async function loadVideos(db: Firestore): Promise<Video[]> {
  return unpack(await db.doc(STATE_PATH).get()) ?? [];
}

/** Commits a reading whole. Resolves to how many videos are stored, and how many changed. */
export function saveVideos(
  db: Firestore,
  reading: ChannelsReading,
  fault: Fault,
  now: Date,
): Promise<{ videos: number; changes: number }> {
  return db.runTransaction(async (transaction) => {
    const state = await transaction.get(db.doc(STATE_PATH));
    const known = unpack<Video[]>(state) ?? [];
    const videos = videosToKeep(known, reading, now);
    const changes = writeChanges(db, transaction, videoDocuments(known), videoDocuments(videos));

    if (changes > 0 || fault !== state.get('fault')) {
      const changedAt = changes > 0 ? now.toISOString() : (state.get('changedAt') ?? null);
      const status: VideosStatus = { changedAt, fault };
      transaction.set(state.ref, { ...status, ...pack(videos) });
      transaction.set(db.doc(VIDEOS_STATUS_PATH), status);
    }
    return { videos: videos.length, changes };
  });
}
