import { newestFirst, type Cluster } from '@domain/news/cluster';
import type { Lane } from '@domain/news/paging';

/** Answers as a Firestore query over these clusters would. */
export function laneOver(
  clusters: Cluster[],
  beforeFetch: (count: number) => unknown = () => {},
): Lane {
  return {
    async fetch(after, count) {
      await beforeFetch(count);
      const batch = clusters
        .filter((each) => !after || newestFirst(each, after) > 0)
        .sort(newestFirst)
        .slice(0, count);
      return { clusters: batch, last: batch[count - 1] };
    },
  };
}
