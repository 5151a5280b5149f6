import { createGrouper, type Grouper } from '@domain/grouping/grouper';
import { createTopicMatcher } from '@domain/grouping/topics';
import type { Source, Team, Topic } from '@domain/news/catalogue';
import type { StoredCluster } from '@domain/news/cluster';
import { updateCluster, type ClusterUpdate } from '@domain/news/clusterUpdate';
import { compareText } from '@domain/text';
import { outlineOf, type Archive, type ClusterOutline } from './archive';
import { byId } from './collections';
import { identifyArticles, identityKeysOf, type Delivery, type StoredArticle } from './identity';

/** A catalogue fits. A preview may have no team. */
interface Newsroom {
  team?: Team;
  topics: Topic[];
  sources: Pick<Source, 'id' | 'name' | 'domain'>[];
}

export interface ClusterChange extends ClusterUpdate {
  /** Undefined for a cluster that is new. */
  before: StoredCluster | undefined;
  /** Its new and edited articles. */
  articles: StoredArticle[];
}

export interface Ingested {
  changes: ClusterChange[];
  /** The changed clusters and those around them. */
  outlines: ClusterOutline[];
  /** It has read these titles already, so it finds their storylines quickly. */
  grouper: Grouper;
  newArticleCount: number;
  /** By source: when the newest of its delivered articles was first seen. */
  lastNewItemAt: Map<string, string>;
}

/** Works out what delivered items mean for the stored news. It writes nothing. */
export async function ingest(
  deliveries: readonly Delivery[],
  archive: Archive,
  newsroom: Newsroom,
  now: Date,
): Promise<Ingested> {
  const topicsOf = createTopicMatcher(newsroom.topics);
  const grouper = createGrouper(newsroom);

  const known = await archive.articlesKnownBy(() =>
    deliveries.flatMap(({ source, items }) =>
      items.flatMap((item) => identityKeysOf(source.id, item)),
    ),
  );
  known.sort((a, b) => compareText(a.firstSeenAt, b.firstSeenAt));
  const { sources } = newsroom;
  const { articles, sightings } = identifyArticles(deliveries, known, { sources, topicsOf, now });

  const fresh = articles.filter(({ clusterId }) => !clusterId);
  const around = await archive.outlinesAround(fresh.map(({ publishedAt }) => publishedAt));
  const assigned = grouper.assignClusters(fresh, around);

  const members = new Map<string, [StoredArticle, ...StoredArticle[]]>();
  for (const identified of articles) {
    const clusterId = identified.clusterId ?? assigned.get(identified.id) ?? identified.id;
    const article = { ...identified, clusterId };
    const others = members.get(clusterId);
    if (others) others.push(article);
    else members.set(clusterId, [article]);
  }

  const stored = byId(await archive.clusters([...members.keys()]));
  const changes = [...members].map(([id, changed]): ClusterChange => {
    const before = stored.get(id);
    const update = updateCluster(before, changed, { sightings, topicsOf, now });
    return { ...update, before, articles: changed };
  });
  const outlines = byId([...around, ...changes.map(({ cluster }) => outlineOf(cluster))]);
  return {
    changes,
    outlines: [...outlines.values()],
    grouper,
    newArticleCount: fresh.length,
    lastNewItemAt: new Map([...known, ...fresh].map((each) => [each.sourceId, each.firstSeenAt])),
  };
}
