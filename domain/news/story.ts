import { isMuted, NO_MUTES, type Mutes } from '../library/mutes';
import type { Cluster, ClusterArticle } from './cluster';
import type { Arrival } from './status';

/** What one fan has chosen not to see. */
export interface StoryFilter {
  blockedSourceIds: ReadonlySet<string>;
  mutes: Mutes;
}

export const NO_FILTER: StoryFilter = { blockedSourceIds: new Set(), mutes: NO_MUTES };

/** A cluster as one fan sees it: nothing in it comes from a source that they have blocked. */
export interface Story {
  cluster: Cluster;
  lead: ClusterArticle;
  /** Earliest first, starting with the lead. */
  articles: ClusterArticle[];
  /** A source with two articles counts once. */
  sourceCount: number;
  imageUrl: string | null;
}

/** Null if every source is blocked or the story is muted. */
export function storyOf(cluster: Cluster, { blockedSourceIds, mutes }: StoryFilter): Story | null {
  const articles = cluster.articles.flatMap((article) => {
    if (!blockedSourceIds.has(article.sourceId)) return article;
    const sourceId = article.alsoIn?.find((id) => !blockedSourceIds.has(id));
    return sourceId ? { ...article, sourceId } : [];
  });
  const [lead] = articles;
  if (!lead || isMuted({ title: lead.title, topicIds: cluster.topicIds }, mutes)) return null;
  return {
    cluster,
    lead,
    articles,
    sourceCount: new Set(articles.map(({ sourceId }) => sourceId)).size,
    imageUrl: articles.find(({ imageUrl }) => imageUrl)?.imageUrl ?? null,
  };
}

/** Whether a cluster that has only been announced would be shown. */
export function isWanted(arrival: Arrival, { blockedSourceIds, mutes }: StoryFilter): boolean {
  return arrival.sourceIds.some((id) => !blockedSourceIds.has(id)) && !isMuted(arrival, mutes);
}

/** Memoizes `storyOf` by cluster identity, so that the rows of unchanged clusters skip rendering. */
export function createStoryMapper(filter: StoryFilter): (cluster: Cluster) => Story | null {
  const cache = new WeakMap<Cluster, Story | null>();
  return (cluster) => {
    if (!cache.has(cluster)) cache.set(cluster, storyOf(cluster, filter));
    return cache.get(cluster) ?? null;
  };
}

export function storiesOf(clusters: readonly Cluster[], filter: StoryFilter): Story[] {
  return clusters.flatMap((cluster) => storyOf(cluster, filter) ?? []);
}
