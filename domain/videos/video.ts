import * as v from 'valibot';
import { FaultSchema } from '../faults';
import { DAY, IsoTimeSchema } from '../time';

export const VIDEOS_STATUS_PATH = 'status/videos';

/** YouTube's terms allow 30 days without a refresh, and a TTL policy may take a day or two. */
export const VIDEO_LIFETIME_MS = 28 * DAY;

/** Safe as a document id, in an address and in the player's page. */
export const VideoIdSchema = v.pipe(v.string(), v.regex(/^(?!__.*__$)[\w-]{1,64}$/));

export const VideoSchema = v.object({
  id: VideoIdSchema,
  channelId: v.string(),
  channelName: v.string(),
  title: v.string(),
  thumbnailUrl: v.nullable(v.string()),
  publishedAt: IsoTimeSchema,
  durationSec: v.nullable(v.number()),
  broadcast: v.picklist(['none', 'live', 'upcoming']),
  embeddable: v.boolean(),
  /** When this copy was taken from YouTube. */
  refreshedAt: IsoTimeSchema,
});
export type Video = v.InferOutput<typeof VideoSchema>;

export const VideosStatusSchema = v.object({
  /** When a video was last written or deleted. While it stands, a device's copy is current. */
  changedAt: v.nullable(IsoTimeSchema),
  fault: FaultSchema,
});
export type VideosStatus = v.InferOutput<typeof VideosStatusSchema>;

export function mayKeepVideo(video: Video, now: Date): boolean {
  return now.getTime() - Date.parse(video.refreshedAt) < VIDEO_LIFETIME_MS;
}
