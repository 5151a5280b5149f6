import { wordsOf } from '@domain/text';
import { HOUR, MINUTE } from '@domain/time';
import type { OutletId } from './outlets';
import { SECTIONS } from './stories';
import type { DemoSection, DemoStory } from './stories/types';

/** The stories run from 60 hours before the start to 36 after it, and then begin again. */
const BACKLOG = 60 * HOUR;
const ROUND = 96 * HOUR;

const BREAKING_GAP = 1 * MINUTE;
const USUAL_GAP = 23 * MINUTE;

export interface DemoArticle {
  outletId: OutletId;
  /** Its address below `/news`. */
  path: string;
  title: string;
  publishedAt: Date;
  story: DemoStory;
  section: DemoSection;
}

/** Every article of one round of the stories, published yet or not. */
export function articlesOfRound(startedAt: Date, round: number): DemoArticle[] {
  const start = startedAt.getTime() + round * ROUND;
  return SECTIONS.flatMap((section) =>
    section.stories.flatMap((story) =>
      Object.entries(story.titles).map(([outletId, title], turn) => ({
        outletId: outletId as OutletId,
        path: `/${outletId}/${round}/${wordsOf(title).join('-')}`,
        title,
        publishedAt: new Date(
          start + story.hour * HOUR + turn * (story.breaking ? BREAKING_GAP : USUAL_GAP),
        ),
        story,
        section,
      })),
    ),
  );
}

/** What the outlets' feeds hold at a moment, newest first. */
export function currentArticles(startedAt: Date, now: Date): DemoArticle[] {
  const round = Math.floor((now.getTime() - startedAt.getTime() + BACKLOG) / ROUND);
  return [...articlesOfRound(startedAt, round - 1), ...articlesOfRound(startedAt, round)]
    .filter(
      ({ publishedAt }) => publishedAt <= now && now.getTime() - publishedAt.getTime() <= BACKLOG,
    )
    .sort((a, b) => b.publishedAt.getTime() - a.publishedAt.getTime());
}
