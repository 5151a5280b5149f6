import type { Catalogue } from '@domain/news/catalogue';
import type { Game, ReportedGame } from '@domain/scores/game';

/** 1 p.m. on a Sunday in New York. */
export const KICKOFF = '2025-11-16T18:00:00.000Z';

export const CATALOGUE: Catalogue = {
  team: {
    name: 'Washington Commanders',
    nickname: 'Commanders',
    abbreviation: 'WSH',
    aliases: [],
    color: '#5A1414',
  },
  sources: [],
  topics: [],
  channels: [],
};

/** The moment some minutes after `KICKOFF`. */
export function at(minutes: number): Date {
  return new Date(Date.parse(KICKOFF) + minutes * 60_000);
}

/** A scheduled game of week 11, such as `report('DAL@WSH')`. */
export function report(matchup: string, changes: Partial<ReportedGame> = {}): ReportedGame {
  const [awayTeam = '', homeTeam = ''] = matchup.split('@');
  return {
    id: `${awayTeam}-${homeTeam}`,
    season: '2025',
    phase: 'regular',
    week: 11,
    weekLabel: `Week ${changes.week ?? 11}`,
    homeTeam,
    awayTeam,
    homeName: null,
    awayName: null,
    homeScore: null,
    awayScore: null,
    status: 'scheduled',
    period: null,
    clock: null,
    kickoff: at(((changes.week ?? 11) - 11) * 7 * 24 * 60).toISOString(),
    kickoffTbd: false,
    ...changes,
  };
}

export function game(matchup: string, changes: Partial<Game> = {}): Game {
  return { isTeamGame: matchup.includes('WSH'), lapsed: false, ...report(matchup, changes) };
}

export function live(
  awayScore: number,
  homeScore: number,
  period = 'Q2',
  clock: string | null = '8:00',
): Partial<ReportedGame> {
  return { status: 'live', awayScore, homeScore, period, clock };
}

export function final(awayScore: number, homeScore: number, period = 'Q4'): Partial<ReportedGame> {
  return { status: 'final', awayScore, homeScore, period };
}
