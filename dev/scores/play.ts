import { createHash } from 'node:crypto';
import type { ReportedGame } from '@domain/scores/game';
import { MINUTE, SECOND } from '@domain/time';

// Demo games run with no stoppages, so that a score changes while someone is watching.
const QUARTER_MS = 15 * MINUTE;
const HALF_TIME_MS = MINUTE;
const DRIVE_MS = 2 * MINUTE;
export const GAME_MS = 4 * QUARTER_MS + HALF_TIME_MS;

const DRIVES = (4 * QUARTER_MS) / DRIVE_MS;
const DRIVE_POINTS = [0, 0, 0, 0, 0, 0, 0, 3, 7, 7];

/** Points by drive, the visitors' first. */
export type Drives = number[];

/** Our game today: the lead keeps changing, and we take it last. */
// prettier-ignore
export const SHOOTOUT: Drives = [
  0, 7, 3, 0, 0, 0, 7, 0, 0, 7, 3, 3, 7, 0, 0, 7, 3, 0, 0, 3, 7, 0, 0, 7, 0, 0, 6, 0, 0, 3,
];

/** The same for the same id. */
export function drivesOf(id: string): Drives {
  const dice = createHash('sha256').update(id).digest().subarray(0, DRIVES);
  return [...dice].map((roll) => DRIVE_POINTS[roll % DRIVE_POINTS.length] ?? 0);
}

type Play = Pick<ReportedGame, 'status' | 'period' | 'clock' | 'homeScore' | 'awayScore'>;

/** How a game stands some time after its kickoff. */
export function playAt(drives: Drives, elapsedMs: number): Play {
  if (elapsedMs < 0) {
    return { status: 'scheduled', period: null, clock: null, homeScore: null, awayScore: null };
  }
  const rested = Math.min(Math.max(elapsedMs - 2 * QUARTER_MS, 0), HALF_TIME_MS);
  const played = elapsedMs - rested;
  const [awayScore = 0, homeScore = 0] = [0, 1].map((side) =>
    drives
      .slice(0, Math.floor(played / DRIVE_MS))
      .reduce((total, points, drive) => (drive % 2 === side ? total + points : total), 0),
  );

  if (elapsedMs >= GAME_MS) {
    return homeScore === awayScore
      ? { status: 'final', period: 'OT', clock: null, homeScore: homeScore + 3, awayScore }
      : { status: 'final', period: 'Q4', clock: null, homeScore, awayScore };
  }
  if (rested > 0 && rested < HALF_TIME_MS) {
    return { status: 'live', period: 'Half', clock: null, homeScore, awayScore };
  }
  const left = Math.floor((QUARTER_MS - (played % QUARTER_MS)) / SECOND);
  return {
    status: 'live',
    period: `Q${Math.floor(played / QUARTER_MS) + 1}`,
    clock: `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`,
    homeScore,
    awayScore,
  };
}
