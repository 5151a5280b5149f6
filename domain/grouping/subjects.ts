import { personKey } from './reading/people';
import { hasRole, hasText, type Person, type Term } from './reading/terms';
import type { Reading } from './reading/titles';
import { GAME_WORDS } from './vocabulary/games';
import { INJURIES } from './vocabulary/moves';

/** What a storyline can be about. */
export interface Subject {
  kind: 'person' | 'game';
  key: string;
  /** The key that a person had while only the surname was known. */
  earlierKey?: string;
  name: string;
}

export interface Subjects {
  /** The game that it is a regular piece on, or the person whose move it reports. */
  reported?: Subject;
  /** The person whose move it speaks of: "could sign Okonde", "after the Okonde trade". */
  discussed?: Subject;
  people: Subject[];
  /** The one other team that it names, and whether it does so as our opponent. */
  game?: Subject;
  coversGame: boolean;
  isOpponentsInjury: boolean;
}

function personSubject(person: Person): Subject {
  return {
    kind: 'person',
    key: personKey(person),
    earlierKey: personKey({ ...person, given: '' }),
    name: person.name,
  };
}

function personBesideMove(terms: readonly Term[]): Person | undefined {
  const isMove = (term: Term | undefined): boolean =>
    term?.role === 'move' || term?.text === 'extension';
  const core = terms.filter(
    (term) =>
      !hasRole([term], 'filler', 'description', 'position', 'team') && term.facet !== 'body',
  );
  return core.find(({ person }, at) => person && (isMove(core[at - 1]) || isMove(core[at + 1])))
    ?.person;
}

/** In order, but "Farraday on Okonde" is about Okonde. */
function peopleOf({ terms, people }: Reading): Person[] {
  if (people.length < 2) return people;
  const [first, second] = people.map((person) => terms.findIndex((term) => term.person === person));
  const between = terms.slice(first, second);
  return hasRole(between, 'commentary') || hasText(between, 'on') ? people.slice(1) : people;
}

/** The team in "Bisons star WR Tavish Okonde ruled out". */
function injuredTeam({ terms, gist }: Reading): string | undefined {
  if (!gist?.person || !gist.move || !(gist.move in INJURIES)) return undefined;
  const at = terms.findIndex(({ person }) => person === gist.person);
  const before = terms.slice(0, at);
  const last = before.findLast(({ role }) => role !== 'position' && role !== 'description');
  return last?.role === 'team' ? last.text : undefined;
}

function speaksOfGame(terms: readonly Term[]): boolean {
  return (
    hasText(terms, ...GAME_WORDS) ||
    hasRole(terms, 'piece', 'feature') ||
    terms.some(({ role, word }) => role === 'team' && word.gap === 'hyphen')
  );
}

export function subjectsOf(reading: Reading, ourTeam: string | undefined): Subjects {
  const { terms, gist, teams } = reading;
  const [opponent, ...others] = teams.filter((team) => team !== ourTeam);
  const isOpponent =
    opponent && others.length === 0 && !hasText(terms, 'trade', 'deadline', 'power rankings');
  const game: Subject | undefined = isOpponent
    ? { kind: 'game', key: opponent, name: opponent }
    : undefined;
  const person = gist?.person ?? (hasRole(terms, 'person') ? personBesideMove(terms) : undefined);
  const discussed = person && personSubject(person);

  return {
    reported: gist?.fact ? (gist.person ? discussed : game) : undefined,
    discussed,
    people: peopleOf(reading).map(personSubject),
    game,
    coversGame: game !== undefined && speaksOfGame(terms),
    isOpponentsInjury: game !== undefined && injuredTeam(reading) === game.key,
  };
}
