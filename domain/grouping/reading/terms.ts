import type { Word } from './words';

export type Role =
  | 'plain'
  | 'known'
  | 'filler'
  | 'number'
  | 'description'
  | 'person'
  | 'team'
  | 'position'
  | 'move'
  | 'verb'
  | 'result'
  | 'piece'
  | 'feature'
  | 'series'
  | 'hedge'
  | 'speculation'
  | 'denial'
  | 'link'
  | 'commentary';

export interface Person {
  /** Folded. It is empty while only the surname has been seen. */
  given: string;
  surname: string;
  /** As headlines write it. */
  name: string;
  /** Its words as they would be in the word set of a title that missed the name. */
  stems: string[];
  /** The one last written before the name. */
  position?: string;
}

export interface Meaning {
  /** The same for all the ways of saying it. */
  text: string;
  role: Role;
  /** Two titles that differ within one facet contradict each other. */
  facet?: string;
  person?: Person;
}

/** A word or a phrase of a title, with its meaning. */
export interface Term extends Meaning {
  /** The first of its words. */
  word: Word;
  length: number;
}

export function termOf({ text, role, facet, person }: Meaning, word: Word, length: number): Term {
  return { text, role, facet, person, word, length };
}

export function hasRole(terms: readonly Term[], ...roles: Role[]): boolean {
  return terms.some(({ role }) => roles.includes(role));
}

export function hasText(terms: readonly Term[], ...texts: string[]): boolean {
  return terms.some(({ text }) => texts.includes(text));
}

/** The distinct texts of the terms with a role, in order. */
export function textsOf(terms: readonly Term[], role: Role): string[] {
  const texts: string[] = [];
  for (const term of terms) {
    if (term.role === role && !texts.includes(term.text)) texts.push(term.text);
  }
  return texts;
}
