import { expect, test } from 'vitest';
import { parseGoogleErrorReason } from '../../../functions/src/shared/googleApi';
import {
  parseChannels,
  parsePlaylistPage,
  parseVideos,
} from '../../../functions/src/videos/youTubeReplies';

const item = {
  id: 'a-1_B',
  snippet: {
    channelId: 'UCteam',
    channelTitle: 'The team',
    title: 'Q&A: <b>kickers</b>',
    publishedAt: '2025-11-16T12:00:00Z',
    liveBroadcastContent: 'none',
    thumbnails: {
      default: { url: 'https://img.example/small.jpg' },
      high: { url: 'https://img.example/high.jpg' },
      standard: { url: 'file:///etc/passwd' },
    },
  },
  contentDetails: { duration: 'PT21M7S' },
  status: { privacyStatus: 'public', embeddable: false },
};

const videos = (...items: unknown[]) => parseVideos({ kind: 'youtube#videoListResponse', items });

test('a video keeps its title as written and takes its best web thumbnail', () => {
  expect(videos(item)).toEqual([
    {
      id: 'a-1_B',
      channelId: 'UCteam',
      channelName: 'The team',
      title: 'Q&A: <b>kickers</b>',
      thumbnailUrl: 'https://img.example/high.jpg',
      publishedAt: '2025-11-16T12:00:00.000Z',
      durationSec: 1267,
      broadcast: 'none',
      embeddable: false,
    },
  ]);
});

test.each([
  ['PT1H', 3600],
  ['P1DT2S', 86_402],
  ['P1W2DT3H', 788_400],
  ['P0D', null],
  [undefined, null],
  ['long', null],
])('the duration %s is %s seconds', (duration, durationSec) => {
  expect(videos({ ...item, contentDetails: { duration } })).toMatchObject([{ durationSec }]);
});

test('private, unlisted and damaged items are left out, and the rest are kept', () => {
  const kept = videos(
    { ...item, status: { privacyStatus: 'private' } },
    { ...item, status: { privacyStatus: 'unlisted' } },
    { ...item, id: '</script>' },
    { ...item, id: 'kept' },
  );
  expect(kept).toMatchObject([{ id: 'kept' }]);
});

test('a reply that can’t be read is an error, so that it removes no video', () => {
  expect(() => parseVideos({})).toThrow('no readable video list');
  expect(() => videos({ id: 'only-an-id' })).toThrow('no readable video list');
});

test('a playlist gives ids from either part, and no match gives no channels', () => {
  const items = [
    { contentDetails: { videoId: 'a' } },
    { snippet: { resourceId: { videoId: 'b' } } },
  ];
  const page = { kind: 'youtube#playlistItemListResponse', items, nextPageToken: 'next' };
  expect(parsePlaylistPage(page)).toEqual({ ids: ['a', 'b'], nextPageToken: 'next' });
  expect(parseChannels({ kind: 'youtube#channelListResponse' })).toEqual([]);
});

test('a refusal gives its reason and never its message', () => {
  const error = { message: 'Key AIza-secret is suspended', errors: [{ reason: 'forbidden' }] };
  expect(parseGoogleErrorReason({ error })).toBe('forbidden');
});
