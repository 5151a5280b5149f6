import { newestFirst, type ListPosition } from './cluster';
import { hasAnyTopic, type ClusterQuery } from './clusterQuery';
import type { Arrival } from './status';
import { isWanted, type Story, type StoryFilter } from './story';

interface LoadedList {
  query: ClusterQuery;
  /** Every cluster that it has loaded, shown or not, newest first. */
  loaded: readonly ListPosition[];
  ended: boolean;
}

/** How many stories a refresh would add. Those below what is loaded will come with their page. */
export function countNewStories(
  arrivals: readonly Arrival[],
  { query, loaded, ended }: LoadedList,
  filter: StoryFilter,
): number {
  if (query.kind === 'search') return 0;
  const loadedIds = new Set(loaded.map(({ id }) => id));
  const oldest = ended ? undefined : loaded.at(-1);
  return arrivals.filter(
    (arrival) =>
      !loadedIds.has(arrival.id) &&
      (!oldest || newestFirst(arrival, oldest) < 0) &&
      (query.kind === 'latest' || hasAnyTopic(arrival, query.topicIds)) &&
      isWanted(arrival, filter),
  ).length;
}

/** The first story that the last visit already had, if newer ones stand above it. */
export function firstSeenBefore(
  stories: readonly Story[],
  lastVisitNewest: string | null,
): Story | undefined {
  if (lastVisitNewest === null) return undefined;
  const index = stories.findIndex(({ cluster }) => cluster.startedAt <= lastVisitNewest);
  return index > 0 ? stories[index] : undefined;
}

/** Topic ids by how widely the fan's sources cover them. */
export function topicsInTheNews(arrivals: readonly Arrival[], filter: StoryFilter): string[] {
  const coverage = new Map<string, number>();
  for (const { topicIds, sourceIds } of arrivals.filter((arrival) => isWanted(arrival, filter))) {
    for (const id of topicIds) coverage.set(id, (coverage.get(id) ?? 0) + sourceIds.length);
  }
  return [...coverage].sort((a, b) => b[1] - a[1]).map(([id]) => id);
}
