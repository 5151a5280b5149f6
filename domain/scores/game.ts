import * as v from 'valibot';
import { compareText } from '../text';
import { IsoTimeSchema } from '../time';

/** In the order that a season plays them. */
export const PHASES = ['preseason', 'regular', 'postseason'] as const;
export const GAME_STATUSES = ['scheduled', 'live', 'final', 'postponed'] as const;

/** Stands for a play-off team that has yet to qualify. */
export const UNDECIDED_TEAM = 'TBD';

export const GameSchema = v.object({
  id: v.string(),
  season: v.string(),
  phase: v.picklist(PHASES),
  week: v.number(),
  weekLabel: v.string(),
  homeTeam: v.string(),
  awayTeam: v.string(),
  /** Nicknames, if the provider sends them. */
  homeName: v.nullable(v.string()),
  awayName: v.nullable(v.string()),
  homeScore: v.nullable(v.number()),
  awayScore: v.nullable(v.number()),
  status: v.picklist(GAME_STATUSES),
  period: v.nullable(v.string()),
  clock: v.nullable(v.string()),
  kickoff: IsoTimeSchema,
  /** Only the date is settled, and `kickoff` is its midnight in Eastern time. */
  kickoffTbd: v.boolean(),
  isTeamGame: v.boolean(),
  /** The provider stopped listing it while it was live, so its result is unknown. */
  lapsed: v.boolean(),
});
export type Game = v.InferOutput<typeof GameSchema>;

/** A game as a provider reports it. */
export type ReportedGame = Omit<Game, 'isTeamGame' | 'lapsed'>;

export function isLive(game: Game): boolean {
  return game.status === 'live' && !game.lapsed;
}

export function hasStarted({ status }: Pick<Game, 'status'>): boolean {
  return status === 'live' || status === 'final';
}

/** Negative before kickoff. */
export function sinceKickoff(game: ReportedGame, now: Date): number {
  return now.getTime() - Date.parse(game.kickoff);
}

export function byKickoff(a: Game, b: Game): number {
  return compareText(a.kickoff, b.kickoff) || compareText(a.id, b.id);
}
