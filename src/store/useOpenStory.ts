import { savedCluster } from '@domain/news/savedCluster';
import { NO_FILTER, storyOf, type Story } from '@domain/news/story';
import { useLiveCluster } from './clusterStore';
import { useSavedStory } from './savedStore';
import { useStoryFilter } from './storyFilter';

/** The story that a fan asked for by a tap, a link or a push. No mute or block keeps it from them. */
export function useOpenStory(clusterId: string, live: boolean): Story | 'loading' | 'missing' {
  const { cluster: known, missing } = useLiveCluster(clusterId, live);
  const saved = useSavedStory(clusterId);
  const { blockedSourceIds } = useStoryFilter();

  const cluster = known ?? (saved && savedCluster(saved));
  if (!cluster) return missing && saved === null ? 'missing' : 'loading';
  return (
    storyOf(cluster, { ...NO_FILTER, blockedSourceIds }) ?? storyOf(cluster, NO_FILTER) ?? 'missing'
  );
}
