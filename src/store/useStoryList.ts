import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { newestFirst } from '@domain/news/cluster';
import { matchesQuery, type ClusterQuery } from '@domain/news/clusterQuery';
import { createStoryMapper, storyOf, type Story } from '@domain/news/story';
import { countNewStories } from '@domain/news/whatsNew';
import { lanesFor } from '@/services/clusterLanes';
import {
  createClusterList,
  ENOUGH_STORIES,
  type ClusterList,
  type ClusterSource,
} from './clusterList';
import { rememberClusters, useClusterStore } from './clusterStore';
import { useNewsStore } from './newsStore';
import { currentStoryFilter, useStoryFilter } from './storyFilter';

const MAX_PAGES_A_STEP = { latest: 10, topics: 10, search: 4 };

export interface StoryList extends ClusterList {
  stories: Story[];
  /** How many stories a refresh would add. */
  newCount: number;
}

function sourceOf(query: ClusterQuery): ClusterSource {
  return {
    lanes: () => lanesFor(query),
    isShown: (cluster) =>
      matchesQuery(cluster, query) && storyOf(cluster, currentStoryFilter()) !== null,
    onLoaded: rememberClusters,
    maxPages: MAX_PAGES_A_STEP[query.kind],
  };
}

/** The stories of a query, which must keep its identity between renders. */
export function useStoryList(query: ClusterQuery): StoryList {
  const list = useStore(useMemo(() => createClusterList(sourceOf(query)), [query]));
  const { loaded, status, loadMore } = list;
  const known = useClusterStore((state) => state.clusters);
  const arrivals = useNewsStore((state) => state.arrivals);
  const filter = useStoryFilter();
  const getStory = useMemo(() => createStoryMapper(filter), [filter]);

  const stories = useMemo(() => {
    // Until the server has something to show, the device's copy stands.
    const clusters = loaded?.length
      ? loaded.flatMap(({ id }) => known.get(id) ?? [])
      : [...known.values()].sort(newestFirst);
    return clusters
      .filter((cluster) => matchesQuery(cluster, query))
      .flatMap((cluster) => getStory(cluster) ?? []);
  }, [loaded, known, query, getStory]);

  const newCount = useMemo(
    () =>
      loaded && status !== 'refreshing'
        ? countNewStories(arrivals, { query, loaded, ended: status === 'ended' }, filter)
        : 0,
    [arrivals, query, loaded, status, filter],
  );

  // A block or a mute can leave too little to scroll.
  const runningLow = loaded !== null && status === 'idle' && stories.length < ENOUGH_STORIES;
  useEffect(() => {
    if (runningLow) void loadMore();
  }, [runningLow, loadMore]);

  return { ...list, stories, newCount };
}
