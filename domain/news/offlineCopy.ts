import { newestFirst, type Cluster } from './cluster';
import { hasAnyTopic } from './clusterQuery';
import { PAGE_SIZE } from './paging';

const LATEST_KEPT = 6 * PAGE_SIZE;
const FOLLOWED_KEPT = 3 * PAGE_SIZE;
/** Under Android's 2 MB for one value, even at three bytes a character. */
const MAX_CHARACTERS = 600_000;

/** The clusters worth keeping on the device: the start of the Feed and the start of My Feed. */
export function offlineCopyOf(known: Iterable<Cluster>, followedIds: readonly string[]): Cluster[] {
  const latest = [...known].sort(newestFirst);
  const followed = latest.filter((cluster) => hasAnyTopic(cluster, followedIds));
  const byPriority = new Set([
    ...latest.slice(0, PAGE_SIZE),
    ...followed.slice(0, FOLLOWED_KEPT),
    ...latest.slice(0, LATEST_KEPT),
  ]);
  let room = MAX_CHARACTERS;
  return [...byPriority].filter((cluster) => (room -= JSON.stringify(cluster).length) >= 0);
}
