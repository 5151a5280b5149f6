import type { Team, Topic } from '../news/catalogue';
import { wordsOf } from '../text';
import { PhraseIndex } from './phraseIndex';

interface ArticleText {
  title: string;
  summary: string;
}

const SPACED_INITIALS = /\b([a-z]\.)\s(?=[a-z]\.)/gi;

/** Like `wordsOf`, and also treats "A. J.", "A.J." and "AJ" as the same word. */
function tokenizeText(text: string): string[] {
  return wordsOf(text.replace(SPACED_INITIALS, '$1'));
}

/** Gives the sorted ids of the topics whose name or alias is in a title or summary, as whole words. */
export function createTopicMatcher(
  topics: readonly Pick<Topic, 'id' | 'name' | 'aliases'>[],
): (article: ArticleText) => string[] {
  const index = new PhraseIndex<string>();
  for (const { id, name, aliases } of topics) {
    for (const phrase of [name, ...aliases]) index.add(tokenizeText(phrase), id);
  }
  return ({ title, summary }) => {
    const ids = [...index.allIn(tokenizeText(title)), ...index.allIn(tokenizeText(summary))];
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
