import type { Page } from '@playwright/test';
import { CATALOGUE_PATH } from '@domain/news/catalogue';
import type { StandInChannel } from '../../dev/videos/dataApi';
import { refreshVideos } from '../../functions/src/videos/refreshVideos';
import { youTubeClient } from '../../functions/src/videos/youTube';
import { expectAccessible } from '../support/accessibility';
import { standIn, urlOf } from '../support/backend';
import { expect, test } from '../support/e2e';
import { expectOnDevice } from '../support/feed/screen';
import { goOffline } from '../support/network';
import { CATALOGUE } from '../support/scores/games';
import { channel } from '../support/videos/channels';
import { runScheduled, wiredDb } from '../support/wired';

async function publish(team: StandInChannel) {
  await wiredDb()
    .doc(CATALOGUE_PATH)
    .set({ ...CATALOGUE, channels: [{ id: team.id, name: team.name }] });
  await standIn('PUT', '/videos/reply', { channels: [team] });
  await runScheduled('refreshVideos');
}

const card = (page: Page, index: number) =>
  page.getByRole('button', { name: new RegExp(`Clip team-${index}\\b`) });

test('a video plays in the app, one that can’t opens in YouTube, and the grid pages', async ({
  page,
}) => {
  const team = channel('team', 30);
  team.uploads[1].embeddable = false;
  team.uploads[2].playerError = 150;
  await publish(team);
  const opened: string[] = [];
  await page.exposeFunction('noteOpened', (url: string) => opened.push(url));
  await page.addInitScript('window.open = (url) => void noteOpened(url)');
  await page.goto('/videos');
  await expect(card(page, 0)).toContainText('4:13');
  await expectAccessible(page);

  await card(page, 1).click();
  await expect.poll(() => opened).toEqual(['https://www.youtube.com/watch?v=team-1']);

  await card(page, 0).click();
  const video = page.frameLocator('iframe[title="Video player"]').locator('video');
  const secondsPlayed = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await expect.poll(secondsPlayed).toBeGreaterThan(0);

  await card(page, 2).click();
  await expect(page.getByText('This video plays only on YouTube.')).toBeVisible();
  await expect.poll(() => opened.at(-1)).toBe('https://www.youtube.com/watch?v=team-2');

  await page.getByRole('button', { name: 'Back' }).click();
  await card(page, 0).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(card(page, 29)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await page.goto('/videos/team-29');
  await expect.poll(secondsPlayed).toBeGreaterThan(0);
});

test('old videos stay under a retry when YouTube or the connection fails', async ({ page }) => {
  const retry = page.getByRole('button', { name: 'Videos unavailable, retry' });
  const fetchWith = async (fault?: string) => {
    await standIn('PUT', '/videos/reply', { fault });
    const timeoutMs = fault === 'timeout' ? 50 : undefined;
    const access = { baseUrl: urlOf('standIn', '/videos/api'), key: 'test-key', timeoutMs };
    return refreshVideos(
      wiredDb(),
      youTubeClient(() => access),
      new Date(),
    );
  };
  await publish(channel('team', 2));
  await page.goto('/videos');

  for (const fault of ['timeout', 'error', 'quota', 'html']) {
    await page.getByRole('tab', { name: 'Scores' }).click();
    await expect(fetchWith(fault)).rejects.toThrow();
    await page.getByRole('tab', { name: 'Videos' }).click();
    await expect(retry).toBeVisible();
    await expect(card(page, 1)).toBeVisible();

    await fetchWith();
    await retry.click();
    await expect(retry).toBeHidden();
  }

  await expectOnDevice(page, 'Clip team-1');
  await goOffline(page);
  await page.reload();
  await expect(card(page, 1)).toBeVisible();
  await expect(retry).toBeVisible();
});
