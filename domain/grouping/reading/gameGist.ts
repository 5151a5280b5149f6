import type { Gist } from './gist';
import { hasRole, hasText, type Term, textsOf } from './terms';

const RESULT = 'recap';
/** With a player named, these are about the player and not the game. */
const WHOLE_GAME_PIECES = ['highlights', 'odds'];

/** Whether a verb such as "beat" stands between two teams, as a fact. */
function statesResult(terms: readonly Term[]): boolean {
  return terms.some(({ role, word }, at) => {
    if (role !== 'result' || word.clause.question || word.quoted) return false;
    const before = terms.slice(0, at).filter((term) => term.word.clause === word.clause);
    const actor = before.findLast((term) => term.role !== 'plain' && term.role !== 'description');
    const byTeam =
      word.gap === 'comma'
        ? hasRole(before, 'team')
        : actor?.role === 'team' && !actor.word.spelling.possessive;
    return (
      byTeam &&
      hasRole(terms.slice(at + 1, at + 5), 'team') &&
      !hasRole(before, 'hedge', 'commentary') &&
      !hasText(before, 'will', 'after', 'before')
    );
  });
}

function resultGist(terms: readonly Term[], game: string | undefined): Gist | undefined {
  const hasScore = terms.some(({ facet }) => facet === 'score');
  const hasOutcome = hasScore || hasText(terms, 'win', 'loss');
  const isAside =
    hasRole(terms, 'move', 'hedge', 'commentary') ||
    hasText(terms, 'ahead of', 'before', 'practic');
  const isRecap = hasText(terms, RESULT) && !isAside;
  const isGeneral = hasOutcome && !isAside && !hasRole(terms, 'person') && !hasText(terms, 'after');

  if (game && (statesResult(terms) || isRecap || (isGeneral && hasScore))) {
    return { fact: `${RESULT} ${game}`, hints: [RESULT] };
  }
  return (game ? isGeneral : isRecap && hasOutcome) ? { hints: [RESULT] } : undefined;
}

/** The game and the kind of piece that a title is, if it is one that every outlet publishes. */
export function gameGist(terms: readonly Term[], ourTeam: string | undefined): Gist | undefined {
  if (hasRole(terms, 'feature', 'speculation')) return undefined;
  const teams = textsOf(terms, 'team');
  if (ourTeam && teams.length === 1 && teams[0] !== ourTeam) teams.push(ourTeam);
  if (teams.length > 2) return undefined;
  const game = teams.length === 2 ? teams.sort().join(' ') : undefined;

  const pieces = textsOf(terms, 'piece').filter((piece) => piece !== RESULT);
  const [piece] = pieces;
  const result = pieces.every((text) => text === 'highlights')
    ? resultGist(terms, game)
    : undefined;
  if (result || !piece || !game) return result;
  if (hasText(terms, 'trade', 'the draft')) return undefined;
  if (WHOLE_GAME_PIECES.includes(piece) && hasRole(terms, 'person')) return undefined;
  return { fact: `${piece} ${game}`, daily: piece === 'injury report', hints: [] };
}
