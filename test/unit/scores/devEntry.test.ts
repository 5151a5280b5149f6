import { expect, onTestFinished, test, vi } from 'vitest';
import { demoTeam } from '../../../dev/demo/team';
import { localScores } from '../../../dev/functions/scores';
import { localVideos } from '../../../dev/functions/videos';
import { listen } from '../../../dev/web/listen';
import { standInWeb } from '../../../dev/web/standInWeb';
import { readChannels } from '../../../functions/src/videos/readChannels';

async function startStandIns(demo: boolean) {
  const web = await listen(standInWeb({ demo, origin: 'http://127.0.0.1', startedAt: new Date() }));
  onTestFinished(web.close);
  vi.stubEnv('STAND_IN_URL', web.origin)
    .stubEnv('SCORES_FEED_URL', '')
    .stubEnv('YOUTUBE_API_KEY', '');
}

test('the demo’s games and videos all pass the real readers', async () => {
  await startStandIns(true);
  const scores = await localScores.feed.read();
  const videos = await readChannels(localVideos.youTube, demoTeam('').channels, []);

  expect([scores.games.length, scores.skipped.length]).toEqual([347, 0]);
  expect([videos.found.length, videos.failures.size]).toEqual([26, 0]);
});

test('a real team gets no demo content, and is told which settings are missing', async () => {
  await startStandIns(false);
  await expect(localScores.feed.read()).rejects.toThrow('SCORES_FEED_URL is missing');
  await expect(localVideos.youTube.videos(['a'])).rejects.toThrow('YOUTUBE_API_KEY is missing');
});
