import { compareText } from '../text';
import { STORYLINE_WINDOW } from './storylines';
import { storylineScore } from './storylineScore';
import type { HeadlineCluster, StorylineOf } from './types';

const MAX_TOP_STORYLINES = 20;
/** One article alone is in the Feed already. */
const MIN_ARTICLES = 2;

/** The storylines worth showing, cut to their clusters of the last 48 hours, best first. */
export function topStorylines<C extends HeadlineCluster>(
  storylines: readonly StorylineOf<C>[],
  now: Date,
): StorylineOf<C>[] {
  const since = new Date(now.getTime() - STORYLINE_WINDOW).toISOString();
  return storylines
    .map((storyline) => ({
      ...storyline,
      clusters: storyline.clusters.filter(({ startedAt }) => startedAt >= since),
    }))
    .filter(({ clusters }) => clusters.flatMap(({ articles }) => articles).length >= MIN_ARTICLES)
    .map((storyline) => ({ storyline, score: storylineScore(storyline.clusters, now) }))
    .sort((a, b) => b.score - a.score || compareText(a.storyline.id, b.storyline.id))
    .slice(0, MAX_TOP_STORYLINES)
    .map(({ storyline }) => storyline);
}
