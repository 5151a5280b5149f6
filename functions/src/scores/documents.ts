import { gameOfTheMoment, isOffSeason } from '@domain/scores/calendar';
import { isLive, type Game } from '@domain/scores/game';
import type { ScoresStatus, TeamGameStatus } from '@domain/scores/status';
import { groupIntoWeeks, weekKey } from '@domain/scores/weeks';

/** The documents under `games` and `weeks`, by path. */
export function scheduleDocuments(games: Game[]): Map<string, object> {
  return new Map<string, object>([
    // With its clock, each live game would cost a write at every poll.
    ...games.map(({ clock: _clock, ...game }) => [`games/${game.id}`, game] as const),
    ...groupIntoWeeks(games).map((week) => [`weeks/${week.key}`, week] as const),
  ]);
}

export function scoresStatus(games: Game[], now: Date, dueAt: string): ScoresStatus {
  const lead = gameOfTheMoment(games, now) ?? games.at(-1);
  const weeks = groupIntoWeeks(games.filter(({ season }) => lead && season >= lead.season));
  return {
    updatedAt: now.toISOString(),
    dueAt,
    fault: null,
    weeks: weeks.map(({ games: _games, ...heading }) => heading),
    currentWeek: weeks.find(({ key }) => lead && key === weekKey(lead)) ?? null,
    offSeason: isOffSeason(games, now),
  };
}

export function teamGameStatus(games: Game[], now: Date): TeamGameStatus {
  const ours = games.filter(({ isTeamGame }) => isTeamGame);
  const game = gameOfTheMoment(ours, now) ?? null;
  const updatedAt = now.toISOString();
  return { game, updatedAt, dueAt: game && isLive(game) ? updatedAt : null, fault: null };
}
