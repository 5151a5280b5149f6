import { stemmer } from 'stemmer';
import { wordsOf } from '../../text';
import type { PhraseIndex } from '../phraseIndex';
import type { GroupingContext } from '../types';
import { COMMON_WORDS } from '../vocabulary/commonWords';
import { wordSet } from '../vocabulary/phrases';
import { type Meaning, type Person, type Term, termOf } from './terms';

const commonWords = wordSet(COMMON_WORDS);
const NAME_SUFFIXES = wordSet('jr, sr, ii, iii, iv');
const MAX_NAME_PARTS = 3;

/** Tells namesakes apart, yet lets "Tav" be "Tavish" and "Corwyn" be "Corwin". */
export function personKey({ given, surname }: Person): string {
  return `${given.slice(0, 2)} ${surname}`;
}

export function couldBeSamePerson(a: Person, b: Person): boolean {
  return a.surname === b.surname && (!a.given || !b.given || personKey(a) === personKey(b));
}

function personOf(given: string, surnameWords: string[], name: string): Person {
  const stems = [given, ...surnameWords].filter(Boolean).map((word) => stemmer(word));
  return { given, surname: surnameWords.join(' '), name, stems, position: undefined };
}

function personMeaning(person: Person): Meaning {
  return { text: person.surname, role: 'person', person };
}

export function isUnknownWord({ role, word }: Term): boolean {
  return role === 'plain' && word.spelling.capital && !commonWords.has(word.spelling.folded);
}

/** Some names are also cities or verbs: Dallas, Downs, Will. */
function couldBeInName(term: Term): boolean {
  if (isUnknownWord(term)) return true;
  const { spelling, clause, gap } = term.word;
  if (!spelling.capital || term.length > 1) return false;
  if (term.role === 'team')
    return !spelling.possessive && spelling.folded !== term.text.toLowerCase();
  if (term.text === 'will') return gap !== 'stop';
  return (term.role === 'result' || term.role === 'hedge') && clause.sentenceCase && gap !== 'stop';
}

/** The capitalised words from `start` on. Words joined by a hyphen are one part. */
function namePartsAt(terms: readonly Term[], start: number): Term[][] {
  const parts: Term[][] = [];
  for (let at = start, term = terms[at]; term && couldBeInName(term); term = terms[++at]) {
    const { gap, spelling } = term.word;
    if (at === start || (gap === 'space' && term.text !== 'will')) parts.push([term]);
    else if (gap === 'hyphen') parts.at(-1)?.push(term);
    else break;
    if (spelling.possessive) break;
  }
  return parts;
}

function foldedWords(terms: readonly Term[] = []): string[] {
  return terms.map(({ word }) => word.spelling.folded);
}

function written(parts: Term[][]): string {
  return parts.map((part) => part.map(({ word }) => word.spelling.written).join('-')).join(' ');
}

/** "State" in "Alder State". */
function continuesName(next: Term | undefined): boolean {
  return next?.role === 'plain' && next.word.gap === 'space' && next.word.spelling.capital;
}

function suggestsPerson(neighbour: Term | undefined): boolean {
  return neighbour?.role === 'position' || neighbour?.role === 'move' || neighbour?.role === 'verb';
}

/** Knows the roster, and learns other names from titles: a new signing is on no roster yet. */
export class People {
  private readonly latestBySurname = new Map<string, Person>();
  private readonly latestByGivenName = new Map<string, Person>();

  constructor(
    private readonly names: PhraseIndex<Meaning>,
    topics: GroupingContext['topics'] = [],
  ) {
    for (const { name, aliases } of topics.filter(({ kind }) => kind === 'player')) {
      const forms = [name, ...aliases].map((form) =>
        wordsOf(form).filter((word) => !NAME_SUFFIXES.has(word)),
      );
      const [given = '', ...rest] = forms[0] ?? [];
      if (rest.length === 0) continue;
      const person = personOf(given, rest, name);
      this.latestBySurname.set(person.surname, person);
      for (const form of forms) if (form.length > 1) names.add(form, personMeaning(person));
    }
  }

  /** Gives the terms with each name as one term. A bare surname means its latest bearer. */
  markIn(terms: readonly Term[]): Term[] {
    const marked: Term[] = [];
    for (let at = 0, first = terms[0]; first; first = terms[at]) {
      const name = couldBeInName(first) ? this.findNameAt(terms, at, first) : undefined;
      const term = name ?? first;
      if (term.person) this.remember(term.person, marked.at(-1));
      marked.push(term);
      at += name?.length ?? 1;
    }
    return marked;
  }

  private remember(person: Person, previous: Term | undefined): void {
    if (previous?.role === 'position') person.position = previous.text;
    if (!person.given) return;
    this.latestBySurname.set(person.surname, person);
    this.latestByGivenName.set(person.given, person);
  }

  private findNameAt(terms: readonly Term[], at: number, { word }: Term): Term | undefined {
    const parts = namePartsAt(terms, at);
    const all = terms.slice(at, at + parts.reduce((sum, { length }) => sum + length, 0));
    const next = terms[at + all.length];
    // What comes straight before a position is a college or a team: "Alder Tech WR".
    const isPlace =
      next?.role === 'position' && next.word.gap === 'space' && terms[at - 1]?.text !== 'name';
    if (isPlace || !all.some(isUnknownWord)) return undefined;

    const before = terms[at - (terms[at - 1]?.role === 'filler' ? 2 : 1)];
    const suggested = suggestsPerson(before) || suggestsPerson(next);
    const { sentenceCase } = word.clause;
    // Elsewhere a capital says nothing: it opens the sentence, or every word has one.
    const capitalCounts = sentenceCase && word.gap !== 'stop' && all.every(isUnknownWord);

    let person: Person | undefined;
    if (parts.length === 1)
      person = this.findBySurname(parts, capitalCounts && suggested && !continuesName(next));
    else if (parts.length <= (capitalCounts ? MAX_NAME_PARTS : 2) && (sentenceCase || suggested))
      person = this.registerPerson(parts);
    return person && termOf(personMeaning(person), word, all.length);
  }

  private findBySurname(parts: Term[][], isSurelyName: boolean): Person | undefined {
    const surname = foldedWords(parts[0]).join(' ');
    const bearer = this.latestBySurname.get(surname);
    const isAcronym = written(parts) === written(parts).toUpperCase();
    if (bearer || !isSurelyName || isAcronym) return bearer;
    return (
      this.latestByGivenName.get(surname) ?? personOf('', foldedWords(parts[0]), written(parts))
    );
  }

  private registerPerson(parts: Term[][]): Person {
    const [given = '', ...rest] = foldedWords(parts.flat());
    const namesake = this.latestBySurname.get(rest.join(' '));
    // A short form can be the end of the given name: "Vish" for "Tavish".
    const isSame = namesake && (namesake.given.endsWith(given) || given.endsWith(namesake.given));
    const person = isSame ? namesake : personOf(given, rest, written(parts));
    this.names.add([given, ...rest], personMeaning(person));
    return person;
  }
}
