import { describe, expect, test } from 'vitest';
import { NO_MUTES } from '@domain/library/mutes';
import { matchesQuery, searchWordsOf } from '@domain/news/clusterQuery';
import { offlineCopyOf } from '@domain/news/offlineCopy';
import { NO_FILTER, storiesOf, storyOf } from '@domain/news/story';
import { topStoriesOf } from '@domain/news/topStories';
import { countNewStories, firstSeenBefore } from '@domain/news/whatsNew';
import { storyRows, withAds, withLastVisit } from '@/components/feed/rows';
import { timeAgo } from '@/utils/formatTime';
import { cluster, manyClusters } from '../../support/feed/clusters';
import { testTeam } from '../../support/news/team';

const blocking = (...ids) => ({ ...NO_FILTER, blockedSourceIds: new Set(ids) });
const muting = (mutes) => ({ ...NO_FILTER, mutes: { ...NO_MUTES, ...mutes } });
const from = (...sourceIds) => ({ articles: sourceIds.map((sourceId) => ({ sourceId })) });

describe('a story', () => {
  const covered = cluster('x', {
    topicIds: ['injuries'],
    articles: [
      { sourceId: 'a', title: 'Odds lengthen', imageUrl: 'a.jpg' },
      { sourceId: 'b', title: 'Second word' },
      { sourceId: 'c', imageUrl: 'c.jpg' },
      { sourceId: 'b' },
    ],
  });

  test('counts a source with two articles once', () => {
    expect(storyOf(covered, NO_FILTER)).toMatchObject({ sourceCount: 3, imageUrl: 'a.jpg' });
  });

  test('takes its headline, time, picture and count from unblocked sources only', () => {
    expect(storyOf(covered, blocking('a'))).toMatchObject({
      lead: covered.articles[1],
      sourceCount: 2,
      imageUrl: 'c.jpg',
    });
  });

  test.each([
    ['every source is blocked', blocking('a', 'b', 'c')],
    ['its topic is muted', muting({ topicIds: ['injuries'] })],
    ['a word of its headline is muted', muting({ words: ['odds'] })],
  ])('is hidden when %s', (_, filter) => expect(storyOf(covered, filter)).toBeNull());
});

test('Top is led and ranked by the coverage that is left after blocks', () => {
  const storylines = [
    { id: 'trade', clusters: [cluster('grade', from('d')), cluster('deal', from('a', 'b', 'c'))] },
    { id: 'game', clusters: [cluster('recap', from('d', 'e'))] },
    { id: 'rumor', clusters: [cluster('talk', from('a'))] },
  ];
  const leads = (filter) => topStoriesOf(storylines, filter).map(({ lead }) => lead.cluster.id);
  expect(leads(NO_FILTER)).toEqual(['deal', 'recap', 'talk']);
  expect(leads(blocking('a', 'b', 'c'))).toEqual(['recap', 'grade']);
});

test('Top omits a muted story from its storyline', () => {
  const mutedCluster = cluster('muted', { ...from('a', 'b'), topicIds: ['injuries'] });
  const storylines = [{ id: 'trade', clusters: [mutedCluster, cluster('deal', from('c'))] }];
  const [topStory] = topStoriesOf(storylines, muting({ topicIds: ['injuries'] }));
  expect(topStory.timeline.map((story) => story.cluster.id)).toEqual(['deal']);
});

describe('what is new', () => {
  const arrival = (id, minutesAgo, others = {}) => ({
    ...cluster(id, { minutesAgo }),
    title: id,
    sourceIds: ['a'],
    ...others,
  });
  const loaded = [arrival('top', 10), arrival('bottom', 50)];
  const arrivals = [
    arrival('fresh', 1, { topicIds: ['injuries'] }),
    arrival('blocked', 2, { sourceIds: ['b'] }),
    arrival('late', 30),
    arrival('next page', 70),
    ...loaded,
  ];

  test('counts what a refresh would add to the loaded pages, late arrivals too', () => {
    const count = (query, ended) =>
      countNewStories(arrivals, { query, loaded, ended }, blocking('b'));
    expect(count({ kind: 'latest' }, false)).toBe(2);
    expect(count({ kind: 'latest' }, true)).toBe(3);
    expect(count({ kind: 'topics', topicIds: ['injuries'] }, true)).toBe(1);
  });

  test('does not count a muted story', () => {
    const list = { query: { kind: 'latest' }, loaded, ended: false };
    expect(countNewStories(arrivals, list, muting({ words: ['fresh'] }))).toBe(2);
  });

  test('the last visit is marked only below newer stories', () => {
    const stories = storiesOf(manyClusters(5), NO_FILTER);
    expect(firstSeenBefore(stories, stories[2].cluster.startedAt)).toBe(stories[2]);
    expect(firstSeenBefore(stories, stories[0].cluster.startedAt)).toBeUndefined();
    expect(firstSeenBefore(stories, null)).toBeUndefined();
  });
});

test('a banner follows every eighth card, and the last-visit marker is no card', () => {
  const stories = storiesOf(manyClusters(17), NO_FILTER);
  const rows = withAds(withLastVisit(storyRows(stories, 'card'), stories[3]));
  expect(rows.map(({ type }) => type[0]).join('')).toBe('ccclcccccaccccccccac');
});

test.each([
  ['SIGNING núñez', true],
  ['devontre', true],
  ['injury Nunez’s', true],
  ['IR', false],
  ['nunez traded', false],
])('searching for “%s” finds the story: %s', (text, found) => {
  const story = cluster('x', {
    topicIds: ['injuries', 'haldersby'],
    articles: [{}, { title: 'Herons sign Nuñez' }],
  });
  expect(
    matchesQuery(story, { kind: 'search', words: searchWordsOf(text, testTeam().topics) }),
  ).toBe(found);
});

test('the offline copy keeps followed stories from beyond the newest, and stays small', () => {
  const known = manyClusters(400, (index) => ({ topicIds: index === 399 ? ['okonde'] : [] }));
  const ids = offlineCopyOf(known, ['okonde']).map(({ id }) => id);
  expect(ids).toHaveLength(121);
  expect(ids).toEqual(expect.arrayContaining(['0', '119', '399']));

  const heavy = manyClusters(120, () => ({ articles: [{ summary: 'x'.repeat(30_000) }] }));
  expect(offlineCopyOf(heavy, [])).toEqual(heavy.slice(0, 19));
});

test.each([
  [-90, 'Just now'],
  [59, '59m ago'],
  [60, '1h ago'],
  [24 * 60, '1d ago'],
])('an age of %d minutes reads “%s”', (minutes, text) => {
  expect(timeAgo(0, minutes * 60_000)).toBe(text);
});
