import type { HeadlineCluster } from '@domain/grouping/types';
import type { Cluster, StoredCluster } from '@domain/news/cluster';
import type { StoredArticle } from './identity';

/** As much of a cluster as grouping and the status documents need. */
export interface ClusterOutline extends HeadlineCluster {
  topicIds: string[];
  /** Every source through which a fan could be shown it. */
  sourceIds: string[];
}

/** What a poll asks about the news of earlier polls. */
export interface Archive {
  articlesKnownBy(identityKeys: () => string[]): Promise<StoredArticle[]>;
  /** The recent clusters, and any older ones that an article published at one of the times could join. */
  outlinesAround(times: string[]): Promise<ClusterOutline[]>;
  clusters(ids: string[]): Promise<StoredCluster[]>;
}

export const EMPTY_ARCHIVE: Archive = {
  articlesKnownBy: async () => [],
  outlinesAround: async () => [],
  clusters: async () => [],
};

export function outlineOf({ id, startedAt, topicIds, articles }: Cluster): ClusterOutline {
  return {
    id,
    startedAt,
    topicIds,
    sourceIds: [...new Set(articles.flatMap(({ sourceId, alsoIn = [] }) => [sourceId, ...alsoIn]))],
    articles: articles.map(({ id, sourceId, title, publishedAt }) => ({
      id,
      sourceId,
      title,
      publishedAt,
    })),
  };
}
