import { personKey } from './reading/people';
import { hasRole, hasText, type Person, type Term } from './reading/terms';
import type { Reading } from './reading/titles';

/** What a storyline can be about. */
export interface Subject {
  kind: 'person' | 'game';
  key: string;
  name: string;
}

interface Subjects {
  /** The game that a title covers, or the person whom it has news of. */
  main: Subject | undefined;
  named: Subject[];
}

const GAME_WORDS = ['vs', 'against', 'game', 'loss', 'win', 'week'];
/** Who plays on Sunday is part of the game's story. */
const AVAILABILITY = ['ruled out', 'questionable', 'misses practice'];

function personSubject(person: Person): Subject {
  return { kind: 'person', key: personKey(person), name: person.name };
}

/** The player of "the Okonde trade" or "could sign WR Okonde". */
function personBesideMove(terms: readonly Term[]): Person | undefined {
  const isMove = (term: Term | undefined): boolean =>
    term?.role === 'move' || term?.text === 'extension';
  const core = terms.filter(
    ({ role }) => !['filler', 'description', 'position', 'team'].includes(role),
  );
  return core.find(({ person }, at) => person && (isMove(core[at - 1]) || isMove(core[at + 1])))
    ?.person;
}

export function subjectsOf({ terms, gist, otherTeams }: Reading): Subjects {
  const [opponent] = otherTeams;
  const game: Subject | undefined =
    opponent && otherTeams.length === 1 && !hasText(terms, 'trade', 'power rankings')
      ? { kind: 'game', key: opponent, name: opponent }
      : undefined;
  const named = terms.flatMap(({ person }) => (person ? personSubject(person) : []));
  if (game) named.push(game);

  if (game && gist?.fact && !gist.person) return { main: game, named };
  const coversGame = game && (hasText(terms, ...GAME_WORDS) || hasRole(terms, 'piece', 'feature'));
  const person = gist?.person ?? personBesideMove(terms);
  if (person && !(coversGame && AVAILABILITY.includes(gist?.move ?? '')))
    return { main: personSubject(person), named };
  return { main: coversGame ? game : undefined, named };
}
