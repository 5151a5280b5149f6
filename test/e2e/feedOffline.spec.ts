import { expect, test } from '../support/e2e';
import { cluster, manyClusters } from '../support/feed/clusters';
import { INJURY, NEWS, NEWS_HEADLINES } from '../support/feed/news';
import {
  card,
  expectHeadlines,
  expectOnDevice,
  headlines,
  openTab,
  scrollUntil,
  sheet,
  shownText,
  storeClusters,
  tap,
} from '../support/feed/screen';
import { cutBackend, goOffline, goOnline } from '../support/network';
import { wiredDb } from '../support/wired';

test('a restart on a connection that hangs shows Feed, My Feed, Topics and Saved, then recovers', async ({
  page,
  outlets,
}) => {
  await outlets.publish(NEWS);
  await page.goto('/');
  await tap(card(page, INJURY.title), 'Story actions');
  await sheet(page).getByRole('checkbox', { name: 'Follow Injuries' }).tap();
  await tap(sheet(page), 'Save');
  await expectOnDevice(page, 'cachedTitle');
  await expectOnDevice(page, NEWS_HEADLINES[0]);

  await cutBackend(page, 'hang');
  await page.reload();
  await expectHeadlines(page, NEWS_HEADLINES);
  await expect(shownText(page, 'Offline')).toBeVisible();
  await openTab(page, 'More');
  await tap(page, /Topics/);
  await expect(shownText(page, 'Tavish Okonde')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /Saved/);
  await expect(shownText(page, INJURY.title)).toBeVisible();
  await openTab(page, 'My Feed');
  await expectHeadlines(page, [INJURY.title]);
  await headlines(page).tap();
  await expect(shownText(page, INJURY.summary)).toBeVisible();
  await expect(page.getByText('The full story needs a connection')).toBeVisible();

  const fresh = { source: 'd', title: 'Throwback uniforms return in December' };
  await outlets.publish([fresh]);
  await goOnline(page);
  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText(INJURY.title);
  await openTab(page, 'Feed');
  await expectHeadlines(page, [fresh.title, ...NEWS_HEADLINES]);
  await expect(shownText(page, 'Offline')).toHaveCount(0);
});

test('the Feed loads by itself on reconnecting, keeps a reader’s place, and survives an empty reply', async ({
  page,
}) => {
  await storeClusters(manyClusters(50));
  await goOffline(page);
  await page.goto('/');
  await expect(page.getByText('Couldn’t load stories')).toBeVisible();
  await goOnline(page);
  await scrollUntil(page, 'Story 30');
  await expectOnDevice(page, 'Story 39');

  await goOffline(page);
  await page.reload();
  await scrollUntil(page, 'Story 30');
  await shownText(page, 'Story 30').scrollIntoViewIfNeeded();
  const place = await shownText(page, 'Story 30').boundingBox();
  await storeClusters([
    cluster('new', { minutesAgo: 1 }),
    cluster('30', { minutesAgo: 90, commentCount: 7 }),
  ]);
  await goOnline(page);
  await expect(card(page, 'Story 30').getByRole('button', { name: '7 comments' })).toBeVisible();
  // The banners keep to every eighth card, so one may pass the story.
  await expect
    .poll(async () => Math.abs((await shownText(page, 'Story 30').boundingBox()).y - place.y))
    .toBeLessThan(140);
  await expectOnDevice(page, 'Story new');

  await wiredDb().recursiveDelete(wiredDb().collection('clusters'));
  await page.reload();
  await expect(page.getByText('That’s every story')).toBeAttached();
  await expect(shownText(page, 'Story new')).toBeVisible();
});
