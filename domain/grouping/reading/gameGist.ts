import { wordSet } from '../vocabulary/phrases';
import type { Gist } from './gist';
import { PREPOSITIONS, statementAt, takeUntil } from './statement';
import { hasRole, hasText, type Term, textsOf } from './terms';

export const RESULT = 'recap';
/** Live pages list the channel, the odds and all the rest in their titles. */
const LIVE = 'live updates';
/** These may come before a game too, so they tell its result only beside a win or a loss. */
const LOOSE_RECAPS = wordSet('thoughts, observations, grade*, report');
const NOT_OF_RESULT = ['preview', 'ahead of', 'before', 'practice', 'contract', 'add'];
/** With a player named, these are about the player and not the game. */
const WHOLE_GAME_PIECES = ['highlights', 'odds'];

/** Whether the verb tells, as a fact, that one team beat or lost to another. */
function statesResult(terms: readonly Term[], verb: Term): boolean {
  if (verb.word.clause.question || verb.word.quoted) return false;
  const { preamble, before, after } = statementAt(terms, verb);
  const actor = before.findLast(({ role }) => role !== 'plain' && role !== 'description');
  const isByTeam =
    verb.word.gap === 'comma'
      ? hasRole(before, 'team')
      : actor?.role === 'team' && !actor.word.spelling.possessive;
  const opponent = after.find(
    ({ role }) => role === 'team' || role === 'person' || role === 'position',
  );
  return (
    isByTeam &&
    opponent?.role === 'team' &&
    !hasRole([...preamble, ...before], 'hedge', 'commentary') &&
    !hasText(before, 'will', 'after', 'before') &&
    // In "notes from Herons win over Bisons" it is a noun.
    !(verb.text === 'win' && hasText(before, ...PREPOSITIONS))
  );
}

/** "27-20", or "Herons 27, Bisons 20". */
function givesScore(terms: readonly Term[]): boolean {
  const points = terms.filter(
    ({ role, facet, word }, at) =>
      role === 'number' && !facet && word.gap === 'space' && terms[at - 1]?.role === 'team',
  );
  return points.length === 2 || terms.some(({ facet }) => facet === 'score');
}

function resultGist(terms: readonly Term[], game: string | undefined): Gist | undefined {
  const report = { fact: game && `${RESULT} ${game}`, hints: [RESULT], echo: false };
  const isStated = terms.some((term) => term.role === 'result' && statesResult(terms, term));
  if (game && isStated) return report;
  if (hasRole(terms, 'hedge', 'commentary') || hasText(terms, ...NOT_OF_RESULT)) return undefined;

  const isDecided = hasText(terms, 'win', 'loss');
  const hasScore = givesScore(terms) && (isDecided || !hasText(terms, 'lead', 'trail', 'quarter'));
  const hasOutcome = hasScore || isDecided;
  const tellsOutcome = game && hasOutcome && !hasText(terms, 'after');
  if (hasRole(terms, 'move')) return tellsOutcome && hasScore ? report : undefined;

  const recap = terms.find(({ text }) => text === RESULT)?.word.spelling.folded;
  if (recap) return { ...report, echo: !game || (!hasOutcome && LOOSE_RECAPS.has(recap)) };
  if (!tellsOutcome || terms.some(({ word }) => word.quoted)) return undefined;
  if (hasRole(terms, 'person')) return hasScore ? { hints: [RESULT], echo: true } : undefined;
  return hasScore ? report : { hints: [RESULT], echo: false };
}

/** A preview is left to count as the predictions, or the channel, that it gives. */
function marksOwnWork({ role, text }: Term): boolean {
  return role === 'speculation' || (role === 'feature' && text !== 'preview');
}

/** The teams that it names, and ours where it goes without saying: "win over Bisons". */
function teamsOf(terms: readonly Term[], ourTeam: string | undefined): string[] {
  const teams = textsOf(terms, 'team');
  if (!ourTeam || teams.length !== 1 || teams[0] === ourTeam) return teams;
  return hasText(terms, 'vs', 'against', 'win', 'loss') ? [...teams, ourTeam] : teams;
}

/** Returns the game and the article type, for the types that every outlet publishes. */
export function parseGameGist(
  terms: readonly Term[],
  ourTeam: string | undefined,
): Gist | undefined {
  const teams = teamsOf(terms, ourTeam);
  const isLiveGame = hasText(terms, LIVE) && !hasText(terms, 'joint practice');
  if (teams.length > 2 || (terms.some(marksOwnWork) && !isLiveGame)) return undefined;
  const game = teams.length === 2 ? teams.sort().join(' ') : undefined;

  const pieces = textsOf(terms, 'piece').filter((piece) => piece !== RESULT);
  const piece = pieces.includes(LIVE)
    ? LIVE
    : (pieces.find((text) => text !== 'odds') ?? pieces[0]);
  if (!piece || (piece === 'highlights' && hasText(terms, RESULT))) return resultGist(terms, game);
  if (hasText(terms, 'trade', 'draft-class')) return undefined;
  if (WHOLE_GAME_PIECES.includes(piece) && hasRole(terms, 'person', 'commentary')) return undefined;
  // "Okonde odds and picks" and "Okonde among inactives" are about the player.
  if (
    piece !== LIVE &&
    hasRole(
      takeUntil(terms, ({ role }) => role === 'piece'),
      'person',
    )
  )
    return undefined;

  // These two come out at a set hour, so a title need not name the opponent.
  const hints = piece === 'injury report' || piece === 'inactives' ? [piece] : [];
  if (!game && hints.length === 0) return undefined;
  return { fact: game && `${piece} ${game}`, hints, echo: false, daily: piece === 'injury report' };
}
