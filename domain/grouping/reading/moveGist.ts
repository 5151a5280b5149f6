import { ARRIVALS, COMBINATIONS, INJURIES, NOUN_FORMS, TEAM_VERBS } from '../vocabulary/moves';
import { wordSet } from '../vocabulary/phrases';
import type { Gist } from './gist';
import { hasRole, hasText, type Person, type Term, textsOf } from './terms';

/** How many unlisted words may come before a verb, or between it and its player. */
const MAX_LOOSE_WORDS = 2;

const nounForms = wordSet(NOUN_FORMS);
const VERBS = new Set([...COMBINATIONS.map(([verb]) => verb), ...Object.keys(TEAM_VERBS)]);
const INJURY_STAGES = Object.keys(INJURIES);
const DEPARTURES = ['release', 'fire', 'depart'];
const DAILY_MOVES = ['hurt', 'misses practice', 'questionable'];

/** A verb with the terms around it. */
interface Statement {
  /** The clauses before its own. */
  preamble: Term[];
  before: Term[];
  verb: Term;
  /** Up to the end of the clause, or to where its background begins. */
  after: Term[];
}

function until(terms: Term[], stops: (term: Term) => boolean): Term[] {
  const end = terms.findIndex(stops);
  return end < 0 ? terms : terms.slice(0, end);
}

function looseWords(terms: readonly Term[]): number {
  return terms.filter(({ role }) => role === 'plain').length;
}

function statementAt(terms: readonly Term[], at: number, verb: Term): Statement {
  const { clause } = verb.word;
  const start = terms.findIndex(({ word }) => word.clause === clause);
  const rest = terms.slice(at + 1);
  // In "hire Farraday as coach", what follows "as" is part of the news.
  const namesJob = (link: Term): boolean => link.text === 'as' && verb.role !== 'move';
  const after = until(
    rest,
    (term) => term.word.clause !== clause || (term.role === 'link' && !namesJob(term)),
  );
  return { preamble: terms.slice(0, start), before: terms.slice(start, at), verb, after };
}

function isByTeam({ before }: Statement): boolean {
  const actor = before.findLast(({ role }) => role !== 'filler');
  return actor?.role === 'team' && !actor.word.spelling.possessive;
}

function moveOf(statement: Statement): string | undefined {
  const { verb, after } = statement;
  const combination = COMBINATIONS.find(
    ([text, companions]) => text === verb.text && hasText(after, ...companions),
  );
  if (combination) return combination[2];
  if (verb.role === 'move') return verb.text;
  const isRosterNews = isByTeam(statement) && !hasText(after, 'injury', 'injury report', 'back');
  return isRosterNews ? TEAM_VERBS[verb.text] : undefined;
}

/** The first person among terms that lead away from a verb, if near enough to it. */
function nearestPerson(terms: Term[], maxLooseWords: number): Person | undefined {
  const between = until(
    terms,
    ({ role, text }) =>
      role === 'person' || (role === 'move' && text !== 'injury' && text !== 'draft'),
  );
  return looseWords(between) <= maxLooseWords ? terms[between.length]?.person : undefined;
}

function objectOf({ after }: Statement, terms: readonly Term[]): Person | undefined {
  const person = nearestPerson(after, MAX_LOOSE_WORDS);
  const next = terms.findIndex((term) => term.person === person) + 1;
  return hasText(terms.slice(next, next + 2), 'replacement') ? undefined : person;
}

/** The player of "Okonde injury: receiver out for season". */
function headingPerson({ preamble }: Statement): Person | undefined {
  return preamble.find((term, at) => term.person && preamble[at + 1]?.role === 'move')?.person;
}

/** Whether it says that something happened, and is no guess, denial, quotation or follow-up. */
function isPlainReport({ preamble, before, verb, after }: Statement): boolean {
  if (verb.word.quoted || verb.word.clause.question) return false;
  const toPerson = until(after, ({ role, word }) => role === 'person' || word.gap === 'comma');
  const toComma = until(after, ({ word }) => word.gap === 'comma');
  return (
    !hasRole(preamble, 'speculation', 'feature') &&
    !hasRole(before, 'speculation', 'hedge', 'denial', 'link', 'commentary') &&
    !hasRole(toPerson, 'hedge') &&
    !hasRole(toComma, 'speculation', 'commentary')
  );
}

/** Moves that outlets report in each other's words. */
function familyOf(move: string): string {
  if (move in ARRIVALS) return 'join';
  return DEPARTURES.includes(move) ? 'depart' : move;
}

function gistOf(move: string, person: Person | undefined, terms: readonly Term[]): Gist {
  const family = familyOf(move);
  const hints = textsOf(terms, 'position').map((position) => `${family} ${position}`);
  if (!person) return { hints: move === 'injury' ? [] : hints, move };
  if (move === 'injury') return { hints: [`injury ${person.surname}`], person, move };
  if (move in INJURIES) hints.push(`injury ${person.surname}`);
  return {
    fact: `${family} ${person.surname}`,
    daily: DAILY_MOVES.includes(move),
    hints,
    person,
    move,
  };
}

function readStatement(statement: Statement, terms: readonly Term[]): Gist | undefined {
  const move = moveOf(statement);
  if (!move || !isPlainReport(statement)) return undefined;

  const { before, verb, after } = statement;
  const backwards = [...before].reverse();
  const neighbour = backwards.find(({ role }) => role !== 'filler' && role !== 'description');
  const subject = nearestPerson(backwards, MAX_LOOSE_WORDS);
  const object = neighbour?.person ? undefined : objectOf(statement, terms);
  const isNoun =
    verb.length === 1 && nounForms.has(verb.word.spelling.folded) && verb.text === move;

  if (isNoun && !object && !isByTeam(statement)) {
    // Grades and details come out with the news, and tell it again.
    const retells = hasText(before, 'recap', 'details') || hasText(after, 'recap', 'details');
    if (subject) return retells ? gistOf(move, subject, terms) : undefined;
  }
  const sinceComma =
    verb.word.gap === 'comma' ? [] : until(backwards, ({ word }) => word.gap === 'comma');
  if (looseWords(sinceComma) > MAX_LOOSE_WORDS && !neighbour?.person) return undefined;
  return gistOf(move, object ?? subject ?? headingPerson(statement), [...before, ...after]);
}

/** Of "suffers injury, is out for the season", the news is the second. */
function gravest(first: Gist, all: Gist[]): Gist {
  const gravity = ({ move = '' }: Gist): number => INJURY_STAGES.indexOf(move);
  if (gravity(first) < 0) return first;
  const stages = all.filter(
    (gist) => gravity(gist) >= 0 && (!gist.person || gist.person === first.person),
  );
  return stages.reduce((a, b) => (gravity(b) < gravity(a) ? b : a));
}

/** The signing, trade, injury or other move that a title reports, if it plainly reports one. */
export function moveGist(terms: readonly Term[]): Gist | undefined {
  const gists: Gist[] = [];
  terms.forEach((term, at) => {
    if (term.role !== 'move' && !VERBS.has(term.text)) return;
    const gist = readStatement(statementAt(terms, at, term), terms);
    if (gist && (gist.person || gist.hints.length > 0 || gists.length > 0)) gists.push(gist);
  });
  const first = gists.find(({ person }) => person) ?? gists[0];
  if (!first) return undefined;
  const { move } = gravest(first, gists);
  return move && move !== first.move ? gistOf(move, first.person, terms) : first;
}
