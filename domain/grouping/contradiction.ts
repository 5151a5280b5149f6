import { couldBeSamePerson } from './reading/people';
import { hasRole, hasText, type Person, type Term, textsOf } from './reading/terms';
import type { Reading } from './reading/titles';
import { AGREEING_MOVES, VAGUE_MOVES } from './vocabulary/moves';

/** Titles that share less than this of their other words have only their names in common. */
const MIN_SHARE_BEYOND_NAMES = 1 / 3;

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

function names(reading: Reading, person: Person): boolean {
  return peopleIn(reading).some((other) => couldBeSamePerson(person, other));
}

function isDoubtful({ terms }: Reading): boolean {
  return hasRole(terms, 'hedge', 'speculation') || terms.some(({ word }) => word.clause.question);
}

function shareOnlyNames(a: Reading, b: Reading): boolean {
  const beyondNames = ({ terms }: Reading): Set<string> =>
    new Set(
      terms
        .filter(
          (term) =>
            !hasRole([term], 'filler', 'person', 'team', 'position', 'series') &&
            term.facet !== 'week' &&
            !hasText([term], 'game', 'prime time'),
        )
        .map(({ text }) => text),
    );
  const [x, y] = [beyondNames(a), beyondNames(b)];
  const shared = [...x].filter((text) => y.has(text)).length;
  return x.size > 0 && y.size > 0 && shared / (x.size + y.size - shared) < MIN_SHARE_BEYOND_NAMES;
}

function movesDiffer(a: string | undefined, b: string | undefined): boolean {
  if (!a || !b || a === b || VAGUE_MOVES.includes(a) || VAGUE_MOVES.includes(b)) return false;
  return !AGREEING_MOVES.some((pair) => pair.includes(a) && pair.includes(b));
}

function teamsDiffer(a: Reading, b: Reading): boolean {
  // A man may see several teams in a day, but a report of his signing names any team it likes.
  const isOneOff =
    a.gist?.person && b.gist?.person && !['interview', 'visit'].includes(a.gist.move ?? '');
  const sharesTeam = textsOf(a.terms, 'team').some((team) => hasText(b.terms, team));
  return !(isOneOff && sharesTeam) && differIn('team', a, b);
}

/** Whether two titles that share a fact or a hint are still about different things. */
export function gistsContradict(a: Reading, b: Reading): boolean {
  if (!a.gist || !b.gist) return false;
  const { person, move, daily } = a.gist;
  if (person && b.gist.person && !(names(b, person) && names(a, b.gist.person))) return true;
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
export function titlesContradict(a: Reading, b: Reading): boolean {
  if (hasRole(a.terms, 'denial') !== hasRole(b.terms, 'denial')) return true;
  if (isDoubtful(a) !== isDoubtful(b) && a.gist?.fact !== b.gist?.fact) return true;
  if (eachHasOwn(peopleIn(a), peopleIn(b), couldBeSamePerson)) return true;
  return (
    gistsContradict(a, b) ||
    shareOnlyNames(a, b) ||
    a.terms.some(({ facet }) => facet && differIn(facet, a, b))
  );
}
