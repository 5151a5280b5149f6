import { couldBeSamePerson, isUnknownWord } from './reading/people';
import { hasRole, hasText, type Person, type Role, type Term, textsOf } from './reading/terms';
import type { Reading } from './reading/titles';
import { AGREEING_MOVES, LINEUP_MOVES, VAGUE_MOVES } from './vocabulary/moves';
import { CALENDAR_TERMS } from './vocabulary/occasions';

/** Titles that share less than this of their other words have only their names in common. */
const MIN_SHARE_BEYOND_NAMES = 1 / 2;
const SWAP_MOVES = ['trade', ...LINEUP_MOVES];
const NAMING_ROLES: Role[] = ['team', 'position', 'series'];
const NAMING_FACETS = ['week', 'year', 'phase'];

function hasOwn(facet: string, { facets }: Reading, other: Reading): boolean {
  return facets.some(
    (term) =>
      term.facet === facet &&
      !other.facets.some(({ facet: its, text }) => its === facet && text === term.text),
  );
}

/** Whether each has something in a facet that the other lacks. Saying more is no contradiction. */
function differIn(facet: string, a: Reading, b: Reading): boolean {
  return hasOwn(facet, a, b) && hasOwn(facet, b, a);
}

function names({ people }: Reading, person: Person): boolean {
  return people.some((other) => couldBeSamePerson(person, other));
}

/** Whether `a` has a name that `b` lacks. Two adjacent unknown capitalised words count as a name. */
function hasExtraName(a: Reading, b: Reading): boolean {
  const isExtraWord = (term: Term | undefined): boolean =>
    !!term && isUnknownWord(term) && !b.words.includes(term.text);
  return (
    a.people.some((person) => !names(b, person)) ||
    a.terms.some((term, index) => isExtraWord(term) && isExtraWord(a.terms[index + 1]))
  );
}

function isDoubtful({ terms }: Reading): boolean {
  return hasRole(terms, 'hedge', 'speculation') || terms.some(({ word }) => word.clause.question);
}

/** Returns the words of `term` that identify a person, a game or a time of year, and no event. */
function getNameWords({ role, text, facet = '', person }: Term): string[] {
  if (person) return person.stems;
  const isName =
    NAMING_ROLES.includes(role) || NAMING_FACETS.includes(facet) || CALENDAR_TERMS.includes(text);
  if (!isName) return [];
  return role === 'known' ? text.split(' ') : [text];
}

/** Whether the titles are similar only by their names or by their template. */
function hasDifferentContent(a: Reading, b: Reading): boolean {
  const terms = [...a.terms, ...b.terms];
  const nameWords = terms.flatMap(getNameWords);
  const wordsA = a.words.filter((word) => !nameWords.includes(word));
  const wordsB = b.words.filter((word) => !nameWords.includes(word));
  const sharedCount = wordsA.filter((word) => wordsB.includes(word)).length;
  const unionCount = wordsA.length + wordsB.length - sharedCount;
  // Titles of a recurring article type follow a template, so every remaining word must match.
  const isTemplate = hasRole(terms, 'feature', 'piece', 'speculation') || hasText(terms, 'update');
  return sharedCount < unionCount * (isTemplate ? 1 : MIN_SHARE_BEYOND_NAMES);
}

function movesDiffer(a: string | undefined, b: string | undefined): boolean {
  if (!a || !b || a === b || VAGUE_MOVES.includes(a) || VAGUE_MOVES.includes(b)) return false;
  return !AGREEING_MOVES.some((pair) => pair.includes(a) && pair.includes(b));
}

function teamsDiffer(a: Reading, b: Reading): boolean {
  // A man may see several teams in a day, but a report of his signing names any team it likes.
  const isOneOff =
    a.gist?.person && b.gist?.person && !['interview', 'visit'].includes(a.gist.move ?? '');
  const sharesTeam = a.teams.some((team) => b.teams.includes(team));
  return !(isOneOff && sharesTeam) && differIn('team', a, b);
}

/** Whether `reading` and `others` both name positions, and have none in common. */
export function hasPositionConflict(reading: Reading, others: readonly Reading[]): boolean {
  const positions = textsOf(reading.terms, 'position');
  const otherPositions = others.flatMap(({ terms }) => textsOf(terms, 'position'));
  return (
    positions.length > 0 &&
    otherPositions.length > 0 &&
    !positions.some((position) => otherPositions.includes(position))
  );
}

/** Whether two titles that share a fact or a hint still report different events. */
export function hasGistConflict(a: Reading, b: Reading): boolean {
  if (!a.gist || !b.gist) return false;
  const { person, move, daily } = a.gist;
  if (person && b.gist.person) {
    const mentions = [names(b, person), names(a, b.gist.person)];
    // Outlets report a swap under either player's name.
    const isSwap = SWAP_MOVES.includes(move ?? '') && mentions.includes(true);
    if (mentions.includes(false) && !isSwap) return true;
  }
  return (
    movesDiffer(move, b.gist.move) ||
    teamsDiffer(a, b) ||
    (!move && differIn('week', a, b)) ||
    (!!daily && differIn('weekday', a, b))
  );
}

/**
 * Whether two titles in similar words tell different news: another person, team, day or part of a
 * series, another move, a denial, or a rumour against the done deal.
 */
export function hasTitleConflict(a: Reading, b: Reading): boolean {
  return (
    a.facets.some(({ facet = '' }) => differIn(facet, a, b)) ||
    (hasExtraName(a, b) && hasExtraName(b, a)) ||
    hasRole(a.terms, 'denial') !== hasRole(b.terms, 'denial') ||
    isDoubtful(a) !== isDoubtful(b) ||
    hasGistConflict(a, b) ||
    hasDifferentContent(a, b)
  );
}
