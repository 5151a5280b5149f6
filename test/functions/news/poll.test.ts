import * as v from 'valibot';
import { expect, test } from 'vitest';
import { ClusterSchema } from '@domain/news/cluster';
import { NewsStatusSchema, TopStoriesSchema } from '@domain/news/status';
import { loadTeam } from '../../../admin/team/loadTeam';
import { at, newsroom } from '../../support/news/newsroom';

const DAY = 24 * 60;
const FIVE = ['a', 'b', 'c', 'd', 'e'];
const SIGNING = 'Herons sign Tavish Okonde to a three-year extension';
const signing = (source: string, minutes: number) => ({
  title: SIGNING,
  link: `https://${source}.example/okonde`,
  date: at(minutes),
});

test('one story from three outlets and two polls is one cluster, led by the earliest', async () => {
  const { serve, poll, all, read } = await newsroom(['a', 'b', 'c']);
  serve('a', [{ ...signing('a', -20), summary: '<p>Back from <b>injury</b>.</p>' }]);
  serve('b', [signing('b', -10)]);
  expect(await poll(0)).toEqual({ sources: 3, failed: 0, articles: 2, clusters: 1, alerts: 0 });
  serve('c', [signing('c', -30)]);
  expect(await poll(10)).toMatchObject({ articles: 1, clusters: 0 });

  const [cluster, ...others] = await all('clusters');
  const [c, a, b] = v.parse(ClusterSchema, cluster).articles;
  expect(others).toEqual([]);
  expect([c.sourceId, a.sourceId, b.sourceId]).toEqual(['c', 'a', 'b']);
  expect(cluster).toMatchObject({
    leadArticleId: c.id,
    articleIds: [c.id, a.id, b.id],
    startedAt: at(-20).toISOString(),
    firstSeenAt: at(0).toISOString(),
    topicIds: ['injuries', 'okonde'],
    searchTerms: expect.arrayContaining(['sign', 'tavish']),
    breaking: false,
    commentCount: 0,
    tagCounts: {},
  });
  expect(await read(`articles/${a.id}`)).toMatchObject({
    sourceId: 'a',
    url: 'https://a.example/okonde',
    title: SIGNING,
    summary: 'Back from injury.',
    imageUrl: null,
    publishedAt: at(-20).toISOString(),
    clusterId: cluster.id,
    topicIds: ['injuries', 'okonde'],
  });
  expect(v.parse(NewsStatusSchema, await read('status/news')).latest).toMatchObject([
    { id: cluster.id, title: SIGNING, sourceIds: ['c', 'a', 'b'] },
  ]);
});

test('a league feed gives only items that name the team, and an inactive one is not read', async () => {
  const { db, team, serve, poll, all, requests } = await newsroom(['league', 'off']);
  team.sources[0].scope = 'league';
  team.sources[1].active = false;
  await loadTeam(db, team);
  serve('league', [
    signing('league', -5),
    { title: 'Otters cut a kicker', link: 'https://x.example' },
  ]);
  await poll(0);
  expect(await all('articles')).toMatchObject([{ title: SIGNING }]);
  expect(requests.map(({ id }) => id)).toEqual(['league']);
});

test('an idle poll asks conditionally and leaves the status documents alone', async () => {
  const { db, serve, poll, requests } = await newsroom(['a', 'b']);
  const written = async () => {
    const paths = ['status/news', 'status/topStories', 'sourceHealth/a'];
    return (await db.getAll(...paths.map((path) => db.doc(path)))).map((d) =>
      d.updateTime!.valueOf(),
    );
  };
  for (const id of ['a', 'b']) serve(id, [signing(id, -5)]);
  await poll(0);
  const before = await written();
  expect(await poll(10)).toMatchObject({ failed: 0, articles: 0 });
  expect(requests.at(-1)!.headers['if-none-match']).toMatch(/^"/);
  expect(await written()).toEqual(before);
});

test('Top stories take up a staff flag and age out on idle polls', async () => {
  const { db, serve, poll, read } = await newsroom(['a', 'b']);
  const shown = async () =>
    v
      .parse(TopStoriesSchema, await read('status/topStories'))
      .storylines.flatMap((s) => s.clusters);
  for (const id of ['a', 'b']) serve(id, [signing(id, 0)]);
  await poll(0);
  const [cluster] = await shown();
  expect(cluster.articles).toHaveLength(2);

  await db.doc(`clusters/${cluster.id}`).update({ breaking: true });
  await poll(2 * DAY);
  expect(await shown()).toMatchObject([{ id: cluster.id, breaking: true }]);
  await poll(2 * DAY + 10);
  expect(await shown()).toEqual([]);
});

test('an item weeks old is kept, joins the story of its own day, and never comes back', async () => {
  const { serve, poll, all } = await newsroom(['a', 'b']);
  serve('a', [signing('a', 0)]);
  await poll(0);
  serve('a', []);
  await poll(20 * DAY);
  serve('a', [signing('a', 0)]);
  serve('b', [signing('b', 30)]);
  expect(await poll(40 * DAY)).toMatchObject({ articles: 1, clusters: 0, alerts: 0 });
  expect((await all('clusters')).map(({ articleIds }) => articleIds.length)).toEqual([2]);
});

test('a topic added to the team finds the stories that are still in the feeds', async () => {
  const { db, team, serve, poll, all } = await newsroom(['a']);
  serve('a', [{ title: 'Herons claim Renzo Quillfeather', link: 'https://a.example/1' }]);
  await poll(0);
  team.topics.push({ id: 'renzo', name: 'Renzo Quillfeather', kind: 'player', aliases: [] });
  await loadTeam(db, team);
  expect(await poll(10)).toMatchObject({ articles: 0, alerts: 0 });
  expect(await all('clusters')).toMatchObject([{ topicIds: ['renzo'] }]);
});

test('a story alerts its topics when first seen, and once more when it becomes breaking', async () => {
  const { serve, poll, all } = await newsroom([...FIVE, 'f']);
  await poll(0);
  for (const id of FIVE.slice(0, 4)) serve(id, [signing(id, 5)]);
  await poll(10);
  expect(await all('alerts')).toMatchObject([{ breaking: false, topicIds: ['okonde'] }]);

  serve('e', [signing('e', 15)]);
  await poll(20);
  serve('f', [signing('f', 25)]);
  expect(await poll(30)).toMatchObject({ articles: 1, alerts: 0 });
  expect(await all('alerts')).toMatchObject([
    { breaking: true, topicIds: [] },
    { breaking: false },
  ]);
  expect(await all('clusters')).toMatchObject([{ breaking: true }]);
});

test("a team's or a source's first import alerts nobody", async () => {
  const { db, team, serve, poll, all } = await newsroom([...FIVE, 'late']);
  team.sources[5].active = false;
  await loadTeam(db, team);
  for (const id of FIVE) serve(id, [signing(id, -5)]);
  await poll(0);
  expect(await all('clusters')).toMatchObject([{ breaking: true }]);

  team.sources[5].active = true;
  await loadTeam(db, team);
  serve('late', [{ title: 'Friday injury report', link: 'https://late.example/1', date: at(5) }]);
  expect(await poll(10)).toMatchObject({ clusters: 1 });
  expect(await all('alerts')).toEqual([]);
});
