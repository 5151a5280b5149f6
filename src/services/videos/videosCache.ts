import * as v from 'valibot';
import { VideoSchema, VideosStatusSchema, mayKeepVideo } from '@domain/videos/video';
import { storedValue } from '../storage/storedValue';

const CachedVideosSchema = v.object({
  videos: v.array(VideoSchema),
  hasMore: v.boolean(),
  changedAt: VideosStatusSchema.entries.changedAt,
});
export type CachedVideos = v.InferOutput<typeof CachedVideosSchema>;

const stored = storedValue({ name: 'videos', schema: CachedVideosSchema, kind: 'cache' });

/** YouTube's limit on keeping its data holds on the device too. */
export async function readCachedVideos(): Promise<CachedVideos | undefined> {
  const copy = await stored.read();
  if (!copy || copy.videos.every((video) => mayKeepVideo(video, new Date()))) return copy;
  await stored.remove();
  return undefined;
}

export function cacheVideos(copy: CachedVideos): void {
  void stored.write(copy);
}
