import type { ReportedGame } from './game';

const STAGES: ReportedGame['status'][] = ['scheduled', 'postponed', 'live', 'final'];
const PERIODS = ['Q1', 'Q2', 'Half', 'Q3', 'Q4', 'OT', '2OT', '3OT'];

function secondsLeft(clock: string): number {
  return clock.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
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
