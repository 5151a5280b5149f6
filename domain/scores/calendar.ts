import { DAY, HOUR, MINUTE } from '../time';
import { hasStarted, isLive, sinceKickoff, type Game } from './game';

// Every function here takes games in kickoff order.

const WARM_UP_MS = 10 * MINUTE;
/** How long weather may hold up a kickoff before we stop watching for it. */
const LONGEST_DELAY_MS = 6 * HOUR;
/** Monday night's result leads until Wednesday morning. */
const RESULT_LEADS_MS = 36 * HOUR;
/** Longer than the fortnight before the Super Bowl. */
const OFF_SEASON_AFTER_MS = 15 * DAY;

function isAwaited(game: Game, now: Date): boolean {
  const allowance = game.kickoffTbd ? DAY : LONGEST_DELAY_MS;
  return !hasStarted(game) && sinceKickoff(game, now) < allowance;
}

/** Time left until scores can change: 0 during play, Infinity with no kickoff in sight. */
export function untilGameTime(games: Game[], now: Date): number {
  if (games.some(isLive)) return 0;
  const next = games.find(
    (game) => game.status === 'scheduled' && !game.kickoffTbd && isAwaited(game, now),
  );
  return next ? Math.max(0, -sinceKickoff(next, now) - WARM_UP_MS) : Infinity;
}

/** The game on a fan's mind: a live one, else one just finished, else the next, even if put off. */
export function gameOfTheMoment(games: Game[], now: Date): Game | undefined {
  return (
    games.findLast(isLive) ??
    games.findLast(
      (game) => game.status === 'final' && sinceKickoff(game, now) < RESULT_LEADS_MS,
    ) ??
    games.find((game) => isAwaited(game, now))
  );
}

export function isOffSeason(games: Game[], now: Date): boolean {
  return games.every((game) => !isLive(game) && sinceKickoff(game, now) > OFF_SEASON_AFTER_MS);
}
