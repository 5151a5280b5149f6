import express from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { beforeEach, expect, test, vi } from 'vitest';
import { CATALOGUE_PATH } from '@domain/news/catalogue';
import { DAY } from '@domain/time';
import { dataApi, type StandInChannel, type StandInYouTube } from '../../../dev/videos/dataApi';
import { listen } from '../../../dev/web/listen';
import { productionVideos } from '../../../functions/src/videos/production';
import { refreshVideos } from '../../../functions/src/videos/refreshVideos';
import { youTubeClient } from '../../../functions/src/videos/youTube';
import { isolatedDb } from '../../support/database';
import { channel, upload } from '../../support/videos/channels';

const KEY = 'AIza-test-key';
const START = Date.parse('2025-11-16T13:00:00Z');

let db: Firestore;
let youTube: StandInYouTube;
let baseUrl: string;
let requests: string[];

beforeEach(async () => {
  db = isolatedDb();
  requests = [];
  const api = express().use(dataApi(() => youTube));
  const server = await listen((request, response) => {
    requests.push(request.url ?? '');
    api(request, response);
  });
  baseUrl = server.origin;
  return server.close;
});

async function configure(...channels: StandInChannel[]) {
  youTube = { channels };
  await db.doc(CATALOGUE_PATH).set({ channels: channels.map(({ id, name }) => ({ id, name })) });
}

function run(day = 0) {
  const timeoutMs = youTube.fault === 'timeout' ? 50 : undefined;
  const client = youTubeClient(() => ({ baseUrl, key: KEY, timeoutMs }));
  return refreshVideos(db, client, new Date(START + day * DAY));
}

const read = async (path: string) => (await db.doc(path).get()).data();
const storedIds = async () => (await db.collection('videos').get()).docs.map(({ id }) => id);

test('ten busy channels, read every half hour, use under a tenth of the daily quota', async () => {
  await configure(...Array.from({ length: 10 }, (_, index) => channel(`c${index}`, 80)));

  expect(await run()).toEqual({ channels: 10, videos: 300, changes: 300 });
  expect(requests.length * 48).toBeLessThanOrEqual(1000);
  expect(requests.join()).not.toContain(KEY);
});

test('only new, edited and removed videos are written', async () => {
  const team = channel('team', 3);
  await configure(team);
  await run();
  const status = await read('status/videos');

  expect(await run(1)).toMatchObject({ changes: 0 });
  expect(await read('status/videos')).toEqual(status);

  team.uploads = [
    upload('new', { embeddable: false }),
    upload('team-0', { title: 'Renamed' }),
    team.uploads[1],
  ];
  expect(await run(2)).toMatchObject({ changes: 3 });
  expect(await storedIds()).toEqual(['new', 'team-0', 'team-1']);
  expect(await read('videos/new')).toMatchObject({
    channelId: 'UCteam',
    durationSec: 253,
    embeddable: false,
  });
  expect(await read('status/videos')).not.toEqual(status);
});

test('a failing channel keeps its videos, is named to staff and does not stop the rest', async () => {
  const [team, pod] = [channel('team', 1), channel('pod', 1)];
  await configure(pod, team);
  await run();

  pod.fault = 'error';
  team.uploads.unshift(upload('new'));
  await expect(run(1)).rejects.toThrow('The pod channel: YouTube answered 500.');
  expect(await storedIds()).toEqual(['new', 'pod-0', 'team-0']);
  expect(await read('status/videos')).toMatchObject({ fault: null });
});

test('a channel’s videos go when YouTube closes it, or the team file drops it', async () => {
  const [team, closed] = [channel('team', 1), channel('closed', 1)];
  await configure(team, closed, channel('dropped', 1));
  await run();

  await configure(team, closed);
  youTube.channels = [team];
  await expect(run(1)).rejects.toThrow('The closed channel: YouTube has no channel with its id.');
  expect(await storedIds()).toEqual(['team-0']);
});

test.each([
  ['quota', 'answered 403 quotaExceeded'],
  ['error', 'answered 500'],
  ['html', 'did not send JSON'],
  ['timeout', 'did not answer'],
] as const)(
  'on %s the old videos stay and fans are told, until it recovers',
  async (fault, reason) => {
    await configure(channel('team', 2));
    await run();

    youTube.fault = fault;
    await expect(run(1)).rejects.toThrow(reason);
    expect(await storedIds()).toEqual(['team-0', 'team-1']);
    expect(await read('status/videos')).toMatchObject({ fault: 'provider' });
    expect(JSON.stringify(await read('jobs/refreshVideos'))).not.toContain(KEY);

    youTube.fault = undefined;
    await run(2);
    expect(await read('status/videos')).toMatchObject({ fault: null });
  },
);

test('a video is refreshed or gone within 30 days, even if every fetch fails', async () => {
  await configure(channel('team', 1));
  await run();
  await run(8);
  expect((await read('videos/team-0'))?.expiresAt.toMillis()).toBe(START + 36 * DAY);

  youTube.fault = 'quota';
  await expect(run(35)).rejects.toThrow();
  expect(await storedIds()).toEqual(['team-0']);
  await expect(run(36)).rejects.toThrow();
  expect(await storedIds()).toEqual([]);
});

test('a blank secret is reported to staff as missing', async () => {
  vi.stubEnv('YOUTUBE_API_KEY', '\n');
  await configure(channel('team', 1));
  await expect(refreshVideos(db, productionVideos.youTube, new Date(START))).rejects.toThrow();

  expect((await read('jobs/refreshVideos'))?.error).toContain('YOUTUBE_API_KEY is missing');
  expect(await read('status/videos')).toEqual({ changedAt: null, fault: 'unconfigured' });
});
