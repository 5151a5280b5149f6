import { createGrouper } from '@domain/grouping/grouper';
import type { GroupingContext, Headline } from '@domain/grouping/types';
import { MINUTE } from '@domain/time';

const START = Date.parse('2030-10-06T12:00:00Z');

export const HERONS = { team: { name: 'Port Alder Herons', nickname: 'Herons', aliases: [] } };

/** A title ten minutes after the one before, or one with its own milliseconds from the start. */
export type Entry = string | [title: string, after: number];

export function headlinesOf(entries: Entry[]): Headline[] {
  return entries.map((entry, index) => {
    const [title, after] = typeof entry === 'string' ? [entry, index * 10 * MINUTE] : entry;
    return {
      id: String(index),
      sourceId: `source-${index}`,
      title,
      publishedAt: new Date(START + after).toISOString(),
    };
  });
}

/** Runs each poll on what the polls before it stored. */
export function clustersOf<H extends Headline>(polls: H[][], context: GroupingContext = HERONS) {
  const clusters = new Map<string, { id: string; startedAt: string; articles: H[] }>();
  for (const fresh of polls) {
    const assigned = createGrouper(context).assignClusters(fresh, [...clusters.values()]);
    for (const { id, publishedAt } of fresh) {
      if (assigned.get(id) === id) clusters.set(id, { id, startedAt: publishedAt, articles: [] });
    }
    for (const headline of fresh) clusters.get(assigned.get(headline.id)!)!.articles.push(headline);
  }
  return [...clusters.values()];
}

/** The entries' places in the list, by cluster. */
export function clustered(entries: Entry[], context: GroupingContext = HERONS) {
  return clustersOf([headlinesOf(entries)], context).map(({ articles }) =>
    articles.map(({ id }) => Number(id)),
  );
}
