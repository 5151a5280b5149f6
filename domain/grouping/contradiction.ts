import { couldBeSamePerson } from './reading/people';
import { hasRole, type Person, type Term } from './reading/terms';
import type { Reading } from './reading/titles';

/** These say too little to differ from another move. */
const VAGUE_MOVES = ['join', 'depart', 'injury'];
/** What tells two games, or two days' reports on one, apart. */
const OCCASION_FACETS = ['team', 'week'];

/** Whether each side has something that the other lacks. Saying more is no contradiction. */
function eachHasOwn<T>(a: readonly T[], b: readonly T[], same: (x: T, y: T) => boolean): boolean {
  const hasOwn = (side: readonly T[], other: readonly T[]): boolean =>
    side.some((x) => !other.some((y) => same(x, y)));
  return hasOwn(a, b) && hasOwn(b, a);
}

function differIn(facet: string, a: Reading, b: Reading): boolean {
  const within = ({ terms }: Reading): Term[] =>
    terms.filter((term) => term.facet === facet && !VAGUE_MOVES.includes(term.text));
  return eachHasOwn(within(a), within(b), (x, y) => x.text === y.text);
}

function peopleIn({ terms }: Reading): Person[] {
  return terms.flatMap(({ person }) => person ?? []);
}

function isDoubtful({ terms }: Reading): boolean {
  return hasRole(terms, 'hedge', 'speculation') || terms.some(({ word }) => word.clause.question);
}

/** Whether two titles that share a fact or a hint are still about different things. */
export function gistsContradict(a: Reading, b: Reading): boolean {
  const [x, y] = [a.gist, b.gist];
  if (!x || !y) return false;
  if (x.person && y.person && !couldBeSamePerson(x.person, y.person)) return true;
  const movesAreExact = [x.move, y.move].every((move) => move && !VAGUE_MOVES.includes(move));
  if (movesAreExact && x.move !== y.move) return true;
  if (x.daily && differIn('weekday', a, b)) return true;
  return OCCASION_FACETS.some((facet) => differIn(facet, a, b));
}

/**
 * Whether two titles in similar words tell different news: another person, team, day or part of a
 * series, another move, a denial, or a rumour against the done deal.
 */
export function titlesContradict(a: Reading, b: Reading): boolean {
  if (hasRole(a.terms, 'denial') !== hasRole(b.terms, 'denial')) return true;
  if (isDoubtful(a) !== isDoubtful(b) && a.gist?.fact !== b.gist?.fact) return true;
  if (eachHasOwn(peopleIn(a), peopleIn(b), couldBeSamePerson)) return true;
  return gistsContradict(a, b) || a.terms.some(({ facet }) => facet && differIn(facet, a, b));
}
