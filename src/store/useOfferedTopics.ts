import { useMemo } from 'react';
import type { Topic } from '@domain/news/catalogue';
import { topicsInTheNews } from '@domain/news/whatsNew';
import { useCatalogueStore } from './catalogueStore';
import { useNewsStore } from './newsStore';
import { useStoryFilter } from './storyFilter';

const SUGGESTED_TOPICS = 6;

/** Those of these topics that can still be followed. */
export function useOfferedTopics(topicIds: readonly string[]): Topic[] {
  const topics = useCatalogueStore((state) => state.topics);
  return topicIds.flatMap((id) => topics.get(id) ?? []).filter(({ retired }) => !retired);
}

/** A few topics that the latest stories cover most. It costs no read. */
export function useTopicsInTheNews(): Topic[] {
  const arrivals = useNewsStore((state) => state.arrivals);
  const filter = useStoryFilter();
  const topicIds = useMemo(() => topicsInTheNews(arrivals, filter), [arrivals, filter]);
  return useOfferedTopics(topicIds).slice(0, SUGGESTED_TOPICS);
}
