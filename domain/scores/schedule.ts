import { DAY, HOUR, MINUTE } from '../time';
import {
  UNDECIDED_TEAM,
  byKickoff,
  hasStarted,
  sinceKickoff,
  type Game,
  type ReportedGame,
} from './game';
import { isBehind } from './progress';
import { isSameTeam } from './teams';
import { weekKey } from './weeks';

/** A provider that goes back on itself for this long is correcting a mistake, not lagging. */
const CORRECTION_AFTER_MS = 10 * MINUTE;
const LONGEST_GAME_MS = 12 * HOUR;
const KEEP_GAMES_MS = 365 * DAY;

/** Every game known so far. A reply may hold a season, a week or a day of them. */
export interface Schedule {
  /** In kickoff order. */
  games: Game[];
  /** By game id, since when replies have been behind what is known. */
  behindSince: [id: string, time: string][];
}

/** The places in a season that only one game can hold. */
function slotsOf(game: ReportedGame): string[] {
  const teams = [game.homeTeam, game.awayTeam].filter((team) => team !== UNDECIDED_TEAM);
  const slots = teams.map((team) => `${weekKey(game)} ${team}`);
  return teams.length < 2 ? slots : [...slots, `${game.season} ${game.phase} ${teams.join()}`];
}

/** The known games that a reply leaves out and has not replaced under a new id. */
function gamesToCarryOver(known: Map<string, Game>, reply: ReportedGame[], now: Date): Game[] {
  const ids = new Set(reply.map((game) => game.id));
  const seasons = new Set(reply.map((game) => game.season));
  const slots = new Set(reply.flatMap(slotsOf));
  const weeksWithNewGames = new Set(reply.filter((game) => !known.has(game.id)).map(weekKey));

  const isReplaced = (game: Game): boolean => {
    const held = slotsOf(game);
    if (held.length === 0) return weeksWithNewGames.has(weekKey(game));
    return !hasStarted(game) && held.some((slot) => slots.has(slot));
  };

  return [...known.values()]
    .filter((game) => !ids.has(game.id) && !isReplaced(game))
    .filter((game) => seasons.has(game.season) || sinceKickoff(game, now) < KEEP_GAMES_MS)
    .map((game) => withoutNews(game, now));
}

/** A game of which nothing is heard can't stay live for ever. */
export function withoutNews(game: Game, now: Date): Game {
  return { ...game, lapsed: game.status === 'live' && sinceKickoff(game, now) > LONGEST_GAME_MS };
}

export function mergeReply(
  schedule: Schedule,
  reply: ReportedGame[],
  ourTeam: string,
  now: Date,
): Schedule {
  const known = new Map(schedule.games.map((game) => [game.id, game]));
  const wasBehindSince = new Map(schedule.behindSince);
  const behindSince: Schedule['behindSince'] = [];

  const latest = reply.map((report) => {
    const stored = known.get(report.id);
    if (!stored || !isBehind(report, stored)) return report;
    const since = wasBehindSince.get(report.id) ?? now.toISOString();
    if (now.getTime() - Date.parse(since) >= CORRECTION_AFTER_MS) return report;
    behindSince.push([report.id, since]);
    return stored;
  });

  const games = [...latest, ...gamesToCarryOver(known, reply, now)].map((game) => ({
    lapsed: false,
    ...game,
    isTeamGame: isSameTeam(game.homeTeam, ourTeam) || isSameTeam(game.awayTeam, ourTeam),
  }));
  return { games: games.sort(byKickoff), behindSince };
}
