import type { ReportedGame } from './game';

const STAGES: ReportedGame['status'][] = ['scheduled', 'postponed', 'live', 'final'];

export const HALF_TIME = 'Half';
const QUARTERS = ['Q1', 'Q2', 'Q3', 'Q4'];
export const PERIODS = ['Q1', 'Q2', HALF_TIME, 'Q3', 'Q4', 'OT', '2OT', '3OT'];
const QUARTER_SECONDS = 15 * 60;

export function isOvertime(period: string): boolean {
  return period.includes('OT');
}

function secondsLeft(clock: string): number {
  return clock.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

/** From 0 at kickoff to 4 once regulation is over. */
export function quartersPlayed({ period, clock }: ReportedGame): number {
  if (period === HALF_TIME) return QUARTERS.length / 2;
  if (period && isOvertime(period)) return QUARTERS.length;
  const finished = QUARTERS.indexOf(period ?? '');
  if (finished < 0) return 0;
  return finished + (clock ? 1 - secondsLeft(clock) / QUARTER_SECONDS : 0);
}

function points(game: ReportedGame): number {
  return (game.homeScore ?? 0) + (game.awayScore ?? 0);
}

/** Negative if `a` is earlier in play than `b`; 0 if they are level or it can't be told. */
function comparePlayTime(a: ReportedGame, b: ReportedGame): number {
  if (a.period === b.period) {
    return a.clock && b.clock ? secondsLeft(b.clock) - secondsLeft(a.clock) : 0;
  }
  const first = PERIODS.indexOf(a.period ?? '');
  const second = PERIODS.indexOf(b.period ?? '');
  return first < 0 || second < 0 ? 0 : first - second;
}

/**
 * Whether a report shows an earlier moment of a game than one already known. Replies carry no time
 * of their own, and a provider's caches can serve them out of order.
 */
export function isBehind(report: ReportedGame, known: ReportedGame): boolean {
  // A game that was put back may start afresh.
  if (report.kickoff > known.kickoff) return false;
  if (report.status !== 'live' || known.status !== 'live') {
    return STAGES.indexOf(report.status) < STAGES.indexOf(known.status);
  }
  // A review can add points and put time back on the clock, or take points off as play goes on.
  if (points(report) > points(known)) return false;
  return (comparePlayTime(report, known) || points(report) - points(known)) < 0;
}
