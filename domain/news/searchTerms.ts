import { stemmer } from 'stemmer';
import { wordsOf } from '../text';

/** Each term is an index entry, so a cluster's are bounded. */
const MAX_SEARCH_TERMS = 200;

const FILLER = new Set(
  'a an and are as at be by for from in is it of on or the to vs was with'.split(' '),
);

/** The distinct stems by which a text is found, or finds. */
export function termsOf(text: string): string[] {
  const words = wordsOf(text).filter((word) => !FILLER.has(word));
  return [...new Set(words.map((word) => stemmer(word)))];
}

/** What a cluster stores in `searchTerms`. */
export function searchTermsOf(articles: readonly { title: string }[]): string[] {
  return termsOf(articles.map(({ title }) => title).join(' ')).slice(0, MAX_SEARCH_TERMS);
}
