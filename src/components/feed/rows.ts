import type { Story } from '@domain/news/story';
import type { TopStory } from '@domain/news/topStories';
import { adFollows } from '@domain/purchases/ads';

export type Row = { key: string } & (
  | { type: 'card' | 'collapsed' | 'moment'; story: Story }
  | { type: 'storyline'; topStory: TopStory }
  | { type: 'lastVisit' }
  | { type: 'ad'; spaced: boolean }
);

export function storyRows(stories: readonly Story[], type: 'card' | 'collapsed' | 'moment'): Row[] {
  return stories.map((story) => ({ key: story.cluster.id, type, story }));
}

export function withAds(rows: readonly Row[]): Row[] {
  let cards = 0;
  return rows.flatMap((row): Row[] =>
    row.type !== 'lastVisit' && adFollows(cards++)
      ? [row, { key: `ad ${cards}`, type: 'ad', spaced: row.type === 'collapsed' }]
      : [row],
  );
}

export function withLastVisit(rows: Row[], firstSeenBefore: Story | undefined): Row[] {
  return rows.flatMap((row): Row[] =>
    row.key === firstSeenBefore?.cluster.id
      ? [{ key: 'last visit', type: 'lastVisit' }, row]
      : [row],
  );
}
