import * as v from 'valibot';
import { fetchJson } from '../shared/fetchJson';
import { parseGoogleErrorReason } from '../shared/googleApi';
import { readSetting } from '../shared/settings';
import { parseChannels, parsePlaylistPage, parseVideos, type VideoDetails } from './youTubeReplies';

export const MAX_IDS_PER_CALL = 50;
const MAX_PLAYLIST_PAGES = 3;

export interface YouTubeAccess {
  /** Without a final slash. */
  baseUrl: string;
  key: string;
  timeoutMs?: number;
}

export function accessFromSettings(): YouTubeAccess {
  return {
    baseUrl: 'https://www.googleapis.com/youtube/v3',
    key: readSetting('YOUTUBE_API_KEY', v.string()),
  };
}

/** The three calls that we make of the YouTube Data API. Each request costs one unit of quota. */
export interface YouTube {
  uploadsPlaylists(channelIds: string[]): Promise<Map<string, string>>;
  newestVideoIds(playlistId: string, count: number): Promise<string[]>;
  /** Leaves out the videos that were removed or are no longer public. */
  videos(ids: string[]): Promise<VideoDetails[]>;
}

/** `access` is called for each request, since settings can be read only while a function runs. */
export function youTubeClient(access: () => YouTubeAccess | Promise<YouTubeAccess>): YouTube {
  async function list(resource: string, parameters: Record<string, string>): Promise<unknown> {
    const { baseUrl, key, timeoutMs } = await access();
    return fetchJson({
      service: 'YouTube',
      url: `${baseUrl}/${resource}?${new URLSearchParams(parameters)}`,
      // In a header, and never redirected, the key is in no address that could be logged.
      headers: { 'X-Goog-Api-Key': key },
      redirect: 'error',
      timeoutMs,
      reasonOf: parseGoogleErrorReason,
    });
  }

  return {
    async uploadsPlaylists(channelIds) {
      const body = await list('channels', {
        part: 'contentDetails',
        id: channelIds.join(),
        maxResults: String(MAX_IDS_PER_CALL),
      });
      return new Map(parseChannels(body));
    },

    async newestVideoIds(playlistId, count) {
      const ids: string[] = [];
      const query: Record<string, string> = {
        part: 'contentDetails',
        playlistId,
        maxResults: String(count),
      };
      // A page that is only a little short is not worth another unit of quota.
      for (let pages = 0; pages < MAX_PLAYLIST_PAGES && ids.length < count / 2; pages++) {
        const page = parsePlaylistPage(await list('playlistItems', query));
        ids.push(...page.ids);
        if (!page.nextPageToken) break;
        query.pageToken = page.nextPageToken;
      }
      return ids;
    },

    async videos(ids) {
      const part = 'snippet,contentDetails,status';
      return parseVideos(await list('videos', { part, id: ids.join() }));
    },
  };
}
