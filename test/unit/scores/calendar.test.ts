import { expect, test } from 'vitest';
import { untilGameTime } from '@domain/scores/calendar';
import { isStale } from '@domain/scores/status';
import { explainAbsence, groupIntoWeeks, pinTeamGame } from '@domain/scores/weeks';
import { scoresStatus, teamGameStatus } from '../../../functions/src/scores/documents';
import { KICKOFF, at, final, game, live } from '../../support/scores/games';

const HOURS = 60;
const DAYS = 24 * HOURS;

test('game time starts ten minutes before a kickoff, outlasts a delay and ends with the final', () => {
  expect(untilGameTime([game('NYG@PHI')], at(-11))).toBe(60_000);
  expect(untilGameTime([game('NYG@PHI')], at(-10))).toBe(0);
  expect(untilGameTime([game('NYG@PHI')], at(5 * HOURS))).toBe(0);
  expect(untilGameTime([game('NYG@PHI', live(3, 3))], at(7 * HOURS))).toBe(0);
  expect(untilGameTime([game('NYG@PHI', final(3, 6))], at(3 * HOURS))).toBe(Infinity);
});

test('nobody waits up for a placeholder time, a postponement or a game that never began', () => {
  expect(untilGameTime([game('NYG@PHI', { kickoffTbd: true })], at(0))).toBe(Infinity);
  expect(untilGameTime([game('NYG@PHI', { status: 'postponed' })], at(0))).toBe(Infinity);
  expect(untilGameTime([game('NYG@PHI')], at(7 * HOURS))).toBe(Infinity);
});

test('a result leads the screen and the strip for 36 hours, and then the next game does', () => {
  const games = [game('DAL@WSH', final(7, 9)), game('WSH@KC', { week: 12 })];
  expect(scoresStatus(games, at(35 * HOURS), '').currentWeek?.label).toBe('Week 11');
  expect(scoresStatus(games, at(37 * HOURS), '').currentWeek?.label).toBe('Week 12');
  expect(teamGameStatus(games, at(35 * HOURS)).game?.id).toBe('DAL-WSH');
  expect(teamGameStatus(games, at(37 * HOURS)).game?.id).toBe('WSH-KC');
});

test('the strip tells of a postponement until its kickoff is well past', () => {
  const games = [game('DAL@WSH', { status: 'postponed' }), game('WSH@KC', { week: 12 })];
  expect(teamGameStatus(games, at(5 * HOURS)).game?.status).toBe('postponed');
  expect(teamGameStatus(games, at(7 * HOURS)).game?.id).toBe('WSH-KC');
});

test('the off-season shows the last week played and no strip, until a new schedule is out', () => {
  const played = [game('DAL@WSH', final(7, 9))];
  expect(scoresStatus(played, at(14 * DAYS), '').offSeason).toBe(false);
  expect(scoresStatus(played, at(16 * DAYS), '')).toMatchObject({
    offSeason: true,
    currentWeek: { label: 'Week 11' },
  });
  expect(teamGameStatus(played, at(16 * DAYS)).game).toBeNull();

  const opener = game('WSH@KC', { season: '2026', week: 1, kickoff: '2026-09-13T17:00:00.000Z' });
  expect(scoresStatus([...played, opener], at(180 * DAYS), '')).toMatchObject({
    offSeason: false,
    weeks: [{ season: '2026', label: 'Week 1' }],
  });
});

test('weeks with the same number stay apart, in the order of play', () => {
  const weeks = groupIntoWeeks([
    game('A@B', { phase: 'postseason', week: 1, weekLabel: 'Wild Card' }),
    game('C@D', { week: 10 }),
    game('E@F', { week: 2 }),
    game('G@H', { phase: 'preseason', week: 2, weekLabel: 'Preseason Week 1' }),
  ]);
  expect(weeks.map(({ label }) => label)).toEqual([
    'Preseason Week 1',
    'Week 2',
    'Week 10',
    'Wild Card',
  ]);
});

test('the team’s game is pinned over the one that it replaces, and live games come first', () => {
  const [week] = groupIntoWeeks([
    game('DAL@WSH', { status: 'postponed' }),
    game('A@B', final(3, 0)),
    game('C@D'),
    game('E@F', live(0, 0)),
    game('DAL@WSH', { id: 'again', kickoff: at(2 * DAYS).toISOString() }),
  ]);
  const { pinned, others } = pinTeamGame(week);
  expect(pinned?.id).toBe('again');
  expect(others.map(({ id }) => id)).toEqual(['E-F', 'C-D', 'A-B', 'DAL-WSH']);
});

test('only a full regular-season week without the team is its bye', () => {
  const absence = (count: number, changes = {}) =>
    explainAbsence(groupIntoWeeks(Array(count).fill(game('A@B', changes)))[0]);
  expect(absence(13)).toBe('bye');
  expect(absence(12)).toBeNull();
  expect(absence(13, { phase: 'preseason' })).toBe('notPlaying');
  expect(absence(6, { phase: 'postseason', homeTeam: 'TBD' })).toBe('undecided');
});

test('scores are stale on a fault, or when the job is three minutes overdue', () => {
  const fresh = { updatedAt: KICKOFF, dueAt: KICKOFF, fault: null };
  expect(isStale(fresh, at(3).getTime())).toBe(false);
  expect(isStale(fresh, at(3.1).getTime())).toBe(true);
  expect(isStale({ ...fresh, fault: 'provider' }, at(0).getTime())).toBe(true);
});
