import { hasStarted, type Game } from '@domain/scores/game';
import { HALF_TIME, isOvertime } from '@domain/scores/progress';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { countdown, formatKickoffDay, formatKickoffTime } from './gameTimes';
import type { Sides } from './useSides';

/** Where a game stands, as a main line and perhaps a second. */
export function statusLines(game: Game): [main: string, detail: string | null] {
  const { period, clock } = game;
  if (game.lapsed) return [strings.noResult, formatKickoffDay(game)];
  switch (game.status) {
    case 'scheduled':
      return [formatKickoffTime(game), formatKickoffDay(game)];
    case 'live':
      return period === HALF_TIME ? [strings.halfTime, null] : [period ?? strings.live, clock];
    case 'final':
      return [
        period && isOvertime(period) ? strings.finalAfter(period) : strings.final,
        game.homeScore === game.awayScore ? strings.tie : formatKickoffDay(game),
      ];
    case 'postponed':
      return [strings.postponed, null];
  }
}

/** The game in a few words, such as who leads. */
export function verdict(game: Game, sides: Sides, now: number): string | null {
  if (game.status === 'scheduled') return countdown(game, now);
  if (game.status === 'postponed') return strings.putOff;
  if (game.lapsed) return strings.lastScore;
  const ended = game.status === 'final';
  const leader = sides.find(({ margin }) => margin > 0);
  if (!leader) return ended ? strings.endedLevel : strings.level;
  return (ended ? strings.wins : strings.leads)(leader.name, leader.margin);
}

/** A whole card as one sentence, for screen readers. */
export function spokenGame(game: Game, [away, home]: Sides): string {
  const matchup = hasStarted(game)
    ? `${away.name} ${away.score}, ${home.name} ${home.score}`
    : `${away.name} ${strings.at} ${home.name}`;
  return [matchup, ...statusLines(game)].filter(Boolean).join(', ');
}
