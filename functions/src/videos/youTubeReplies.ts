import * as logger from 'firebase-functions/logger';
import { parse as parseDuration } from 'tinyduration';
import * as v from 'valibot';
import { isWebUrl } from '@domain/urls';
import { VideoIdSchema, VideoSchema, type Video } from '@domain/videos/video';
import { ProviderError } from '../shared/fetchJson';

/** Sharp on a phone's card without the weight of `maxres`. */
const THUMBNAIL_SIZES = ['standard', 'high', 'medium', 'maxres', 'default'];

/** A video as YouTube describes it. */
export type VideoDetails = Omit<Video, 'refreshedAt'>;

const ChannelSchema = v.object({
  id: v.string(),
  contentDetails: v.object({ relatedPlaylists: v.object({ uploads: v.string() }) }),
});

const VideoReferenceSchema = v.object({ videoId: VideoIdSchema });
const PlaylistItemSchema = v.union([
  v.object({ contentDetails: VideoReferenceSchema }),
  v.object({ snippet: v.object({ resourceId: VideoReferenceSchema }) }),
]);

const VideoItemSchema = v.object({
  id: VideoIdSchema,
  snippet: v.object({
    channelId: v.string(),
    channelTitle: v.string(),
    title: v.string(),
    publishedAt: v.pipe(
      v.string(),
      v.transform((text) => new Date(text)),
      v.date(),
    ),
    thumbnails: v.optional(v.record(v.string(), v.object({ url: v.string() })), {}),
    liveBroadcastContent: v.fallback(VideoSchema.entries.broadcast, 'none'),
  }),
  contentDetails: v.optional(v.object({ duration: v.optional(v.string()) })),
  status: v.object({ privacyStatus: v.string(), embeddable: v.optional(v.boolean(), false) }),
});

const ListSchema = v.object({
  kind: v.string(),
  // YouTube leaves `items` out when nothing matches.
  items: v.optional(v.array(v.unknown()), []),
  nextPageToken: v.optional(v.string()),
});

function parseList<Item>(
  resource: string,
  itemSchema: v.GenericSchema<unknown, Item>,
  body: unknown,
): { items: Item[]; nextPageToken?: string } {
  const unreadable = new ProviderError(`YouTube sent no readable ${resource} list.`);
  const list = v.safeParse(ListSchema, body);
  if (!list.success || list.output.kind !== `youtube#${resource}ListResponse`) throw unreadable;

  const results = list.output.items.map((item) => v.safeParse(itemSchema, item));
  const items = results.flatMap((result) => (result.success ? [result.output] : []));
  if (items.length < results.length) {
    if (items.length === 0) throw unreadable;
    logger.warn('YouTube items skipped', { resource, count: results.length - items.length });
  }
  return { items, nextPageToken: list.output.nextPageToken };
}

/** Null for streams and premieres, whose duration is zero or absent. */
function secondsOf(duration = ''): number | null {
  try {
    const { weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0 } = parseDuration(duration);
    return Math.round((((weeks * 7 + days) * 24 + hours) * 60 + minutes) * 60 + seconds) || null;
  } catch {
    return null;
  }
}

/** Pairs of a channel's id and its uploads playlist's. */
export function parseChannels(body: unknown): [string, string][] {
  const { items } = parseList('channel', ChannelSchema, body);
  return items.map(({ id, contentDetails }) => [id, contentDetails.relatedPlaylists.uploads]);
}

export function parsePlaylistPage(body: unknown): { ids: string[]; nextPageToken?: string } {
  const { items, nextPageToken } = parseList('playlistItem', PlaylistItemSchema, body);
  const ids = items.map(
    (item) => ('contentDetails' in item ? item.contentDetails : item.snippet.resourceId).videoId,
  );
  return { ids, nextPageToken };
}

/** The public videos of a reply. */
export function parseVideos(body: unknown): VideoDetails[] {
  return parseList('video', VideoItemSchema, body)
    .items.filter(({ status }) => status.privacyStatus === 'public')
    .map(({ id, snippet, contentDetails, status }) => ({
      id,
      channelId: snippet.channelId,
      channelName: snippet.channelTitle,
      title: snippet.title,
      thumbnailUrl:
        THUMBNAIL_SIZES.map((size) => snippet.thumbnails[size]?.url ?? '').find(isWebUrl) ?? null,
      publishedAt: snippet.publishedAt.toISOString(),
      durationSec: secondsOf(contentDetails?.duration),
      broadcast: snippet.liveBroadcastContent,
      embeddable: status.embeddable,
    }));
}
