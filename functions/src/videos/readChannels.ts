import pMap from 'p-map';
import type { Channel } from '@domain/news/catalogue';
import type { Video } from '@domain/videos/video';
import { ProviderError } from '../shared/fetchJson';
import { MAX_IDS_PER_CALL, type YouTube } from './youTube';
import type { VideoDetails } from './youTubeReplies';

/** Ten channels then cost 1 + 10 + 6 units a run, and 816 of the 10,000 a day. */
const VIDEOS_PER_CHANNEL = 30;
const CONCURRENT_CALLS = 10;

export interface ChannelsReading {
  found: VideoDetails[];
  /** Known videos that YouTube could not be asked about. */
  unchecked: Video[];
  failures: Map<Channel, unknown>;
}

interface Uploads {
  channel: Channel;
  ids: string[];
  error?: unknown;
}

function inCalls<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_IDS_PER_CALL) }, (_, call) =>
    items.slice(call * MAX_IDS_PER_CALL, (call + 1) * MAX_IDS_PER_CALL),
  );
}

function listUploads(youTube: YouTube, channels: Channel[]): Promise<Uploads[]> {
  const playlists = youTube.uploadsPlaylists(channels.map(({ id }) => id));
  const listOne = async (channel: Channel): Promise<Uploads> => {
    try {
      const playlist = (await playlists).get(channel.id);
      if (!playlist) throw new ProviderError('YouTube has no channel with its id.');
      return { channel, ids: await youTube.newestVideoIds(playlist, VIDEOS_PER_CHANNEL) };
    } catch (error) {
      return { channel, ids: [], error };
    }
  };
  return pMap(channels, listOne, { concurrency: CONCURRENT_CALLS });
}

/** Known videos fill up a short or failed listing, so that only `videos.list` removes one. */
function topUp({ channel, ids }: Uploads, known: Video[]): string[] {
  const knownIds = known.filter(({ channelId }) => channelId === channel.id).map(({ id }) => id);
  return [...new Set([...ids, ...knownIds])].slice(0, VIDEOS_PER_CHANNEL);
}

/** Reads each channel's newest videos, given those known, newest first. It never rejects. */
export async function readChannels(
  youTube: YouTube,
  channels: Channel[],
  known: Video[],
): Promise<ChannelsReading> {
  const uploads = (await pMap(inCalls(channels), (some) => listUploads(youTube, some))).flat();
  const failures = new Map(uploads.filter((u) => u.error).map((u) => [u.channel, u.error]));
  const wanted = new Map(uploads.flatMap((u) => topUp(u, known).map((id) => [id, u.channel])));

  const uncheckedIds = new Set<string>();
  const describe = (call: [string, Channel][]): Promise<VideoDetails[]> =>
    youTube.videos(call.map(([id]) => id)).catch((error: unknown) => {
      for (const [id, channel] of call) {
        uncheckedIds.add(id);
        failures.set(channel, error);
      }
      return [];
    });
  const found = await pMap(inCalls([...wanted]), describe, { concurrency: CONCURRENT_CALLS });

  const unchecked = known.filter(({ id }) => uncheckedIds.has(id));
  return { found: found.flat(), unchecked, failures };
}
