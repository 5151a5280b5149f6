import type { Firestore } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { rss } from '../../support/news/feeds';
import { at, newsroom } from '../../support/news/newsroom';

// Ten stories then fill a commit.
vi.mock('../../../functions/src/news/store/limits', async (original) => ({
  ...(await original<object>()),
  MAX_COMMIT_WEIGHT: 20,
}));

const FIVE = ['a', 'b', 'c', 'd', 'e'];
const signing = (source: string) => ({
  title: 'Herons sign Tavish Okonde to a three-year extension',
  link: `https://${source}.example/okonde`,
  date: at(5),
});

/** Runs `interfere` just before each commit, with the commit's number from 1. */
function beforeCommits(db: Firestore, interfere: (count: number) => Promise<unknown>) {
  const newBatch = db.batch.bind(db);
  let count = 0;
  return vi.spyOn(db, 'batch').mockImplementation(() => {
    const batch = newBatch();
    const commit = batch.commit.bind(batch);
    batch.commit = () => interfere(++count).then(commit);
    return batch;
  });
}

test('a large poll that stalls half-way is finished by the next, and then writes no more', async () => {
  const { db, serve, poll, all, read } = await newsroom(FIVE);
  await poll(0);
  for (const id of FIVE) {
    const story = (n: number) => ({
      title: ['north', 'south', 'east'].map((word) => `${word}${id}${n}x`).join(' '),
      summary: 'An injury',
      link: `https://${id}.example/${n}`,
      date: at(5),
    });
    serve(id, [1, 2, 3, 4, 5].map(story));
  }
  const counts = () =>
    Promise.all(['articles', 'clusters', 'alerts'].map(async (name) => (await all(name)).length));

  let wake = () => {};
  const stall = new Promise<void>((resolve) => (wake = resolve));
  const runTransaction = db.runTransaction.bind(db);
  vi.spyOn(db, 'runTransaction').mockImplementationOnce((work) =>
    stall.then(() => runTransaction(work)),
  );
  const stalled = poll(10);
  await expect.poll(counts, { timeout: 20_000 }).toEqual([10, 10, 10]);

  expect(await poll(20)).toMatchObject({ articles: 15, clusters: 15, alerts: 15 });
  wake();
  await expect(stalled).rejects.toThrow('A later poll took over');
  expect(await counts()).toEqual([25, 25, 25]);
  expect((await read('status/news'))!.latest).toHaveLength(25);
  expect((await read('sourceHealth/c'))!.lastNewItemAt).toBe(at(10).toISOString());
});

test('a poll overtaken by another writes nothing, and its news arrives with the next', async () => {
  const { db, serve, poll, all } = await newsroom(['a', 'b', 'c']);
  serve('a', [signing('a')]);
  await poll(10);
  serve('b', [signing('b')]);
  beforeCommits(db, async (count) => {
    if (count > 1) return;
    serve('b', []);
    serve('c', [signing('c')]);
    await poll(21);
  });
  await expect(poll(20)).rejects.toThrow('FAILED_PRECONDITION');

  serve('b', [signing('b')]);
  await poll(30);
  expect((await all('clusters')).map(({ articles }) => articles.length)).toEqual([3]);
});

test('counts and a staff flag that change during a poll survive it', async () => {
  const { db, serve, poll, all } = await newsroom(['a', 'b']);
  serve('a', [signing('a')]);
  await poll(10);
  const [{ id }] = await all('clusters');
  const theirs = { commentCount: 7, tagCounts: { like: 1 }, breaking: true };
  beforeCommits(db, () => db.doc(`clusters/${id}`).update(theirs));
  serve('b', [signing('b')]);
  await poll(20);
  expect(await all('clusters')).toMatchObject([{ ...theirs, articles: [{}, {}] }]);
});

test("the others' stories are stored while a slow source is still answering", async () => {
  const { serve, poll, all } = await newsroom(['slow', 'a']);
  let answer = () => {};
  serve('slow', (_request, response) => (answer = () => response.end(rss([signing('slow')]))));
  serve('a', [signing('a')]);
  const polling = poll(10);
  await expect.poll(() => all('articles'), { timeout: 12_000 }).toHaveLength(1);
  answer();
  expect(await polling).toMatchObject({ failed: 0, articles: 2, clusters: 1 });
});

test('a story both new and breaking has one alert, even if its fifth source is slow', async () => {
  const { serve, poll, all } = await newsroom(FIVE);
  await poll(0);
  for (const id of FIVE) serve(id, [signing(id)]);
  serve('e', (_request, response) => setTimeout(() => response.end(rss([signing('e')])), 2500));
  await poll(10);
  expect(await all('alerts')).toMatchObject([{ breaking: true, topicIds: ['okonde'] }]);
});

test('a refusing source keeps its stories, shows its reason, waits as asked and resumes', async () => {
  const { serve, poll, all, read } = await newsroom(['a', 'b']);
  serve('a', [signing('a')]);
  await poll(10);
  serve('a', (_request, response) => response.writeHead(429, { 'retry-after': '1800' }).end());
  serve('b', [signing('b')]);
  expect(await poll(20)).toMatchObject({ failed: 1, articles: 1 });
  expect(await read('sourceHealth/a')).toEqual({
    sourceId: 'a',
    lastSuccessAt: at(10).toISOString(),
    lastNewItemAt: at(10).toISOString(),
    movedTo: null,
    failure: {
      reason: 'The server answered 429 (Too Many Requests).',
      since: at(20).toISOString(),
      count: 1,
      retryAt: at(50).toISOString(),
      gone: false,
    },
  });

  serve('a', [signing('a')]);
  expect(await poll(40)).toMatchObject({ sources: 1 });
  expect(await poll(50)).toMatchObject({ sources: 2, failed: 0, articles: 0 });
  expect(await read('sourceHealth/a')).toMatchObject({ failure: null });
  expect(await read('sources/a')).toMatchObject({ active: true });
  expect(await all('articles')).toHaveLength(2);
});

test.each([403, 404])(
  'a source that answered %i is read again at the next poll',
  async (status) => {
    const { serve, poll } = await newsroom(['a']);
    serve('a', (_request, response) => response.writeHead(status).end('<html>Sorry</html>'));
    expect(await poll(0)).toMatchObject({ failed: 1 });
    serve('a', [signing('a')]);
    expect(await poll(10)).toMatchObject({ failed: 0, articles: 1 });
  },
);

test('staff are shown a permanent move only if a feed is there', async () => {
  const { team, serve, poll, all } = await newsroom(['a', 'b']);
  serve('a', (_request, response) => response.writeHead(301, { location: '/feed' }).end());
  serve('b', (_request, response) => response.writeHead(301, { location: '/sorry' }).end());
  serve('sorry', (_request, response) => response.end('<html>Back soon</html>'));
  await poll(0);
  expect(await all('sourceHealth')).toMatchObject([
    { movedTo: new URL('/feed', team.sources[0].feedUrl).href, failure: null },
    { movedTo: null, failure: { reason: 'This is a web page, not a feed.' } },
  ]);
  expect(await all('sources')).toEqual(team.sources);
});
