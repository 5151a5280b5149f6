import { expect, test } from 'vitest';
import { parseScores } from '../../../functions/src/scores/parseScores';
import { final, live, report } from '../../support/scores/games';

const clean = report('DAL@WSH', { id: '401', ...live(7, 14) });

test('numbers as strings, other cases and a zone offset read like the clean form', () => {
  const loose = {
    ...clean,
    id: 401,
    season: 2025,
    week: '11',
    phase: 'Regular',
    homeTeam: ' wsh',
    homeScore: '14',
    status: 'LIVE',
    period: 'q2',
    kickoff: '2025-11-16T13:00-05:00',
    kickoffTbd: undefined,
    venue: 'ignored',
  };
  expect(parseScores({ games: [loose] })).toEqual({ games: [clean], skipped: [] });
});

test.each([
  ['kickoff', { kickoff: '2025-11-16T13:00:00' }],
  ['kickoff', { kickoff: '2025-13-45T13:00:00Z' }],
  ['status', { status: 'abandoned' }],
  ['homeScore', { homeScore: -3 }],
  ['score', { awayScore: null }],
  ['id', { id: '../users/x' }],
  ['homeTeam', { homeTeam: undefined }],
])('a game with a bad %s is skipped by name, and the others are kept', (field, damage) => {
  const reply = parseScores({ games: [clean, { ...clean, id: '402', ...damage }] });
  expect(reply).toEqual({ games: [clean], skipped: [`Game 2 has no valid ${field}.`] });
});

test('a bad clock costs only the clock', () => {
  const { games } = parseScores({ games: [{ ...clean, clock: 'soon' }] });
  expect(games).toEqual([{ ...clean, clock: null }]);
});

test('0–0 before kickoff is no score, and a null team is undecided', () => {
  const entry = { ...report('DAL@WSH'), homeScore: 0, awayScore: 0, awayTeam: null };
  expect(parseScores({ games: [entry] }).games).toMatchObject([
    { homeScore: null, awayScore: null, awayTeam: 'TBD' },
  ]);
});

test('a game listed twice counts once, at its later moment', () => {
  const ended = { ...clean, ...final(7, 21) };
  expect(parseScores({ games: [ended, clean] }).games).toEqual([ended]);
});

test.each([null, [], { events: [] }, { games: 'none' }])('%j is refused', (body) => {
  expect(() => parseScores(body)).toThrow('sent no "games" list');
});

test('a reply past the limit is refused', () => {
  expect(() => parseScores({ games: Array(4001).fill(clean) })).toThrow('more than 4000 games');
});
