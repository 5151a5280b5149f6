import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { ReportedGame } from '@domain/scores/game';
import { mergeReply, type Schedule } from '@domain/scores/schedule';
import { GAME_MS, drivesOf, playAt } from '../../../dev/scores/play';
import { at, final, live, report } from '../../support/scores/games';

const EMPTY: Schedule = { games: [], behindSince: [] };

/** The games known after replies that came at the given minutes. */
function after(...polls: [minute: number, reply: ReportedGame[]][]) {
  return polls.reduce(
    (known, [minute, reply]) => mergeReply(known, reply, 'WSH', at(minute)),
    EMPTY,
  ).games;
}

const ours = (changes = {}) => report('DAL@WSH', changes);
const idsOf = (games: ReportedGame[]) => games.map(({ id }) => id);

test('in whatever order a game’s moments arrive, the latest stands', () => {
  const moments = fc.array(fc.integer({ min: -600, max: GAME_MS / 1000 + 600 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.string(), moments, (seed, seconds) => {
      const momentAt = (second: number) => ours(playAt(drivesOf(seed), second * 1000));
      const games = after(...seconds.map((s): [number, ReportedGame[]] => [60, [momentAt(s)]]));
      expect(games).toMatchObject([momentAt(Math.max(...seconds))]);
    }),
    { seed: 5 },
  );
});

test('a reply from before the extra point does not take it away', () => {
  const games = after([60, [ours(live(0, 7))]], [61, [ours(live(0, 6))]]);
  expect(games).toMatchObject([{ homeScore: 7 }]);
});

test.each([
  ['a touchdown overturned', live(0, 7, 'Q2', '8:00'), live(0, 0, 'Q2', '7:55')],
  ['a touchdown given on review', live(0, 0, 'Q2', '7:40'), live(0, 6, 'Q2', '8:00')],
  ['a corrected result', final(20, 24), final(20, 23)],
  ['a game put back', { status: 'postponed' }, { kickoff: at(2880).toISOString() }],
])('%s is taken at once', (_, before, next) => {
  expect(after([60, [ours(before)]], [61, [ours(next)]])).toMatchObject([ours(next)]);
});

test('a game wrongly called final resumes once the provider has insisted for ten minutes', () => {
  const [ended, playing] = [[ours(final(7, 7))], [ours(live(7, 10))]];
  expect(after([60, ended], [61, playing], [70.9, playing])).toMatchObject(ended);
  expect(after([60, ended], [61, playing], [71, playing])).toMatchObject(playing);
});

test('the team’s games are marked, under any provider’s spelling', () => {
  const games = after([0, [report('DAL@WAS'), report('NYG@PHI'), report('WSH@KC', { week: 12 })]]);
  expect(games.map(({ isTeamGame }) => isTeamGame)).toEqual([true, false, true]);
});

test('a reply with one game leaves the rest of the season alone', () => {
  const season = [ours(), report('NYG@PHI'), report('WSH@DAL', { week: 12 })];
  expect(idsOf(after([0, season], [1, [ours(live(0, 0))]]))).toEqual(idsOf(season));
});

test.each([11, 14])(
  'a postponed game that returns in week %i under a new id shows once',
  (week) => {
    const games = after([0, [ours({ status: 'postponed' })]], [60, [ours({ id: 'again', week })]]);
    expect(idsOf(games)).toEqual(['again']);
  },
);

test('play-off placeholders give way to the games that replace them', () => {
  const round = { phase: 'postseason', week: 1 } as const;
  const games = after([0, [report('TBD@TBD', round)]], [60, [ours(round)]]);
  expect(idsOf(games)).toEqual(['DAL-WSH']);
});

test('a live game that the provider stops listing lapses, until it is heard of again', () => {
  const playing: [number, ReportedGame[]] = [60, [ours(live(7, 3))]];
  const nextWeek = [report('NYG@PHI', { week: 12 })];
  expect(after(playing, [719, nextWeek])[0]).toMatchObject({ lapsed: false });
  expect(after(playing, [721, nextWeek])[0]).toMatchObject({ lapsed: true, awayScore: 7 });
  expect(after(playing, [721, nextWeek], [800, [ours(final(7, 9))]])[0].lapsed).toBe(false);
});

test('a past season’s games go after a year', () => {
  const next = [report('NYG@PHI', { season: '2026', kickoff: '2026-11-15T18:00:00.000Z' })];
  expect(after([200, [ours(final(7, 9))]], [364 * 1440, next])).toHaveLength(2);
  expect(after([200, [ours(final(7, 9))]], [366 * 1440, next])).toHaveLength(1);
});
