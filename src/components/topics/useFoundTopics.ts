import { useMemo } from 'react';
import { topicFinder } from '@domain/library/topicFinder';
import type { Topic } from '@domain/news/catalogue';
import { useCatalogueStore } from '@/store/catalogueStore';

/** The team's topics that match a search. An empty search matches them all. */
export function useFoundTopics(query: string): Topic[] {
  const topics = useCatalogueStore((state) => state.topics);
  const find = useMemo(() => topicFinder(topics.values()), [topics]);
  return useMemo(() => find(query), [find, query]);
}
