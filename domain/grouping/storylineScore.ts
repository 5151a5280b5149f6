import { HOUR } from '../time';

/** Coverage counts for half as much after this long. */
const HALF_LIFE = 12 * HOUR;

interface Covered {
  articles: readonly { sourceId: string; publishedAt: string }[];
}

/**
 * Ranks a storyline by breadth of coverage and freshness; higher is better. An outlet counts by the
 * square root of its pieces, so four outlets outweigh one that wrote four times. Every score fades
 * at the same rate, so the order changes only with the articles, never with the clock.
 */
export function storylineScore(clusters: readonly Covered[], now: Date): number {
  const weightBySource = new Map<string, number>();
  for (const { articles } of clusters) {
    for (const { sourceId, publishedAt } of articles) {
      const freshness = 0.5 ** ((now.getTime() - Date.parse(publishedAt)) / HALF_LIFE);
      weightBySource.set(sourceId, (weightBySource.get(sourceId) ?? 0) + freshness ** 2);
    }
  }
  return [...weightBySource.values()].reduce((score, weight) => score + Math.sqrt(weight), 0);
}
