import * as v from 'valibot';
import { compareText } from '../text';
import {
  GameSchema,
  PHASES,
  UNDECIDED_TEAM,
  byKickoff,
  type Game,
  type ReportedGame,
} from './game';

/** At most six of the 32 teams rest at once, so a shorter list is only a part of its week. */
const FEWEST_GAMES_IN_FULL_WEEK = 13;

const DISPLAY_ORDER: Game['status'][] = ['live', 'scheduled', 'final', 'postponed'];

export const WeekHeadingSchema = v.object({
  key: v.string(),
  label: v.string(),
  season: v.string(),
  phase: v.picklist(PHASES),
});
export type WeekHeading = v.InferOutput<typeof WeekHeadingSchema>;

/** `weeks/{key}`: a week's games in one document, by kickoff. */
export const WeekSchema = v.object({ ...WeekHeadingSchema.entries, games: v.array(GameSchema) });
export type Week = v.InferOutput<typeof WeekSchema>;

/** Week numbers restart in each phase. Keys sort in the order of play. */
export function weekKey({ season, phase, week }: ReportedGame): string {
  return `${season}-${PHASES.indexOf(phase) + 1}-${String(week).padStart(2, '0')}`;
}

export function groupIntoWeeks(games: Game[]): Week[] {
  const weeks = new Map<string, Week>();
  for (const game of [...games].sort(byKickoff)) {
    const { weekLabel: label, season, phase } = game;
    const key = weekKey(game);
    const week = weeks.get(key) ?? { key, label, season, phase, games: [] };
    week.games.push(game);
    weeks.set(key, week);
  }
  return [...weeks.values()].sort((a, b) => compareText(a.key, b.key));
}

/** The team's game, and the others from live to postponed. A replacement outranks the game put off. */
export function pinTeamGame(week: Week): { pinned: Game | undefined; others: Game[] } {
  const games = DISPLAY_ORDER.flatMap((status) => week.games.filter((g) => g.status === status));
  const pinned = games.find((game) => game.isTeamGame);
  return { pinned, others: games.filter((game) => game !== pinned) };
}

type Absence = 'bye' | 'undecided' | 'notPlaying';

/** Why a week has no game of the team's, or null if too little of the week is known to say. */
export function explainAbsence({ phase, games }: Week): Absence | null {
  if (games.some((game) => [game.homeTeam, game.awayTeam].includes(UNDECIDED_TEAM))) {
    return 'undecided';
  }
  if (phase !== 'regular') return 'notPlaying';
  return games.length >= FEWEST_GAMES_IN_FULL_WEEK ? 'bye' : null;
}
