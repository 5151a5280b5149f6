import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { previewFeeds } from '../../../admin/preview/previewFeeds';
import { demoTeam } from '../../../dev/demo/team';
import { newsRoutes } from '../../../dev/news/routes';
import { listen } from '../../../dev/web/listen';

async function serve(demo: boolean) {
  const app = express();
  const { origin, close } = await listen(app);
  onTestFinished(close);
  app.use('/news', newsRoutes({ origin, demo, startedAt: new Date() }));
  return demoTeam(origin).sources.map(({ feedUrl }) => feedUrl);
}

test('the pipeline reads every outlet, and its links and pictures open', async () => {
  const { sources } = await previewFeeds(await serve(true), undefined, new Date());
  expect(sources).toHaveLength(10);
  for (const { error, articles } of sources) {
    expect(error).toBeNull();
    const { url, title, imageUrl } = articles.find((article) => article.imageUrl)!;
    expect(await (await fetch(url)).text()).toContain(`<h1>${title}</h1>`);
    expect((await fetch(imageUrl!)).headers.get('content-type')).toContain('image/svg+xml');
  }
});

test('an unchanged feed is not sent again', async () => {
  const [feedUrl = ''] = await serve(true);
  const etag = (await fetch(feedUrl)).headers.get('etag')!;
  const again = await fetch(feedUrl, { headers: { 'If-None-Match': etag }, cache: 'no-cache' });
  expect(again.status).toBe(304);
});

test('serves nothing outside the demo', async () => {
  const [feedUrl = ''] = await serve(false);
  expect((await fetch(feedUrl)).status).toBe(404);
});
