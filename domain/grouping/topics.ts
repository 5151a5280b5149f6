import type { Team, Topic } from '../news/catalogue';
import { wordsOf } from '../text';
import { PhraseIndex } from './phraseIndex';

interface ArticleText {
  title: string;
  summary: string;
}

const SPACED_INITIALS = /\b([a-z]\.)\s(?=[a-z]\.)/gi;

/** Splits texts into folded words. Folding is slow, so each distinct spelling is folded once. */
function createFolder(): (text: string) => string[] {
  const folded = new Map<string, string[]>();
  return (text) => {
    const words: string[] = [];
    // "A. J.", "A.J." and "AJ" are one word.
    for (const spelling of text.replace(SPACED_INITIALS, '$1').split(' ')) {
      let own = folded.get(spelling);
      if (!own) folded.set(spelling, (own = wordsOf(spelling)));
      for (const word of own) words.push(word);
    }
    return words;
  };
}

/** Gives the sorted ids of the topics whose name or alias is in a title or summary, as whole words. */
export function createTopicMatcher(
  topics: readonly Pick<Topic, 'id' | 'name' | 'aliases'>[],
): (article: ArticleText) => string[] {
  const matchableWords = createFolder();
  const index = new PhraseIndex<string>();
  for (const { id, name, aliases } of topics) {
    for (const phrase of [name, ...aliases]) index.add(matchableWords(phrase), id);
  }
  return ({ title, summary }) => {
    const ids = [...index.allIn(matchableWords(title)), ...index.allIn(matchableWords(summary))];
    return [...new Set(ids)].sort();
  };
}

/** Tells whether an item of a league-wide feed names the team. */
export function createTeamMatcher(
  team: Pick<Team, 'name' | 'nickname' | 'aliases'>,
): (article: ArticleText) => boolean {
  // The abbreviation is left out, since many are plain words: WAS, NO, TEN, CAR.
  const topicsOf = createTopicMatcher([
    { id: 'team', name: team.name, aliases: [team.nickname, ...team.aliases] },
  ]);
  return (article) => topicsOf(article).length > 0;
}
