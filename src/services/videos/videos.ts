import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';
import * as v from 'valibot';
import {
  VIDEOS_STATUS_PATH,
  VideoIdSchema,
  VideoSchema,
  VideosStatusSchema,
  type Video,
  type VideosStatus,
} from '@domain/videos/video';
import { appServices } from '@/platform/appServices';
import { reachBackend } from '../connection';
import { parseDocuments } from '../documents';

export interface VideoPage {
  videos: Video[];
  hasMore: boolean;
}

async function fetchDocument<T>(
  path: string,
  schema: v.GenericSchema<unknown, T>,
): Promise<T | undefined> {
  const snapshot = await reachBackend(getDocFromServer(doc(appServices().firebase.db, path)));
  return parseDocuments(schema, [snapshot])[0];
}

export async function fetchVideosStatus(): Promise<VideosStatus> {
  const status = await fetchDocument(VIDEOS_STATUS_PATH, VideosStatusSchema);
  return status ?? { changedAt: null, fault: null };
}

/** The id may come from a link. */
export async function fetchVideo(id: string): Promise<Video | undefined> {
  return v.is(VideoIdSchema, id) ? fetchDocument(`videos/${id}`, VideoSchema) : undefined;
}

/** The newest videos, or those that follow `after`. */
export async function fetchVideos(count: number, after?: Video): Promise<VideoPage> {
  const page = query(
    collection(appServices().firebase.db, 'videos'),
    orderBy('publishedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(after ? [startAfter(after.publishedAt, after.id)] : []),
    limit(count),
  );
  const { docs } = await reachBackend(getDocsFromServer(page));
  return { videos: parseDocuments(VideoSchema, docs), hasMore: docs.length === count };
}
