import { MINUTE } from '../time';
import type { Headline } from './types';

const BREAKING_SOURCES = 5;
const BREAKING_WINDOW = 60 * MINUTE;

/** Whether five distinct sources published on a cluster within any 60 minutes. */
export function isBreaking(
  articles: readonly Pick<Headline, 'sourceId' | 'publishedAt'>[],
): boolean {
  if (articles.length < BREAKING_SOURCES) return false;
  const inOrder = articles
    .map(({ sourceId, publishedAt }) => ({ sourceId, time: Date.parse(publishedAt) }))
    .sort((a, b) => a.time - b.time);

  const latestBySource = new Map<string, number>();
  return inOrder.some(({ sourceId, time }) => {
    latestBySource.set(sourceId, time);
    for (const [source, latest] of latestBySource) {
      if (time - latest > BREAKING_WINDOW) latestBySource.delete(source);
    }
    return latestBySource.size >= BREAKING_SOURCES;
  });
}
