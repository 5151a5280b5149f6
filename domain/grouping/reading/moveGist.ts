import {
  ARRIVALS,
  COMBINATIONS,
  DAILY_MOVES,
  DEPARTURES,
  INJURIES,
  MOVES_FOR,
  NOUN_FORMS,
  RARE_MOVES,
  TEAM_VERBS,
} from '../vocabulary/moves';
import { wordSet } from '../vocabulary/phrases';
import type { Gist } from './gist';
import {
  headingPerson,
  isByTeam,
  isFactual,
  isMainPoint,
  objectOf,
  type Statement,
  statementAt,
  subjectOf,
} from './statement';
import { hasRole, hasText, type Person, type Term, textsOf } from './terms';

const nounForms = wordSet(NOUN_FORMS);
const VERBS = new Set([...COMBINATIONS.map(([verb]) => verb), ...Object.keys(TEAM_VERBS)]);
const INJURY_STAGES = Object.keys(INJURIES);

interface Report {
  move: string;
  person: Person | undefined;
  positions: string[];
  echo: boolean;
}

function moveOf(statement: Statement): string | undefined {
  const { verb, after } = statement;
  const combination = COMBINATIONS.find(
    ([text, companions]) => text === verb.text && hasText(after, ...companions),
  );
  if (combination) return combination[2];
  if (verb.role === 'move') return verb.text;
  if (verb.text === 'leave' && after[0]?.role === 'team' && !hasText(after, 'game', 'practice'))
    return 'depart';
  const isRosterNews =
    isByTeam(statement) && !hasText(after, 'injury', 'injury report', 'back', 'new');
  return isRosterNews ? TEAM_VERBS[verb.text] : undefined;
}

function reportOf(statement: Statement): Report | undefined {
  const move = moveOf(statement);
  if (!move || !isFactual(statement)) return undefined;

  const { before, verb, after, background } = statement;
  const object = objectOf(statement, MOVES_FOR.includes(move));
  const person = object ?? subjectOf(statement) ?? headingPerson(statement);
  const around = [...before, ...after];
  const isNoun =
    verb.length === 1 &&
    nounForms.has(verb.word.spelling.folded) &&
    verb.text === move &&
    !object &&
    !isByTeam(statement);
  // Of all that is written on "the Okonde trade", only grades and details tell the news again.
  if (isNoun && person && !hasText(around, 'recap', 'details', 'official')) return undefined;

  const named = textsOf(around, 'position');
  // A replacement plays where the man he replaces did.
  const implied =
    person?.position ??
    [...around, ...background].find((term) => term.person?.position)?.person?.position;
  const positions = named.length === 0 && implied ? [implied] : named;
  const isTeaser = RARE_MOVES.includes(move) && !isNoun && before[0]?.role === 'team';
  if (!person && positions.length === 0 && !isTeaser) return undefined;
  return { move, person, positions, echo: (isNoun && !!person) || !isMainPoint(statement) };
}

/** "Retired" in "work out retired QB Okonde" is no move. */
function isAdjective(term: Term, at: number, terms: readonly Term[]): boolean {
  if (term.role !== 'move' || term.length > 1 || !term.word.spelling.folded.endsWith('ed'))
    return false;
  const next = terms[at + 1];
  return (
    next?.word.gap === 'space' &&
    hasRole([next], 'position', 'description', 'person') &&
    !isByTeam(statementAt(terms, term))
  );
}

/** Of "suffers injury, is out for the season", the news is the second. */
function gravestMove(first: Report, all: Report[]): string {
  if (!INJURY_STAGES.includes(first.move)) return first.move;
  const own = all.filter(({ person }) => !person || person === first.person);
  return INJURY_STAGES.find((stage) => own.some(({ move }) => move === stage)) ?? first.move;
}

/** Moves that outlets report in each other's words. */
function familyOf(move: string): string {
  if (move in ARRIVALS) return 'join';
  return DEPARTURES.includes(move) ? 'depart' : move;
}

function gistOf({ move, person, positions, echo }: Report): Gist {
  const hints = person && move in INJURIES ? [`injury ${person.surname}`] : [];
  if (move === 'injury') return { hints, echo, person, move };

  const family = familyOf(move);
  hints.push(...positions.map((position) => `${family} of ${position}`));
  if (RARE_MOVES.includes(move)) hints.push(move);
  return {
    fact: person && `${family} ${person.surname}`,
    hints,
    echo,
    daily: DAILY_MOVES.includes(move),
    person,
    move,
  };
}

/** The signing, trade, injury or other move that a title reports, if it plainly reports one. */
export function moveGist(all: readonly Term[]): Gist | undefined {
  const terms = all.filter((term, at) => !isAdjective(term, at, all));
  const reports = terms
    .filter(({ role, text }) => role === 'move' || (role !== 'plain' && VERBS.has(text)))
    .flatMap((verb) => reportOf(statementAt(terms, verb)) ?? []);
  const first = reports.find(({ person }) => person) ?? reports[0];
  return first && gistOf({ ...first, move: gravestMove(first, reports) });
}
