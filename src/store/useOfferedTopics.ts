import { useMemo } from 'react';
import type { Topic } from '@domain/news/catalogue';
import { newestFirst } from '@domain/news/cluster';
import { PAGE_SIZE } from '@domain/news/paging';
import { storiesOf } from '@domain/news/story';
import { topicsInTheNews } from '@domain/news/whatsNew';
import { useCatalogueStore } from './catalogueStore';
import { useClusterStore } from './clusterStore';
import { useStoryFilter } from './storyFilter';

const SUGGESTED_TOPICS = 6;

/** Those of these topics that can still be followed. */
export function useOfferedTopics(topicIds: readonly string[]): Topic[] {
  const topics = useCatalogueStore((state) => state.topics);
  return topicIds.flatMap((id) => topics.get(id) ?? []).filter(({ retired }) => !retired);
}

/** A few topics that the latest stories cover most. It costs no read. */
export function useTopicsInTheNews(): Topic[] {
  const known = useClusterStore((state) => state.clusters);
  const filter = useStoryFilter();
  const topicIds = useMemo(() => {
    const latest = [...known.values()].sort(newestFirst).slice(0, 2 * PAGE_SIZE);
    return topicsInTheNews(storiesOf(latest, filter));
  }, [known, filter]);
  return useOfferedTopics(topicIds).slice(0, SUGGESTED_TOPICS);
}
