import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { StoredCluster } from '@domain/news/cluster';
import { EMPTY_ARCHIVE, outlineOf, type Archive } from '../../../functions/src/news/archive';
import { parseFeed } from '../../../functions/src/news/feeds/parseFeed';
import type { StoredArticle } from '../../../functions/src/news/identity';
import { ingest } from '../../../functions/src/news/ingest';
import { rss, type TestItem } from '../../support/news/feeds';
import { testTeam } from '../../support/news/team';

const team = testTeam(['a', 'b', 'c', 'd', 'e', 'f']);
const now = new Date('2026-10-13T12:00:00Z');
const TITLES = ['Herons sign Tavish Okonde', 'Friday injury report is long', 'Stadium vote passes'];

const story = (n: number) => ({
  title: TITLES[n % TITLES.length],
  link: `https://wire.example/${n}`,
  date: new Date(now.getTime() - n * 60_000),
});
const feed = fc.record({
  source: fc.constantFrom(...team.sources),
  stories: fc.array(fc.nat(30).map(story)),
});
/** `survivors` is how many of the poll's clusters are stored before it dies. */
const poll = fc.record({ feeds: fc.array(feed, { maxLength: 6 }), survivors: fc.nat(4) });

test('however polls repeat or die, each link is one article in one cluster, alerted once', async () => {
  const property = fc.asyncProperty(fc.array(poll, { maxLength: 5 }), async (polls) => {
    const articles = new Map<string, StoredArticle>();
    const clusters = new Map<string, StoredCluster>();
    const alerts: string[] = [];
    const archive: Archive = {
      articlesKnownBy: async () => [...articles.values()],
      outlinesAround: async () => [...clusters.values()].map(outlineOf),
      clusters: async () => [...clusters.values()],
    };
    const everything = polls.flatMap(({ feeds }) => feeds);

    for (const { feeds, survivors } of [...polls, { feeds: everything, survivors: Infinity }]) {
      const deliveries = feeds.map(({ source, stories }) => {
        const { items } = parseFeed({ bytes: Buffer.from(rss(stories)), url: source.feedUrl });
        return { source, items, listed: items, lastReadAt: now.toISOString() };
      });
      const { changes } = await ingest(deliveries, archive, team, now);
      for (const change of changes.slice(0, survivors)) {
        clusters.set(change.cluster.id, change.cluster);
        change.articles.forEach((article) => articles.set(article.id, article));
        if (change.alert) alerts.push(`${change.cluster.id} ${change.alert.breaking}`);
      }
    }

    const links = new Set(everything.flatMap(({ stories }) => stories.map(({ link }) => link)));
    const stored = [...articles.values()];
    const listed = [...clusters.values()].flatMap((c) => c.articleIds.map((id) => `${c.id} ${id}`));
    expect(stored.map(({ url }) => url).sort()).toEqual([...links].sort());
    expect(listed.sort()).toEqual(stored.map(({ clusterId, id }) => `${clusterId} ${id}`).sort());
    expect(alerts).toEqual([...new Set(alerts)]);
  });
  await fc.assert(property, { seed: 5, numRuns: 25 });
}, 30_000);

async function ingestFeed(feedItems: TestItem[]) {
  const [source] = team.sources;
  const { items } = parseFeed({ bytes: Buffer.from(rss(feedItems)), url: source.feedUrl });
  const delivery = { source, items, listed: items, lastReadAt: now.toISOString() };
  const { changes } = await ingest([delivery], EMPTY_ARCHIVE, team, now);
  return changes.map(({ cluster }) => cluster);
}

test('a story that one source republishes under five URLs is one cluster, not breaking', async () => {
  const versions = [1, 2, 3, 4, 5].map((index) => ({ ...story(index), title: TITLES[0] }));
  expect(await ingestFeed(versions)).toMatchObject([{ breaking: false }]);
});

test('a twice-escaped apostrophe is decoded before topics are matched', async () => {
  const item = { ...story(1), title: 'De&#39;Vontre Haldersby returns' };
  expect(await ingestFeed([item])).toMatchObject([{ topicIds: ['haldersby'] }]);
});
