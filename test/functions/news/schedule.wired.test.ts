import { beforeEach, expect, test } from 'vitest';
import { newsroom } from '../../support/news/newsroom';
import { runScheduled, wipe, wiredDb } from '../../support/wired';

beforeEach(wipe);

test('the scheduled function polls the loaded team and records how it went', async () => {
  const { serve, all, read } = await newsroom(['a', 'b'], wiredDb());
  serve('a', [{ title: 'Herons open camp', link: 'https://a.example/camp' }]);
  serve('b', (_request, response) => response.writeHead(500).end());
  await runScheduled('pollNews');

  expect(await all('clusters')).toMatchObject([{ articles: [{ title: 'Herons open camp' }] }]);
  expect(await read('jobs/pollNews')).toMatchObject({
    leasedUntil: null,
    summary: { sources: 2, failed: 1, articles: 1 },
  });
});
