import { beforeEach, expect, test, vi } from 'vitest';
import { DAY } from '@domain/time';
import type { Video } from '@domain/videos/video';
import { fetchVideos, fetchVideosStatus } from '@/services/videos/videos';
import { checkVideos, loadMoreVideos, useVideosStore } from '@/store/videosStore';

const device = vi.hoisted(() => new Map());

vi.mock('@/store/connectionStore', () => ({}));
vi.mock('@/services/videos/videos', () => ({ fetchVideos: vi.fn(), fetchVideosStatus: vi.fn() }));
vi.mock('@/services/storage/storedValue', () => ({
  storedValue: ({ name }) => ({
    read: async () => device.get(name),
    write: async (value) => device.set(name, value),
    remove: async () => device.delete(name),
  }),
}));

let stored: Video[];

/** Puts some more videos at the top of the server's list. */
function publish(count: number, daysAgo = 0) {
  const refreshedAt = new Date(Date.now() - daysAgo * DAY).toISOString();
  for (let n = 0; n < count; n++)
    stored = [{ id: `v${stored.length}`, refreshedAt } as Video, ...stored];
  vi.mocked(fetchVideosStatus).mockResolvedValue({ changedAt: stored[0].id, fault: null });
}

async function pageOf(count: number, after?: Video) {
  const start = after ? stored.indexOf(after) + 1 : 0;
  const videos = stored.slice(start, start + count);
  return { videos, hasMore: videos.length === count };
}

const restart = () => useVideosStore.setState(useVideosStore.getInitialState());
const listed = () => useVideosStore.getState().videos;

beforeEach(() => {
  stored = [];
  device.clear();
  restart();
  vi.mocked(fetchVideos).mockReset().mockImplementation(pageOf);
});

test('after a restart the list is fetched again only if a video changed', async () => {
  publish(30);
  await checkVideos();
  restart();
  await checkVideos();
  expect(fetchVideos).toHaveBeenCalledOnce();
  expect(listed()).toEqual(stored.slice(0, 24));

  publish(1);
  await checkVideos();
  expect(listed()).toEqual(stored.slice(0, 24));
});

test('new videos that arrive while a page loads leave no gap or repeat', async () => {
  publish(60);
  await checkVideos();
  vi.mocked(fetchVideos).mockImplementationOnce(async (count, after) => {
    publish(3);
    await checkVideos();
    return pageOf(count, after);
  });
  await loadMoreVideos();
  expect(listed()).toEqual(stored.slice(0, 48));
});

test.each([
  [27, 2],
  [29, 0],
])('offline, a copy that is %i days old lists %i videos', async (daysAgo, count) => {
  publish(2, daysAgo);
  await checkVideos();
  restart();
  vi.mocked(fetchVideosStatus).mockRejectedValue(new Error('unavailable'));
  await checkVideos();

  expect(listed()).toHaveLength(count);
  expect(device.has('videos')).toBe(count > 0);
});
