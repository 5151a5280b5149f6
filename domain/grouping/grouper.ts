import { termsOf } from '../news/searchTerms';
import { compareText } from '../text';
import { HOUR } from '../time';
import type { GroupingContext, Headline, HeadlineCluster, StorylineOf } from './types';

export const CLUSTER_WINDOW = 48 * HOUR;
/** How far before an article the stored clusters must reach for it to be grouped as always. */
export const GROUPING_MEMORY = 2 * CLUSTER_WINDOW;

export interface Grouper {
  /** The cluster id of each fresh article, by its id. A new cluster takes its founder's id. */
  assignClusters(
    fresh: readonly Headline[],
    stored: readonly HeadlineCluster[],
  ): Map<string, string>;
  /** Puts every cluster in exactly one storyline. */
  findStorylines<C extends HeadlineCluster>(clusters: readonly C[]): StorylineOf<C>[];
}

export function createGrouper(_context: GroupingContext): Grouper {
  return {
    assignClusters(fresh, stored) {
      const open = stored.map(({ id, startedAt, articles }) => ({
        id,
        time: Date.parse(startedAt),
        words: termsOf(articles[0]?.title ?? ''),
      }));
      const assigned = new Map<string, string>();
      const inOrder = [...fresh].sort(
        (a, b) => compareText(a.publishedAt, b.publishedAt) || compareText(a.id, b.id),
      );
      for (const { id, title, publishedAt } of inOrder) {
        const own = { id, time: Date.parse(publishedAt), words: termsOf(title) };
        const match = open.find(({ time, words }) => {
          const shared = words.filter((word) => own.words.includes(word)).length;
          const similarity = shared / (words.length + own.words.length - shared);
          return Math.abs(time - own.time) <= CLUSTER_WINDOW && similarity >= 0.6;
        });
        if (!match) open.push(own);
        assigned.set(id, (match ?? own).id);
      }
      return assigned;
    },
    findStorylines: (clusters) =>
      clusters.map((cluster) => ({
        id: cluster.id,
        kind: 'story',
        subject: '',
        clusters: [cluster],
      })),
  };
}
