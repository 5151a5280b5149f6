import { expect, test } from 'vitest';
import { mergeReply, type Schedule } from '@domain/scores/schedule';
import { demoSeason } from '../../../dev/scores/demoSeason';
import { teamGameStatus } from '../../../functions/src/scores/documents';
import { parseScores } from '../../../functions/src/scores/parseScores';
import { at } from '../../support/scores/games';

test('the demo’s game is live and moving at the start, hours later and after a restart', () => {
  let schedule: Schedule = { games: [], behindSince: [] };
  const poll = (opened: number, minute: number) => {
    const reply = parseScores({ games: demoSeason(at(opened), at(minute)) });
    schedule = mergeReply(schedule, reply.games, 'HCA', at(minute));
    expect([reply.skipped, schedule.behindSince]).toEqual([[], []]);
    return teamGameStatus(schedule.games, at(minute)).game;
  };

  const opening = {
    status: 'live',
    homeTeam: 'HCA',
    awayName: 'Peaks',
    homeScore: 14,
    awayScore: 10,
  };
  expect(poll(0, 0)).toMatchObject(opening);
  expect(poll(0, 1)).toMatchObject({ awayScore: 13 });
  expect(poll(0, 41)).toMatchObject({ status: 'final' });
  expect(poll(0, 200)).toMatchObject({ status: 'live' });
  expect(poll(201, 201)).toMatchObject(opening);
});
