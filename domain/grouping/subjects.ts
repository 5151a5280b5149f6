import { RESULT } from './reading/gameGist';
import { personKey } from './reading/people';
import { hasRole, hasText, type Person, type Term, textsOf } from './reading/terms';
import type { Reading } from './reading/titles';
import { GAME_WORDS, PLAY_WORDS } from './vocabulary/games';
import { RARE_MOVES } from './vocabulary/moves';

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
  isOpponentsPlayer: boolean;
}

const PLAYED = 'played';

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

/** The team in "Bisons star WR Tavish Okonde". */
function teamOf(person: Person | undefined, terms: readonly Term[]): string | undefined {
  if (!person) return undefined;
  const before = terms.slice(
    0,
    terms.findIndex((term) => term.person === person),
  );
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
    isOpponentsPlayer: game !== undefined && teamOf(gist?.person, terms) === game.key,
  };
}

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
  if (
    hasRole(terms, 'speculation') ||
    hasText(terms, 'power rankings', 'playoff picture', 'fantasy')
  )
    return [];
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
