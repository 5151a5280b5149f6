import type { Firestore } from 'firebase-admin/firestore';
import { beforeEach, expect, test, vi } from 'vitest';
import { CATALOGUE_PATH } from '@domain/news/catalogue';
import { productionScores } from '../../../functions/src/scores/production';
import { refreshScores } from '../../../functions/src/scores/refreshScores';
import { saveFault, saveReply } from '../../../functions/src/scores/scoresStore';
import { isolatedDb } from '../../support/database';
import { clockFrom, fixtureFeed } from '../../support/scores/fixtureFeed';
import { CATALOGUE, at, final, live, report } from '../../support/scores/games';

let db: Firestore;

beforeEach(async () => {
  db = isolatedDb();
  await db.doc(CATALOGUE_PATH).set(CATALOGUE);
});

const run = (minute: number, ...replies: Parameters<typeof fixtureFeed>) =>
  refreshScores(db, fixtureFeed(...replies), clockFrom(at(minute)));
const read = async (path: string) => (await db.doc(path).get()).data();
const ours = (changes = {}) => report('DAL@WSH', changes);

test('a live minute polls twice, 30 s apart, and publishes the game, its week and the strip', async () => {
  const summary = await run(60, [ours(live(7, 3))], [ours(live(7, 10))]);

  const latest = { id: 'DAL-WSH', homeScore: 10, isTeamGame: true };
  const updatedAt = at(60.5).toISOString();
  expect(summary).toMatchObject({ polls: 2, games: 1 });
  expect(await read('games/DAL-WSH')).toMatchObject(latest);
  expect(await read('weeks/2025-2-11')).toMatchObject({ label: 'Week 11', games: [latest] });
  expect(await read('status/scores')).toMatchObject({
    updatedAt,
    currentWeek: { games: [latest] },
  });
  expect(await read('status/teamGame')).toMatchObject({ updatedAt, game: latest });
});

test('it polls hourly until just before kickoff, and again after the last final', async () => {
  expect(await run(-100, [ours()])).toMatchObject({ polls: 1 });
  expect(await run(-41, [ours()])).toBeNull();
  expect(await run(-40, [ours()])).toMatchObject({ polls: 1 });
  expect(await run(-11, [ours()])).toBeNull();
  expect(await run(-10, [ours()])).toMatchObject({ polls: 2 });
  expect(await run(190, [ours(final(7, 10))])).toMatchObject({ polls: 1 });
  expect(await run(191, [ours(final(7, 10))])).toBeNull();
});

test('a clock running in another team’s game rewrites its week and leaves the rest', async () => {
  const season = (clock: string) => [
    report('NYG@PHI', live(0, 0, 'Q1', clock)),
    ours({ week: 12 }),
  ];
  await run(10, season('12:00'));

  expect(await run(11, season('11:20'))).toMatchObject({ changes: 1 });
  expect(await read('status/teamGame')).toMatchObject({ updatedAt: at(10).toISOString() });
});

test('a game that moves to another week leaves its old one', async () => {
  await run(-600, [ours()]);
  await run(-500, [ours({ week: 14 })]);

  expect(await read('weeks/2025-2-11')).toBeUndefined();
  expect(await read('status/scores')).toMatchObject({ weeks: [{ label: 'Week 14' }] });
});

test.each([
  ['a failed', new Error('The scores feed answered 500.'), 'The scores feed answered 500.'],
  ['an empty', [], 'The scores feed sent no usable game.'],
])('after %s reply the scores and their time stay, until it recovers', async (_, reply, error) => {
  await run(60, [ours(live(7, 3))]);
  const [scores, strip] = [await read('status/scores'), await read('status/teamGame')];

  await expect(run(61, reply)).rejects.toThrow(error);
  expect(await read('status/scores')).toEqual({ ...scores, fault: 'provider' });
  expect(await read('status/teamGame')).toEqual({ ...strip, fault: 'provider' });
  expect(await read('jobs/refreshScores')).toMatchObject({ error, leasedUntil: null });

  await run(62, reply, [ours(live(7, 10))]);
  expect(await read('status/teamGame')).toMatchObject({ fault: null, game: { homeScore: 10 } });
  expect(await read('jobs/refreshScores')).toMatchObject({ error: null });
});

test('a poll that began earlier and lands later changes nothing', async () => {
  await saveReply(db, [ours(final(20, 23))], 'WSH', at(200));
  await saveReply(db, [ours(final(20, 24))], 'WSH', at(199));
  await saveFault(db, 'provider', at(199));

  expect(await read('games/DAL-WSH')).toMatchObject({ homeScore: 23 });
  expect(await read('status/scores')).toMatchObject({
    fault: null,
    updatedAt: at(200).toISOString(),
  });
});

test('an unset address is named to staff, and fans are told only that there are no scores', async () => {
  vi.stubEnv('SCORES_FEED_URL', '');
  await expect(refreshScores(db, productionScores.feed, clockFrom(at(0)))).rejects.toThrow();

  expect((await read('jobs/refreshScores'))?.error).toContain('SCORES_FEED_URL is missing');
  expect(await read('status/scores')).toEqual({ fault: 'unconfigured' });
  expect(await run(9, [ours()])).toBeNull();
  expect(await run(10, [ours()])).toMatchObject({ games: 1 });
});
