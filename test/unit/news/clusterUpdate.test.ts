import { expect, test } from 'vitest';
import { createTopicMatcher } from '@domain/grouping/topics';
import type { Article, StoredCluster } from '@domain/news/cluster';
import { updateCluster, type Sighting } from '@domain/news/clusterUpdate';
import { MINUTE } from '@domain/time';
import { EMPTY_ARCHIVE, outlineOf } from '../../../functions/src/news/archive';
import { topStoriesOf } from '../../../functions/src/news/statusDocuments';
import { testTeam } from '../../support/news/team';

const now = new Date('2026-10-13T12:00:00Z');
const ago = (minutes: number) => new Date(now.getTime() - minutes * MINUTE).toISOString();
const topicsOf = createTopicMatcher(testTeam().topics);
const FIVE = ['a', 'b', 'c', 'd', 'e'];

const article = (sourceId: string, minutesAgo: number, more: Partial<Article> = {}): Article => ({
  id: sourceId,
  sourceId,
  url: `https://${sourceId}.example/`,
  title: 'Okonde signs',
  summary: '',
  imageUrl: null,
  publishedAt: ago(minutesAgo),
  clusterId: 'a',
  topicIds: ['okonde'],
  ...more,
});

function add(articles: Article[], sighting: Partial<Sighting> = {}, stored?: StoredCluster) {
  const seen = { lastReadAt: ago(10), dated: true, ...sighting };
  const sightings = new Map(articles.map(({ id }) => [id, seen]));
  return updateCluster(stored, articles as [Article], { sightings, topicsOf, now });
}

const largest = {
  url: 'u'.repeat(2048),
  imageUrl: 'i'.repeat(2048),
  title: '語'.repeat(300),
  summary: '語'.repeat(280),
};
const bytesOf = (value: unknown) => Buffer.byteLength(JSON.stringify(value));

test('news alerts its topics until it is three hours old', () => {
  expect(add([article('a', 180)]).alert).toEqual({ breaking: false, topicIds: ['okonde'] });
  expect(add([article('a', 181)]).alert).toBeNull();
  expect(add([article('a', 5, { topicIds: [] })]).alert).toBeNull();
});

test('after an outage an old burst is marked breaking, but a late follower pushes nothing', () => {
  const burst = FIVE.map((id) => article(id, 600));
  expect(add([...burst, article('f', 5)], { lastReadAt: ago(700) })).toMatchObject({
    cluster: { breaking: true },
    alert: null,
  });
});

test('undated items are a burst only if their feeds were read a moment ago', () => {
  const undated = (lastReadAt: string | null) =>
    add(
      FIVE.map((id) => article(id, 0)),
      { dated: false, lastReadAt },
    );
  expect(undated(ago(10))).toMatchObject({
    cluster: { breaking: true },
    alert: { breaking: true },
  });
  expect(undated(ago(700))).toMatchObject({ cluster: { breaking: false }, alert: null });
  expect(undated(null)).toMatchObject({ cluster: { breaking: false }, alert: null });
});

test('a corrected headline takes its topic and its search terms with it', () => {
  const { cluster } = add([article('a', 20)]);
  const corrected = article('a', 20, { title: 'Voskuil signs', topicIds: [] });
  expect(
    updateCluster(cluster, [corrected], { sightings: new Map(), topicsOf, now }),
  ).toMatchObject({
    cluster: { topicIds: [], searchTerms: ['voskuil', 'sign'] },
    alert: null,
  });
});

test('a flood from one source never crowds out another', () => {
  const flood = Array.from({ length: 200 }, (_, n) => article('a', 300 - n, { id: `a${n}` }));
  const { cluster } = add([article('b', 1)], {}, add(flood).cluster);
  expect([cluster.articles.length, cluster.articleIds.length]).toEqual([30, 201]);
  expect([cluster.leadArticleId, cluster.articles.at(-1)!.id]).toEqual(['a0', 'b']);
});

test('a cluster stays well under 1 MiB however many articles join', () => {
  const crowd = Array.from({ length: 3000 }, (_, n) => article(`s${n}`, 5, largest));
  expect(bytesOf(add(crowd).cluster)).toBeLessThan(700_000);
});

test('Top stories stay bounded, and every storyline keeps its most covered story', async () => {
  const storylines = Array.from({ length: 20 }, (_, s) => ({
    id: `line${s}`,
    kind: 'person' as const,
    subject: 'Okonde',
    clusters: Array.from({ length: 50 }, (_, c) => {
      const sources = c === 49 ? ['a', 'b'] : ['a'];
      return add(sources.map((id) => article(id, c, { ...largest, clusterId: `${s}-${c}` })))
        .cluster;
    }),
  }));
  const outlined = storylines.map((each) => ({ ...each, clusters: each.clusters.map(outlineOf) }));
  const atHand = storylines.flatMap(({ clusters }) => clusters);
  const top = await topStoriesOf(outlined, atHand, EMPTY_ARCHIVE, now);

  expect(bytesOf(top)).toBeLessThan(410_000);
  const ids = top.storylines.flatMap(({ clusters }) => clusters.map(({ id }) => id));
  expect(ids.filter((id) => id.endsWith('-49'))).toHaveLength(20);
});
