import { newestFirst, type Cluster, type ListPosition } from './cluster';

export const PAGE_SIZE = 20;
const SMALLEST_BATCH = 10;

/** One query, newest first. A list that no single query can serve merges several. */
export interface Lane {
  /** `last` is where the next batch starts, and is absent once the query has run out. */
  fetch(
    after: ListPosition | undefined,
    count: number,
  ): Promise<{ clusters: Cluster[]; last?: ListPosition }>;
  /** Fetched, and not yet on a page. */
  waiting?: readonly Cluster[];
  after?: ListPosition;
  ended?: boolean;
}

export interface Page {
  clusters: Cluster[];
  /** The lanes from which the next page comes; none at the end of the list. */
  lanes: Lane[];
}

const isDry = (lane: Lane): boolean => !lane.waiting?.length;
const isOpen = (lane: Lane): boolean => !lane.ended || !isDry(lane);

async function refill(lane: Lane, count: number): Promise<Lane> {
  if (!isDry(lane)) return lane;
  const { clusters, last } = await lane.fetch(lane.after, count);
  return { ...lane, waiting: clusters, after: last, ended: !last };
}

/**
 * The next clusters across all lanes, newest first, with no gap or repeat. The lanes given are
 * left as they were, so a page that fails can be asked for again.
 */
export async function nextPage(from: readonly Lane[]): Promise<Page> {
  const batch = Math.max(SMALLEST_BATCH, Math.ceil(PAGE_SIZE / from.length));
  const clusters: Cluster[] = [];
  let lanes = [...from];

  while (lanes.length > 0 && clusters.length < PAGE_SIZE) {
    const [newest] = lanes.flatMap(({ waiting }) => waiting?.[0] ?? []).sort(newestFirst);
    if (!newest || lanes.some(isDry)) {
      lanes = await Promise.all(lanes.map((lane) => refill(lane, batch)));
    } else {
      clusters.push(newest);
      lanes = lanes.map((lane) => ({
        ...lane,
        waiting: lane.waiting?.filter(({ id }) => id !== newest.id),
      }));
    }
    lanes = lanes.filter(isOpen);
  }
  return { clusters, lanes };
}
