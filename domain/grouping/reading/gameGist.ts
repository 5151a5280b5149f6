import { wordSet } from '../vocabulary/phrases';
import type { Gist } from './gist';
import { hasExtraWords, PREPOSITIONS, statementAt, takeUntil } from './statement';
import { hasRole, hasText, type Term, textsOf } from './terms';

export const RESULT = 'recap';
/** These may come before a game too, so they tell its result only beside a win or a loss. */
const LOOSE_RECAPS = wordSet('thoughts, observations, grade*, report');
const NOT_OF_RESULT = ['preview', 'ahead of', 'before', 'practice', 'contract', 'add'];
/** These accompany any article type, so they do not identify one. */
const SECONDARY_PIECES = [RESULT, 'highlights', 'odds'];

/** Whether `verb` asserts that one team beat or lost to another. */
function isResultStatement(terms: readonly Term[], verb: Term): boolean {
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
    // "Herons lose starter to Bisons" has another object than the game.
    (verb.text !== 'lose' || hasRole(after.slice(0, 1), 'filler', 'number')) &&
    // In "notes from Herons win over Bisons" it is a noun.
    !(verb.text === 'win' && hasText(before, ...PREPOSITIONS))
  );
}

/** Matches "27-20" and "Herons 27, Bisons 20". */
function containsScore(terms: readonly Term[]): boolean {
  const points = terms.filter(
    ({ facet, word }, index) =>
      facet === 'count' && word.gap === 'space' && terms[index - 1]?.role === 'team',
  );
  return points.length === 2 || terms.some(({ facet }) => facet === 'score');
}

/** Returns a report if the outcome of `game` is the main point, and an echo if it is only implied. */
function parseResultGist(terms: readonly Term[], game: string | undefined): Gist | undefined {
  const report = { fact: `${RESULT} ${game}`, hints: [RESULT], echo: false };
  if (game && terms.some((term) => term.role === 'result' && isResultStatement(terms, term)))
    return report;
  if (hasRole(terms, 'hedge', 'commentary', 'move') || hasText(terms, ...NOT_OF_RESULT))
    return undefined;

  const isDecided = hasText(terms, 'win', 'loss');
  const hasScore =
    containsScore(terms) && (isDecided || !hasText(terms, 'lead', 'trail', 'quarter'));
  const recap = terms.find(({ text }) => text === RESULT)?.word.spelling.folded;
  const echo = { hints: [RESULT], echo: true };
  if (recap && !game) return echo;
  if (recap) return { ...report, echo: !hasScore && !isDecided && LOOSE_RECAPS.has(recap) };
  if (!game || terms.some(({ text, word }) => text === 'after' || word.quoted)) return undefined;
  if (hasRole(terms, 'person')) return hasScore ? echo : undefined;
  if (hasScore) return report;
  return isDecided ? echo : undefined;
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
  const isLiveGame = hasText(terms, 'live updates') && !hasText(terms, 'joint practice');
  if (teams.length > 2 || (terms.some(marksOwnWork) && !isLiveGame)) return undefined;
  const game = teams.length === 2 ? teams.sort().join(' ') : undefined;

  const allPieces = textsOf(terms, 'piece');
  const pieces = allPieces.filter((piece) => !SECONDARY_PIECES.includes(piece));
  if (pieces.length === 0) {
    const couldBeResult = allPieces.length === 0 || allPieces.includes(RESULT);
    return couldBeResult ? parseResultGist(terms, game) : undefined;
  }
  if (hasText(terms, 'trade', 'draft-class')) return undefined;
  // "Okonde odds and picks" and "Okonde among inactives" are about the player.
  const prefix = takeUntil(terms, ({ text }) => pieces.includes(text));
  if (hasRole(prefix, 'person') || hasExtraWords(prefix)) return undefined;
  // "Five predictions" is a column, not a pick of the winner.
  if (pieces.includes('predictions') && (hasExtraWords(prefix, 1) || prefix[0]?.facet === 'count'))
    return undefined;

  // A title of several types matches only titles of the same types.
  const kind = pieces.sort().join();
  // These two come out at a set hour, so a title need not name the opponent.
  const hints = kind === 'injury report' || kind === 'inactives' ? [kind] : [];
  if (!game && hints.length === 0) return undefined;
  return { fact: game && `${kind} ${game}`, hints, echo: false, daily: kind === 'injury report' };
}
