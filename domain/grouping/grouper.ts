import { assignClusters, CLUSTER_WINDOW } from './clusters';
import { readHeadlines, type Reading } from './reading/titles';
import { findStorylines } from './storylines';
import type { GroupingContext, Headline, HeadlineCluster, StorylineOf } from './types';

export { CLUSTER_WINDOW };

/** How far back stored clusters are needed: those still open, and the titles that they learnt from. */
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

/** Groups the articles of one poll. Storylines reuse the titles that clustering has just read. */
export function createGrouper(context: GroupingContext): Grouper {
  let lastRead = new Map<string, Reading>();
  let ourTeam: string | undefined;

  function read(headlines: readonly Headline[]): Reading[] {
    const result = readHeadlines(headlines, context);
    lastRead = new Map(result.readings.map((reading) => [reading.headline.id, reading]));
    ourTeam = result.ourTeam;
    return result.readings;
  }

  return {
    assignClusters(fresh, stored) {
      return assignClusters(
        read([...stored.flatMap(({ articles }) => articles), ...fresh]),
        stored,
      );
    },
    findStorylines(clusters) {
      const headlines = clusters.flatMap(({ articles }) => articles);
      if (headlines.some(({ id, title }) => lastRead.get(id)?.headline.title !== title))
        read(headlines);
      return findStorylines(clusters, lastRead, ourTeam);
    },
  };
}
