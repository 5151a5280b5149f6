import { RESULT } from './reading/gameGist';
import { hasRole, hasText, textsOf } from './reading/terms';
import type { Reading } from './reading/titles';
import { LEAGUE_WIDE, PLAY_WORDS } from './vocabulary/games';

const PLAYED_GAME = 'played game';
const UPCOMING_GAME = 'upcoming game';

/** Returns the keys by which later titles that name no subject can find this report's storyline. */
export function getReportCues(
  { terms, gist, teams }: Reading,
  ourTeam: string | undefined,
): string[] {
  // "The win" never refers to a game between two other teams.
  if (teams.length > 0 && teams.every((team) => team !== ourTeam)) return [];
  if (!gist?.move) {
    const isPlayed = gist?.hints.includes(RESULT) || hasText(terms, 'live updates', 'inactives');
    return [isPlayed ? PLAYED_GAME : UPCOMING_GAME];
  }
  const partners = gist.move === 'trade' ? teams.filter((team) => team !== ourTeam) : [];
  const position = gist.person?.position;
  return position ? [...partners, position] : partners;
}

/** Returns the keys to look up for a title that names no subject, the most specific first. */
export function getLookupCues({ terms, teams }: Reading, ourTeam: string | undefined): string[] {
  if (hasRole(terms, 'speculation') || hasText(terms, ...LEAGUE_WIDE)) return [];
  const cues = teams.filter((team) => team !== ourTeam);
  if (cues.length === 0 && hasRole(terms, 'team', 'person')) {
    if (hasText(terms, 'injury report')) cues.push(UPCOMING_GAME);
    if (hasText(terms, ...PLAY_WORDS) || terms.some(({ facet }) => facet === 'score'))
      cues.push(PLAYED_GAME);
  }
  if (!hasRole(terms, 'person')) cues.push(...textsOf(terms, 'position'));
  return cues;
}
