import { beforeEach, expect, test, vi } from 'vitest';
import type { MediaStore } from '@/platform/MediaStore';
import { Thumbnails } from '@/services/library/Thumbnails';
import { LineStorage } from '@/services/storage/LineStorage';
import { MemoryBackend } from '../../support/library/memoryBackend';
import { savedStory } from '../../support/library/stories';

const pictured = (number: number) => ({ ...savedStory(number), imageUrl: `picture-${number}` });

const files = new Set<string>();
const media = {
  put: vi.fn(async ({ uri }) => (files.add(uri), uri)),
  urlFor: async (id) => (files.has(id) ? `kept/${id}` : Promise.reject(new Error('no such file'))),
  remove: async (id) => void files.delete(id),
} satisfies MediaStore;

let storage: LineStorage;
const afterLaunch = () => new Thumbnails(media, storage);

beforeEach(() => {
  storage = new LineStorage(new MemoryBackend());
  files.clear();
  media.put.mockClear();
});

test('a picture is copied once, and found again after a restart', async () => {
  await afterLaunch().keep([pictured(1), savedStory(2)]);
  await afterLaunch().keep([pictured(1)]);
  expect(media.put).toHaveBeenCalledOnce();
  expect(await afterLaunch().urlFor('saved-1')).toBe('kept/picture-1');

  files.clear();
  expect(await afterLaunch().urlFor('saved-1')).toBeUndefined();
});

test('a picture that fails holds up no other, and is tried again only when asked', async () => {
  const thumbnails = afterLaunch();
  media.put.mockRejectedValueOnce(new Error('404'));
  await thumbnails.keep([pictured(1), pictured(2)]);
  await thumbnails.keep([pictured(1), pictured(2)]);
  expect([...files]).toEqual(['picture-2']);

  thumbnails.forgetFailures();
  await thumbnails.keep([pictured(1), pictured(2)]);
  expect([...files]).toEqual(['picture-2', 'picture-1']);
});

test('the pictures of stories no longer saved are freed', async () => {
  await afterLaunch().keep([pictured(1), pictured(2)]);
  await afterLaunch().keepOnly(new Map([['saved-2', pictured(2)]]));
  expect([...files]).toEqual(['picture-2']);
  expect(await afterLaunch().urlFor('saved-1')).toBeUndefined();
});
