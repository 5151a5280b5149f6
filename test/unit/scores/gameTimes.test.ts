import { afterEach, expect, test, vi } from 'vitest';
import { formatKickoffDay, formatKickoffTime } from '@/components/scores/gameTimes';
import { report } from '../../support/scores/games';

const game = { ...report('DAL@WSH', { kickoff: '2025-11-16T16:30:00.000Z' }), isTeamGame: true };

afterEach(() => vi.unstubAllEnvs());

test('the kickoff time follows a change of the device time zone', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(formatKickoffTime(game)).toMatch(/11.30/);
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(formatKickoffTime(game)).toMatch(/8.30/);
});

test('a kickoff with kickoffTbd shows its Eastern date in a western time zone', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const undecidedGame = { ...game, kickoff: '2025-11-16T05:00:00.000Z', kickoffTbd: true };
  expect(formatKickoffDay(undecidedGame)).toContain('16');
});
