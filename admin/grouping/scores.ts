import { isBreaking } from '@domain/grouping/breaking';
import type { GroupingContext, Headline } from '@domain/grouping/types';
import { MINUTE } from '@domain/time';
import type { LabelledHeadline, LabelledPair, PeopleByWindow } from './labelledFiles';
import { groupBy, type PairwiseScore, scoreGroups, scoreOf } from './pairwise';
import { replayPolls } from './replay';

/** Near enough in time for every rule to apply, which is the hardest case for precision. */
const PAIR_GAP = 30 * MINUTE;

type Row = LabelledHeadline & Headline;

export interface HeadlineScores {
  clusters: PairwiseScore;
  storylines: PairwiseScore;
  /** An event has a card when one of its articles leads a cluster. */
  events: { all: number; withoutCard: number };
  breaking: { all: number; caught: number; falseAlarms: number };
}

function contextOf(
  nickname: string | undefined,
  people: string[],
  sources: string[],
): GroupingContext {
  return {
    team: nickname ? { name: nickname, nickname, aliases: [] } : null,
    topics: people.map((name) => ({ name, kind: 'player', aliases: [] })),
    sources: sources.map((name) => ({ name })),
  };
}

function eventOf({ window, event }: Row): string {
  return `${window} ${event}`;
}

function findMainEvent(cluster: Row[]): string | undefined {
  return [...groupBy(cluster, eventOf)].sort((a, b) => b[1].length - a[1].length)[0]?.[0];
}

/** Groups each window alone, and scores all of them together. */
export function scoreHeadlines(
  labelled: LabelledHeadline[],
  people: PeopleByWindow,
): HeadlineScores {
  const rows = labelled.map((row, index) => ({
    ...row,
    id: String(index).padStart(9, '0'),
    sourceId: row.source,
  }));
  const replays = [...groupBy(rows, ({ window }) => window)].map(([window, own]) =>
    replayPolls(
      own,
      contextOf(own[0]?.team, people[window] ?? [], [...new Set(own.map(({ source }) => source))]),
    ),
  );
  const clusters = replays.flatMap((replay) => replay.clusters);
  const events = groupBy(rows, eventOf);
  const withCard = new Set(clusters.flatMap((cluster) => cluster.slice(0, 1).map(eventOf)));
  const breakingEvents = [...events].filter(([, own]) => isBreaking(own)).map(([event]) => event);
  const flagged = new Set(clusters.filter(isBreaking).map(findMainEvent));
  const caught = breakingEvents.filter((event) => flagged.has(event)).length;

  return {
    clusters: scoreGroups(clusters, eventOf),
    storylines: scoreGroups(
      replays.flatMap((replay) => replay.storylines),
      ({ window, storyline }) => `${window} ${storyline}`,
    ),
    events: { all: events.size, withoutCard: events.size - withCard.size },
    breaking: { all: breakingEvents.length, caught, falseAlarms: flagged.size - caught },
  };
}

function isMerged({ a, b, team }: LabelledPair): boolean {
  const headlines = [a, b].map((title, index) => ({
    id: String(index),
    sourceId: String(index),
    title,
    publishedAt: new Date(index * PAIR_GAP).toISOString(),
  }));
  return replayPolls(headlines, contextOf(team, [], [])).clusters.length === 1;
}

/** Groups each pair alone, with no roster and no earlier titles. */
export function scorePairs(pairs: LabelledPair[]): PairwiseScore {
  const merged = pairs.filter(isMerged);
  const countSame = (some: LabelledPair[]): number => some.filter(({ same }) => same).length;
  return scoreOf(countSame(merged), merged.length, countSame(pairs));
}
