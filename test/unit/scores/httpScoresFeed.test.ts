import type { RequestListener } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '../../../dev/web/listen';
import { httpScoresFeed } from '../../../functions/src/scores/httpScoresFeed';
import { productionScores } from '../../../functions/src/scores/production';
import { report } from '../../support/scores/games';

async function serve(handler: RequestListener) {
  const server = await listen(handler);
  onTestFinished(server.close);
  return `${server.origin}/scores?key=secret`;
}

test('the production feed reads SCORES_FEED_URL, byte-order mark and all', async () => {
  const games = [report('DAL@WSH')];
  const url = await serve((_, response) => response.end(`\uFEFF${JSON.stringify({ games })}`));
  vi.stubEnv('SCORES_FEED_URL', url);
  expect(await productionScores.feed.read()).toEqual({ games, skipped: [] });
});

test.each([
  ['', 'is missing'],
  ['file:///scores.json', 'is not valid'],
])('the address "%s" is named as a setting that %s', async (value, fault) => {
  vi.stubEnv('SCORES_FEED_URL', value);
  await expect(productionScores.feed.read()).rejects.toThrow(`SCORES_FEED_URL ${fault}`);
});

test.each<[string, RequestListener, number?]>([
  ['answered 500', (_, response) => response.writeHead(500).end()],
  ['did not send JSON', (_, response) => response.end('<html>Maintenance</html>')],
  ['did not answer within 0.05 s', () => undefined, 50],
  ['did not answer within 0.2 s', (_, response) => response.write('{"games": ['), 200],
  ['sent more than 5 MB', (_, response) => response.write(' '.repeat(6e6))],
  ['could not be reached', (request) => request.destroy()],
])('staff learn that the feed %s, and not its address', async (reason, handler, timeoutMs) => {
  const url = await serve(handler);
  await expect(httpScoresFeed(() => url, timeoutMs).read()).rejects.toMatchObject({
    message: `The scores feed ${reason}.`,
  });
});
