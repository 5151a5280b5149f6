import { expect, test, vi } from 'vitest';
import { createClusterList } from '@/store/clusterList';
import { manyClusters } from '../../support/feed/clusters';
import { laneOver } from '../../support/feed/lanes';

const clusters = manyClusters(130);

function listOf({ beforeFetch = undefined, ...source } = {}) {
  return createClusterList({
    lanes: async () => [laneOver(clusters, beforeFetch)],
    isShown: () => true,
    onLoaded: () => {},
    maxPages: 4,
    ...source,
  }).getState;
}

test('pages refill past hidden stories', async () => {
  const list = listOf({ isShown: ({ id }) => Number(id) >= 45 });
  await list().refresh();
  expect(list()).toMatchObject({ status: 'idle', loaded: { length: 60 } });
});

test('a step that finds too little stops at its page limit, and the next goes on from there', async () => {
  const list = listOf({ isShown: () => false });
  await list().refresh();
  expect(list()).toMatchObject({ status: 'sparse', loaded: { length: 80 } });
  await list().loadMore();
  expect(list()).toMatchObject({ status: 'ended', loaded: { length: 130 } });
});

test('a refresh reaches down to the story being read', async () => {
  const list = listOf();
  await list().refresh(clusters[41]);
  expect(list().loaded).toHaveLength(60);
});

test('the retry of a failed refresh starts from the newest cluster', async () => {
  const beforeFetch = vi.fn();
  const list = listOf({ beforeFetch });
  await list().refresh();
  beforeFetch.mockRejectedValueOnce(new Error('offline'));
  expect(await list().refresh()).toBe(false);
  await list().loadMore();
  expect(list().loaded).toEqual(clusters.slice(0, 20));
});

test('the retry of a failed page continues from the last loaded cluster', async () => {
  const beforeFetch = vi.fn();
  const list = listOf({ beforeFetch });
  await list().refresh();
  beforeFetch.mockRejectedValueOnce(new Error('offline'));
  expect(await list().loadMore()).toBe(false);
  await list().loadMore();
  expect(list().loaded).toEqual(clusters.slice(0, 40));
});

test('a superseded refresh fetches no further pages', async () => {
  const beforeFetch = vi.fn();
  const list = listOf({ beforeFetch, isShown: () => false });
  await Promise.all([list().refresh(), list().refresh()]);
  expect(beforeFetch).toHaveBeenCalledTimes(4);
});

test('a page that arrives after a later refresh is dropped', async () => {
  let hold;
  let release;
  const list = listOf({ beforeFetch: () => hold });
  await list().refresh();
  await list().loadMore();
  hold = new Promise((resolve) => (release = resolve));
  const late = list().loadMore();
  hold = undefined;
  await list().refresh();
  release();
  await late;
  expect(list().loaded).toEqual(clusters.slice(0, 20));
});
