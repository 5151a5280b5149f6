import { isDeepStrictEqual } from 'node:util';
import { topStorylines } from '@domain/grouping/topStorylines';
import type { HeadlineCluster, StorylineOf } from '@domain/grouping/types';
import { newestFirst, type Cluster } from '@domain/news/cluster';
import { MAX_ARRIVALS, type Arrival, type NewsStatus, type TopStories } from '@domain/news/status';
import { outlineOf, type Archive, type ClusterOutline } from './archive';
import { byId } from './collections';

/** Two ordinary days of news fit. At about 700 bytes each, this is what a phone downloads. */
const MAX_TOP_ARTICLES = 300;
/** Only articles with the longest addresses reach this. */
const MAX_TOP_BYTES = 400_000;

/** `status/news`, given the clusters that a poll has seen. */
export function newsStatusAfter(before: NewsStatus, outlines: ClusterOutline[]): NewsStatus {
  const arrivals = outlines.toSorted(newestFirst).slice(0, MAX_ARRIVALS).map(arrivalOf);
  const latest = [...byId([...before.latest, ...arrivals]).values()];
  return { latest: latest.sort(newestFirst).slice(0, MAX_ARRIVALS) };
}

function arrivalOf({ id, startedAt, articles, sourceIds, topicIds }: ClusterOutline): Arrival {
  return { id, startedAt, title: articles[0]?.title ?? '', sourceIds, topicIds };
}

/** `status/topStories`. Of the clusters that it shows, only those not `atHand` are read. */
export async function topStoriesOf(
  storylines: StorylineOf<ClusterOutline>[],
  atHand: Cluster[],
  archive: Archive,
  now: Date,
): Promise<TopStories> {
  const best = topStorylines(storylines, now);
  const shown = withinBudget(best, MAX_TOP_ARTICLES, ({ articles }) => articles.length);

  const clusters = byId(atHand);
  const isAtHand = (outline: ClusterOutline): boolean => {
    const cluster = clusters.get(outline.id);
    return !!cluster && isDeepStrictEqual(outlineOf(cluster), outline);
  };
  const missing = shown.flatMap((storyline) => storyline.clusters).filter((c) => !isAtHand(c));
  const read = await archive.clusters(missing.map(({ id }) => id));
  read.forEach((cluster) => clusters.set(cluster.id, cluster));

  const filled = shown.map((storyline) => ({
    ...storyline,
    clusters: storyline.clusters.flatMap(({ id }) => clusters.get(id) ?? []).map(forTheApp),
  }));
  const bytesOf = (cluster: Cluster): number => Buffer.byteLength(JSON.stringify(cluster));
  return { storylines: withinBudget(filled, MAX_TOP_BYTES, bytesOf) };
}

/** Brings the document up to the clock and to staff's flags, both of which change with no news. */
export function refreshTopStories(top: TopStories, breakingIds: string[], now: Date): TopStories {
  const flag = (cluster: Cluster): Cluster =>
    breakingIds.includes(cluster.id) ? { ...cluster, breaking: true } : cluster;
  return {
    storylines: topStorylines(top.storylines, now).map((storyline) => ({
      ...storyline,
      clusters: storyline.clusters.map(flag),
    })),
  };
}

function forTheApp(cluster: Cluster): Cluster {
  const { id, startedAt, firstSeenAt, breaking, topicIds, articles } = cluster;
  const { commentCount, tagCounts } = cluster;
  return { id, startedAt, firstSeenAt, breaking, topicIds, articles, commentCount, tagCounts };
}

/** The storylines take turns to keep their most covered cluster, until the budget is spent. */
function withinBudget<C extends HeadlineCluster>(
  storylines: StorylineOf<C>[],
  budget: number,
  costOf: (cluster: C) => number,
): StorylineOf<C>[] {
  const turns = storylines
    .flatMap(({ clusters }) =>
      clusters
        .toSorted((a, b) => b.articles.length - a.articles.length)
        .map((cluster, turn) => ({ cluster, turn })),
    )
    .sort((a, b) => a.turn - b.turn);

  const kept = new Set<C>();
  let left = budget;
  for (const { cluster } of turns) {
    const cost = costOf(cluster);
    if (cost > left) continue;
    left -= cost;
    kept.add(cluster);
  }
  return storylines
    .map((storyline) => ({ ...storyline, clusters: storyline.clusters.filter((c) => kept.has(c)) }))
    .filter(({ clusters }) => clusters.length > 0);
}
