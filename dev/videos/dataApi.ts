import { Router, type Request } from 'express';
import { failWith, type ProviderFault } from '../providerFaults';

export interface Upload {
  id: string;
  title: string;
  publishedAt: string;
  /** As YouTube writes it, such as `PT4M13S`. */
  duration?: string;
  thumbnailUrl?: string;
  broadcast?: 'live' | 'upcoming';
  embeddable?: boolean;
  /** The player reports this code, though the API calls the video embeddable. */
  playerError?: number;
}

export interface StandInChannel {
  id: string;
  name: string;
  /** Newest first. */
  uploads: Upload[];
  /** Fails this channel's playlist alone. */
  fault?: ProviderFault;
}

export interface StandInYouTube {
  channels: StandInChannel[];
  fault?: ProviderFault;
}

const MAX_RESULTS = 50;

function uploadsPlaylist(channel: StandInChannel): string {
  return channel.id.replace(/^UC/, 'UU');
}

function requestedIds(request: Request): Set<string> {
  return new Set(String(request.query.id).split(','));
}

function videoResource(channel: StandInChannel, upload: Upload): object {
  return {
    kind: 'youtube#video',
    id: upload.id,
    snippet: {
      publishedAt: upload.publishedAt,
      channelId: channel.id,
      channelTitle: channel.name,
      title: upload.title,
      thumbnails: upload.thumbnailUrl ? { high: { url: upload.thumbnailUrl } } : {},
      liveBroadcastContent: upload.broadcast ?? 'none',
    },
    contentDetails: { duration: upload.duration },
    status: { privacyStatus: 'public', embeddable: upload.embeddable ?? true },
  };
}

/** The three lists of the YouTube Data API that the videos job reads. */
export function dataApi(current: () => StandInYouTube): Router {
  return Router()
    .use((request, response, next) => {
      const { fault } = current();
      if (fault) failWith(fault, response);
      else if (!request.get('X-Goog-Api-Key')) response.sendStatus(403);
      else if (requestedIds(request).size > MAX_RESULTS) response.sendStatus(400);
      else next();
    })
    .get('/channels', (request, response) => {
      const ids = requestedIds(request);
      const items = current()
        .channels.filter(({ id }) => ids.has(id))
        .map((channel) => ({
          id: channel.id,
          contentDetails: { relatedPlaylists: { uploads: uploadsPlaylist(channel) } },
        }));
      response.json({ kind: 'youtube#channelListResponse', ...(items.length > 0 && { items }) });
    })
    .get('/playlistItems', ({ query }, response) => {
      const channel = current().channels.find((it) => uploadsPlaylist(it) === query.playlistId);
      if (!channel) return response.sendStatus(404);
      if (channel.fault) return failWith(channel.fault, response);
      const start = Number(query.pageToken ?? 0);
      const end = start + Number(query.maxResults);
      return response.json({
        kind: 'youtube#playlistItemListResponse',
        items: channel.uploads
          .slice(start, end)
          .map(({ id }) => ({ contentDetails: { videoId: id } })),
        nextPageToken: end < channel.uploads.length ? String(end) : undefined,
      });
    })
    .get('/videos', (request, response) => {
      const ids = requestedIds(request);
      const items = current().channels.flatMap((channel) =>
        channel.uploads.filter(({ id }) => ids.has(id)).map((it) => videoResource(channel, it)),
      );
      response.json({ kind: 'youtube#videoListResponse', items });
    });
}
