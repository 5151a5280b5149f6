import { savedArticle, type SavedStory } from '../library/savedStory';
import type { Cluster } from './cluster';

const clusters = new WeakMap<SavedStory, Cluster>();

/** What a saved story remembers of its cluster, for when the cluster itself is out of reach. */
export function savedCluster(saved: SavedStory): Cluster {
  const cluster = clusters.get(saved) ?? {
    id: saved.clusterId,
    startedAt: saved.publishedAt,
    firstSeenAt: saved.publishedAt,
    breaking: false,
    topicIds: [],
    articles: [savedArticle(saved)],
    commentCount: 0,
    tagCounts: {},
  };
  clusters.set(saved, cluster);
  return cluster;
}
