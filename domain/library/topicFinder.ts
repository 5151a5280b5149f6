import type { Topic } from '../news/catalogue';
import { compareText, wordsOf } from '../text';

const lettersOf = (text: string): string => wordsOf(text).join('');

/**
 * Makes a search of topics by name or alias, in alphabetical order. Case, accents, punctuation,
 * spaces and the order of words don't matter: "chase jamarr" finds Ja’Marr Chase.
 */
export function topicFinder(topics: Iterable<Topic>): (query: string) => Topic[] {
  const indexed = [...topics]
    .map((topic) => ({
      topic,
      order: wordsOf(topic.name).join(' '),
      names: [topic.name, ...topic.aliases].map(lettersOf),
    }))
    .sort((a, b) => compareText(a.order, b.order));

  return (query) => {
    const words = wordsOf(query);
    return indexed
      .filter(({ names }) => names.some((name) => words.every((word) => name.includes(word))))
      .map(({ topic }) => topic);
  };
}
