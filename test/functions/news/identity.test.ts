import { expect, test } from 'vitest';
import { loadTeam } from '../../../admin/team/loadTeam';
import type { TestItem } from '../../support/news/feeds';
import { at, newsroom } from '../../support/news/newsroom';

const original = {
  title: 'Okonde limited in practice',
  link: 'https://a.example/okonde-limted',
  guid: 'first',
  date: at(5),
};
const title = 'Tavish Okonde sits out with a sore knee';
const link = 'https://a.example/okonde-limited';

test.each<[string, TestItem]>([
  ['headline and GUID', { title, guid: 'second' }],
  ['link and GUID', { link, guid: 'second' }],
  ['link, headline and date', { link, title, date: at(15) }],
])('an item whose %s change is updated in place, with no second push', async (_what, edit) => {
  const { db, serve, poll, all } = await newsroom(['a']);
  await poll(0);
  serve('a', [original]);
  await poll(10);
  const [{ id, clusterId }] = await all('articles');
  const counts = { commentCount: 3, tagCounts: { rumor: 2 } };
  await db.doc(`clusters/${clusterId}`).update(counts);

  const edited = { ...original, ...edit };
  serve('a', [edited]);
  expect(await poll(20)).toMatchObject({ articles: 0, alerts: 0 });

  const article = { id, title: edited.title, url: edited.link, publishedAt: at(5).toISOString() };
  expect(await all('articles')).toMatchObject([article]);
  expect(await all('clusters')).toMatchObject([{ id: clusterId, articles: [article], ...counts }]);
});

test('an item with no GUID is not new for gaining a tracking parameter', async () => {
  const { serve, poll } = await newsroom(['a']);
  serve('a', [{ title, link }]);
  await poll(0);
  serve('a', [{ title, link: `${link}?ncid=rss`, summary: 'Now with a summary' }]);
  expect(await poll(10)).toMatchObject({ failed: 0, articles: 0 });
});

test("a GUID still identifies its article after the source's feedUrl changes", async () => {
  const { db, team, serve, poll } = await newsroom(['a']);
  serve('a', [original]);
  await poll(10);
  team.sources[0].feedUrl += '-moved';
  await loadTeam(db, team);
  serve('a-moved', [{ ...original, title, link }]);
  await poll(20);
  const { docs } = await db.collection('articles').get();
  expect(docs.map((doc) => doc.get('url'))).toEqual([link]);
});

test('a GUID given to another story does not overwrite the first', async () => {
  const { serve, poll, all } = await newsroom(['a']);
  serve('a', [original]);
  await poll(10);
  const second = { title: 'Herons open camp', link: `${link}/2`, guid: 'first', date: at(15) };
  serve('a', [second, { ...original, guid: 'second' }]);
  await poll(20);
  serve('a', [{ title: 'Stadium vote passes', link: `${link}/3`, guid: 'first', date: at(9000) }]);
  await poll(9000);
  expect(await all('articles')).toHaveLength(3);
});

test('undated and future items take the time of first sight, and keep it', async () => {
  const { serve, poll, all } = await newsroom(['a']);
  const items = [
    { ...original, date: at(600) },
    { title, link },
  ];
  serve('a', items);
  await poll(0);
  serve(
    'a',
    items.map((item) => ({ ...item, summary: 'Edited' })),
  );
  await poll(700);
  const expected = { summary: 'Edited', publishedAt: at(0).toISOString() };
  expect(await all('articles')).toMatchObject([expected, expected]);
});

test('a link in many feeds is one article, which passes to the outlet that published it', async () => {
  const aggregators = ['v', 'w', 'x', 'y', 'z'];
  const { serve, poll, all } = await newsroom([...aggregators, 'a']);
  for (const id of aggregators) serve(id, [{ ...original, title: `${original.title} - ${id}` }]);
  await poll(10);
  serve('a', [original]);
  await poll(20);
  serve('v', [{ ...original, title }]);
  await poll(30);
  expect(await all('clusters')).toMatchObject([
    { breaking: false, articles: [{ sourceId: 'a', title: original.title, alsoIn: aggregators }] },
  ]);
});
