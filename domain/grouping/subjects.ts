import { personKey } from './reading/people';
import { hasRole, hasText, type Person, type Term } from './reading/terms';
import type { Reading } from './reading/titles';
import { GAME_WORDS } from './vocabulary/games';
import { OCCASIONS, SENIOR_POSITIONS, VACANCY_TERMS } from './vocabulary/occasions';

/** What a storyline can be about. */
export interface Subject {
  kind: 'person' | 'game' | 'story';
  key: string;
  /** The key that a person had while only the surname was known. */
  earlierKey?: string;
  name: string;
}

export interface Subjects {
  /** The game that it is a regular piece on, or the person whose move it reports. */
  reported?: Subject;
  /** The person whose status it gives: "latest update on Okonde". */
  updated?: Subject;
  /** The person whose move it speaks of: "could sign Okonde", "after the Okonde trade". */
  discussed?: Subject;
  people: Subject[];
  /** The one other team that it names, and whether it does so as our opponent. */
  game?: Subject;
  coversGame: boolean;
  /** The yearly team event or the staff vacancy that it refers to. */
  occasion?: Subject;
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

function speaksOfGame(terms: readonly Term[]): boolean {
  return (
    hasText(terms, ...GAME_WORDS) ||
    hasRole(terms, 'piece', 'feature') ||
    terms.some(({ role, word }) => role === 'team' && word.gap === 'hyphen')
  );
}

/** Returns the pairs of teams written as "Herons vs. Bisons" or "Herons-Bisons". */
function findMatchups(terms: readonly Term[]): string[][] {
  return terms.flatMap((right, index) => {
    const isVersus = terms[index - 1]?.text === 'vs';
    if (!isVersus && right.word.gap !== 'hyphen') return [];
    const left = terms[index - (isVersus ? 2 : 1)];
    return left?.role === 'team' && right.role === 'team' ? [[left.text, right.text]] : [];
  });
}

/** Whether a game could be the title's subject, and not only the date of other news. */
function couldCoverGame(terms: readonly Term[]): boolean {
  if (hasText(terms, 'trade', 'deadline', 'power rankings')) return false;
  const isOtherNews = hasRole(terms, 'move') || hasText(terms, 'ahead of', 'before');
  return !isOtherNews || hasRole(terms, 'piece', 'feature');
}

function findOpponent({ terms, teams }: Reading, ourTeam: string | undefined): string | undefined {
  const otherTeams = teams.filter((team) => team !== ourTeam);
  if (otherTeams.length <= 1) return otherTeams[0];
  const ourMatchup = findMatchups(terms).find((pair) => pair.some((team) => team === ourTeam));
  return ourMatchup?.find((team) => team !== ourTeam);
}

function findOccasion({ terms, teams }: Reading, ourTeam: string | undefined): string | undefined {
  if (teams.length > 0 && teams[0] !== ourTeam) return undefined;
  const texts = hasText(terms, ...VACANCY_TERMS) ? SENIOR_POSITIONS : OCCASIONS;
  return terms.find(({ text }) => texts.includes(text))?.text;
}

export function findSubjects(reading: Reading, ourTeam: string | undefined): Subjects {
  const { terms, gist } = reading;
  const opponent = gist?.fact || couldCoverGame(terms) ? findOpponent(reading, ourTeam) : undefined;
  const game: Subject | undefined = opponent
    ? { kind: 'game', key: opponent, name: opponent }
    : undefined;
  const occasion = findOccasion(reading, ourTeam);
  const people = reading.people.map(personSubject);
  const discussed = people.length > 0 ? personBesideMove(terms) : undefined;
  const reportedGame = gist?.fact ? game : undefined;
  const isStatusUpdate = hasText(terms, 'injury', 'update') && !hasRole(terms, 'piece');

  return {
    reported: gist?.person ? personSubject(gist.person) : reportedGame,
    updated: isStatusUpdate ? people[0] : undefined,
    discussed: discussed && personSubject(discussed),
    people,
    game,
    coversGame: game !== undefined && speaksOfGame(terms),
    occasion: occasion ? { kind: 'story', key: occasion, name: '' } : undefined,
  };
}
