import { createGrouper, GROUPING_MEMORY } from '@domain/grouping/grouper';
import type { GroupingContext, Headline } from '@domain/grouping/types';
import { compareText } from '@domain/text';
import { MINUTE } from '@domain/time';
import { groupBy } from './pairwise';

const POLL_INTERVAL = 10 * MINUTE;

interface Replay<H> {
  /** Each is earliest first. */
  clusters: H[][];
  /** Grouped by the storyline id that each headline got in its first poll. */
  storylines: H[][];
}

/** Groups `headlines` in polls of `POLL_INTERVAL`, as the scheduled function would. */
export function replayPolls<H extends Headline>(
  headlines: readonly H[],
  context: GroupingContext,
): Replay<H> {
  const inOrder = [...headlines].sort(
    (a, b) => compareText(a.publishedAt, b.publishedAt) || compareText(a.id, b.id),
  );
  const clusters = new Map<string, { id: string; startedAt: string; articles: H[] }>();
  const storylineIds = new Map<H, string>();

  const polls = groupBy(
    inOrder,
    ({ publishedAt }) => Math.ceil(Date.parse(publishedAt) / POLL_INTERVAL) * POLL_INTERVAL,
  );
  for (const [now, fresh] of polls) {
    const isRemembered = ({ startedAt }: { startedAt: string }): boolean =>
      now - Date.parse(startedAt) <= GROUPING_MEMORY;
    const grouper = createGrouper(context);
    const assigned = grouper.assignClusters(fresh, [...clusters.values()].filter(isRemembered));
    for (const headline of fresh) {
      const id = assigned.get(headline.id) ?? headline.id;
      if (!clusters.has(id))
        clusters.set(id, { id, startedAt: headline.publishedAt, articles: [] });
      clusters.get(id)?.articles.push(headline);
    }

    for (const storyline of grouper.findStorylines([...clusters.values()].filter(isRemembered))) {
      for (const headline of storyline.clusters.flatMap(({ articles }) => articles)) {
        if (!storylineIds.has(headline)) storylineIds.set(headline, storyline.id);
      }
    }
  }

  return {
    clusters: [...clusters.values()].map(({ articles }) => articles),
    storylines: [...groupBy(inOrder, (headline) => storylineIds.get(headline)).values()],
  };
}
