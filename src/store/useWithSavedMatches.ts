import { useMemo } from 'react';
import { newestFirst } from '@domain/news/cluster';
import { matchesQuery, type ClusterQuery } from '@domain/news/clusterQuery';
import { savedCluster } from '@domain/news/savedCluster';
import { storiesOf, type Story } from '@domain/news/story';
import { useClusterStore } from './clusterStore';
import { useSavedStories } from './savedStore';
import { useStoryFilter } from './storyFilter';

/** If `wanted`, adds the matching saved stories of which the device has no other copy. */
export function useWithSavedMatches(found: Story[], query: ClusterQuery, wanted: boolean): Story[] {
  const saved = useSavedStories();
  const known = useClusterStore((state) => state.clusters);
  const filter = useStoryFilter();
  return useMemo(() => {
    if (!wanted || !saved) return found;
    const matches = saved
      .map(savedCluster)
      .filter((cluster) => !known.has(cluster.id) && matchesQuery(cluster, query));
    return [...found, ...storiesOf(matches, filter)].sort((a, b) =>
      newestFirst(a.cluster, b.cluster),
    );
  }, [found, saved, known, query, filter, wanted]);
}
