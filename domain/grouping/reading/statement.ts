import { MODALS } from '../vocabulary/grammar';
import { hasRole, hasText, type Person, type Role, type Term } from './terms';

/** How many loose words may stand before a verb, or between it and its player. */
const MAX_LOOSE_WORDS = 2;
const LOOSE_ROLES: Role[] = ['plain', 'result', 'piece', 'feature'];
/** A verb after one of these is the setting of the title, not its news. */
export const PREPOSITIONS = ['on', 'about', 'of', 'by', 'with', 'for', 'in', 'from'];

/** A verb with the terms around it. */
export interface Statement {
  /** The clauses before its own. */
  preamble: Term[];
  before: Term[];
  verb: Term;
  /** Up to the end of the clause, or to where its background begins. */
  after: Term[];
  background: Term[];
}

export function takeUntil(
  terms: readonly Term[],
  predicate: (term: Term, index: number) => boolean,
): Term[] {
  const end = terms.findIndex(predicate);
  return terms.slice(0, end < 0 ? terms.length : end);
}

/** Whether more than `limit` of `terms` are outside the vocabulary of a plain report. */
export function hasExtraWords(terms: readonly Term[], limit = MAX_LOOSE_WORDS): boolean {
  return terms.filter(({ role }) => LOOSE_ROLES.includes(role)).length > limit;
}

function followsComma({ word }: Term): boolean {
  return word.gap === 'comma';
}

function beginsBackground({ role, text }: Term, previous: Term | undefined, verb: Term): boolean {
  // "Sign a kicker who could start", "sign a kicker with Ostrowick hurt".
  if (previous?.role === 'position' && ['who', 'that', 'with'].includes(text)) return true;
  // In "name Farraday as coach", what follows "as" is part of the news.
  return role === 'link' && !(text === 'as' && verb.text === 'name');
}

export function statementAt(terms: readonly Term[], verb: Term): Statement {
  const inClause = ({ word }: Term): boolean => word.clause === verb.word.clause;
  const [start, at] = [terms.findIndex(inClause), terms.indexOf(verb)];
  const rest = terms.slice(at + 1).filter(inClause);
  const after = takeUntil(rest, (term, index) => beginsBackground(term, rest[index - 1], verb));
  return {
    preamble: terms.slice(0, start),
    before: terms.slice(start, at),
    verb,
    after,
    background: rest.slice(after.length),
  };
}

/** The team, person or position nearest before the verb. */
function actorOf({ before, verb }: Statement): Term | undefined {
  // In "Herons cut Okonde, sign Voskuil", the team does both.
  if (followsComma(verb) && before[0]?.role === 'team' && hasRole(before, 'move', 'verb'))
    return before[0];
  return before.findLast(({ role }) => role === 'team' || role === 'person' || role === 'position');
}

export function isByTeam({ before }: Statement): boolean {
  const last = before.findLast(({ role }) => role !== 'filler' && role !== 'description');
  return last?.role === 'team' && !last.word.spelling.possessive;
}

/** The first person among terms that lead away from a verb, if near enough to it. */
function nearestPerson(terms: Term[], barriers: string[]): Person | undefined {
  const isOtherMove = ({ role, text }: Term): boolean => role === 'move' && text !== 'injury';
  const between = takeUntil(terms, (term) => term.role === 'person' || isOtherMove(term));
  return hasExtraWords(between) || hasText(between, ...barriers)
    ? undefined
    : terms[between.length]?.person;
}

/** Returns the player of "Okonde signs". */
export function findSubject({ before, verb, after }: Statement): Person | undefined {
  const backwards = [...before].reverse();
  if (verb.text === 'injury') {
    // "Farraday gives injury update on Okonde" is not about Farraday's injury.
    const between = takeUntil(backwards, ({ role }) => role === 'person');
    if (
      hasRole(between, 'verb', ...LOOSE_ROLES) ||
      (hasText(after, 'on') && hasRole(after, 'person'))
    )
      return undefined;
  }
  // In "Farraday signs two receivers" the subject makes the move.
  const object = after.find(({ role }) => role !== 'number' && role !== 'description');
  if (object?.role === 'position' && ['sign', 'release', 'trade', 'draft'].includes(verb.text))
    return undefined;
  return nearestPerson(backwards, []);
}

/** The player of "Herons sign Okonde". Only some moves are made "for" their player. */
export function objectOf(statement: Statement, takesFor: boolean): Person | undefined {
  const { after, background } = statement;
  const actor = actorOf(statement);
  const [next] = after;
  const followsAtOnce =
    next && !followsComma(next) && (next.role === 'position' || next.person?.given);
  if (actor && actor.role !== 'team' && !followsAtOnce) return undefined;
  const person = nearestPerson(after, takesFor ? [] : ['for']);
  const isReplaced =
    background[0]?.text === 'replacement' && after.slice(-2).some((term) => term.person === person);
  return isReplaced ? undefined : person;
}

/** Returns the player of "Okonde injury: receiver out for season". */
export function findHeadingPerson({ preamble }: Statement): Person | undefined {
  const isHeading = (next: Term | undefined): boolean =>
    next?.role === 'move' || next?.text === 'extension' || next?.text === 'update';
  return preamble.find((term, index) => term.person && isHeading(preamble[index + 1]))?.person;
}

/** Whether the statement asserts an event, and is no guess, denial, quotation or follow-up. */
export function isFactual({ preamble, before, verb, after }: Statement): boolean {
  if (verb.word.quoted || verb.word.clause.question) return false;
  const toComma = takeUntil(after, followsComma);
  const isSpeaking = before.some(({ person }, at) => person && before[at + 1]?.text === 'on');
  return (
    !isSpeaking &&
    !hasExtraWords(before, 2 * MAX_LOOSE_WORDS) &&
    !hasRole(preamble, 'speculation', 'feature') &&
    !hasText(preamble, 'fantasy', 'predictions', 'preview') &&
    !hasRole(before, 'speculation', 'hedge', 'denial', 'link', 'commentary', 'feature') &&
    !hasRole(
      takeUntil(toComma, ({ role }) => role === 'person'),
      'hedge',
    ) &&
    !hasRole(toComma, 'speculation', 'commentary') &&
    !hasText(toComma, ...MODALS, 'will')
  );
}

/** Whether the verb is the subject of another: "Okonde joining the Herons ruins the party". */
function isGerund({ before, verb, after }: Statement): boolean {
  if (!verb.word.spelling.folded.endsWith('ing')) return false;
  const phrase = takeUntil(after, followsComma);
  const object = takeUntil(phrase, ({ text }) => text === 'to' || PREPOSITIONS.includes(text));
  return before.length === 0 || hasText(phrase, 'is', 'was') || hasExtraWords(object, 1);
}

/** Whether the verb is the main verb of its clause, with only its subject before it. */
export function isMainVerb(statement: Statement): boolean {
  const subject = followsComma(statement.verb) ? [] : statement.before;
  // "Okonde thrilled to join", "reaction to the Herons hiring".
  const isComplement = subject.some(
    ({ role }, index) => ['plain', 'known'].includes(role) && subject[index + 1]?.text === 'to',
  );
  return (
    !hasExtraWords(subject) &&
    !hasText(subject, ...PREPOSITIONS) &&
    !isComplement &&
    !isGerund(statement)
  );
}
