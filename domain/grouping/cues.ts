import { RESULT } from './reading/gameGist';
import { hasRole, hasText, type Term, textsOf } from './reading/terms';
import type { Reading } from './reading/titles';
import type { Subject } from './subjects';
import { LEAGUE_WIDE, PLAY_WORDS } from './vocabulary/games';
import { RARE_MOVES } from './vocabulary/moves';

const PLAYED = 'played';

function weeksIn(terms: readonly Term[]): string[] {
  return terms.filter(({ facet }) => facet === 'week').map(({ text }) => `week ${text}`);
}

/** What a report leaves for later titles to find its storyline by, though they name nobody. */
export function cuesLeftBy(
  { terms, gist, teams }: Reading,
  { kind }: Subject,
  ourTeam: string | undefined,
): string[] {
  // To our fans, "the trade" is never one between two other teams.
  if (teams.length > 0 && teams.every((team) => team !== ourTeam)) return [];
  if (kind === 'game' || !gist?.move) {
    const isPlayed = gist?.hints.includes(RESULT) || hasText(terms, 'live updates', 'inactives');
    return [...weeksIn(terms), ...(isPlayed ? [PLAYED] : [])];
  }
  const partners = gist.move === 'trade' ? teams.filter((team) => team !== ourTeam) : [];
  const position = gist.person?.position;
  return [
    ...partners,
    ...(RARE_MOVES.includes(gist.move) ? [gist.move] : []),
    ...(position ? [position] : []),
  ];
}

/** The cues that a title has, the most telling first. */
export function cuesIn({ terms, teams }: Reading, ourTeam: string | undefined): string[] {
  if (hasRole(terms, 'speculation') || hasText(terms, ...LEAGUE_WIDE)) return [];
  const otherTeams = teams.filter((team) => team !== ourTeam);
  const ofPerson = hasRole(terms, 'person')
    ? []
    : [...textsOf(terms, 'move'), ...textsOf(terms, 'position')];
  const isOurs = otherTeams.length === 0 && hasRole(terms, 'team', 'person');
  const ofGame = isOurs
    ? [...weeksIn(terms), ...(hasText(terms, ...PLAY_WORDS) ? [PLAYED] : [])]
    : [];
  return [...otherTeams, ...ofGame, ...ofPerson];
}
