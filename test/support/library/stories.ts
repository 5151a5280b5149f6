import type { SavedStory } from '@domain/library/savedStory';

const FIRST_SAVE = Date.parse('2026-09-01T12:00:00Z');

/** A saved story of a real one's size. A higher number was saved later. */
export function savedStory(number: number): SavedStory {
  const savedAt = new Date(FIRST_SAVE + number * 60_000).toISOString();
  return {
    clusterId: `saved-${number}`,
    savedAt,
    cachedTitle: `Practice report ${number}: the offensive line is whole again for the first time since August`,
    cachedUrl: `https://harbor-herald.test/football/2026/09/practice-report-${number}-offensive-line-whole-again`,
    articleId: `article-${number}`,
    sourceId: 'harbor-herald',
    sourceName: 'Harbor Herald',
    summary:
      'All five starters took part in full for a second day running, and the coaching staff expects them to line up together on Sunday. The secondary is another matter, with two cornerbacks still limited and a third working on a side field.',
    imageUrl: null,
    publishedAt: savedAt,
  };
}

export function savedStories(count: number): SavedStory[] {
  return Array.from({ length: count }, (_, number) => savedStory(number));
}
