import type { Topic } from './catalogue';
import type { Cluster } from './cluster';
import { searchTermsOf, termsOf } from './searchTerms';

/** One word of a search. A cluster has it in a headline, or has a topic that is named by it. */
export interface SearchWord {
  term: string;
  topicIds: string[];
}

/** Which clusters a list holds. */
export type ClusterQuery =
  | { kind: 'latest' }
  | { kind: 'topics'; topicIds: string[] }
  | { kind: 'search'; words: SearchWord[] };

// A subject's aliases are narrower than it is: "ankle" must not find every injury.
function namesOf({ kind, name, aliases }: Topic): string {
  return kind === 'player' ? [name, ...aliases].join(' ') : name;
}

export function searchWordsOf(text: string, topics: readonly Topic[]): SearchWord[] {
  const named = topics.map((topic) => ({ id: topic.id, terms: termsOf(namesOf(topic)) }));
  return termsOf(text).map((term) => ({
    term,
    topicIds: named.filter(({ terms }) => terms.includes(term)).map(({ id }) => id),
  }));
}

export function hasAnyTopic(
  cluster: Pick<Cluster, 'topicIds'>,
  topicIds: readonly string[],
): boolean {
  return cluster.topicIds.some((id) => topicIds.includes(id));
}

// An offline search goes through every saved story at each pause in typing.
const headlineTerms = new WeakMap<Cluster, string[]>();

export function matchesQuery(cluster: Cluster, query: ClusterQuery): boolean {
  if (query.kind === 'latest') return true;
  if (query.kind === 'topics') return hasAnyTopic(cluster, query.topicIds);
  const terms = headlineTerms.get(cluster) ?? searchTermsOf(cluster.articles);
  headlineTerms.set(cluster, terms);
  return query.words.every(
    ({ term, topicIds }) => terms.includes(term) || hasAnyTopic(cluster, topicIds),
  );
}
