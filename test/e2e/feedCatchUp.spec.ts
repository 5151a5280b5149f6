import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/e2e';
import { cluster, manyClusters } from '../support/feed/clusters';
import { INJURY, NEWS, NEWS_HEADLINES, PARKING, SIGNING } from '../support/feed/news';
import {
  card,
  expectHeadlines,
  expectOnDevice,
  headlines,
  sheet,
  shownText,
  storeClusters,
  tap,
} from '../support/feed/screen';
import { goOffline } from '../support/network';

const FOLLOW_UPS = [
  { source: 'd', title: 'What Milo Brandvold brings to a shaky kicking unit', minutesAgo: 15 },
  { source: 'e', title: 'Five things to know about Milo Brandvold', minutesAgo: 10 },
];

test('Top gathers a storyline, opens its timeline, honours blocks and is remembered offline', async ({
  page,
  outlets,
}) => {
  await outlets.publish([...NEWS, ...FOLLOW_UPS]);
  await page.goto('/');
  await page.getByRole('radio', { name: 'Top' }).tap();
  const storyline = card(page, 'Timeline');
  await expect(storyline.getByTestId('headline')).toHaveText([
    SIGNING[0].title,
    FOLLOW_UPS[1].title,
    FOLLOW_UPS[0].title,
  ]);
  await expect(storyline).toContainText('3 stories from 5 sources');
  await expectAccessible(page);

  await tap(page, /Timeline/);
  await expectHeadlines(page, [FOLLOW_UPS[1].title, FOLLOW_UPS[0].title, SIGNING[0].title]);
  await tap(card(page, FOLLOW_UPS[1].title), 'Story actions');
  await tap(sheet(page), /Block this source/);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await goOffline(page);
  await page.goto('/');
  await expect(storyline).toContainText('2 stories from 4 sources');
});

test('Top explains an empty list when every source is blocked', async ({ page, outlets }) => {
  await outlets.publish([SIGNING[0], { ...FOLLOW_UPS[0], source: SIGNING[0].source }]);
  await page.goto('/');
  await page.getByRole('radio', { name: 'Top' }).tap();
  await tap(card(page, SIGNING[0].title), 'Story actions');
  await tap(sheet(page), /Block this source/);
  await expect(page.getByText('Every story here is hidden')).toBeVisible();
});

test('read stories dim, new ones wait behind a pill, and a marker shows the last visit', async ({
  page,
  outlets,
}) => {
  await outlets.publish([...SIGNING, INJURY]);
  await page.goto('/');
  const injury = headlines(page).filter({ hasText: INJURY.title });
  const unreadColor = await injury.evaluate((node) => getComputedStyle(node).color);
  await injury.tap();
  await tap(page, 'Back');
  await expect(injury).not.toHaveCSS('color', unreadColor);

  await page.reload();
  await expect(page.getByText('That’s every story')).toBeVisible();
  await expect(injury).not.toHaveCSS('color', unreadColor);
  const place = await injury.boundingBox();
  await outlets.publish([PARKING]);
  await expect(page.getByRole('button', { name: '1 new story' })).toBeVisible();
  expect(await injury.boundingBox()).toEqual(place);

  await tap(page, '1 new story');
  await expectHeadlines(page, NEWS_HEADLINES);
  const top = async (text) => (await shownText(page, text).boundingBox()).y;
  expect(await top('Your last visit ended here')).toBeGreaterThan(await top(PARKING.title));
  expect(await top('Your last visit ended here')).toBeLessThan(await top(INJURY.title));
});

test('search finds old stories by words and topics, and cached and saved ones offline', async ({
  page,
  outlets,
}) => {
  await outlets.publish(NEWS);
  const old = cluster('old', {
    minutesAgo: 90_000,
    articles: [{ title: 'José Peña retires after story career' }],
  });
  await storeClusters([old, ...manyClusters(200)]);
  await page.goto('/');
  await expect(shownText(page, PARKING.title)).toBeVisible();
  await tap(page, 'Search');
  const field = page.getByRole('searchbox');

  await field.fill('STORY pena retired');
  await expectHeadlines(page, [old.articles[0].title]);
  await tap(card(page, 'Peña'), 'Story actions');
  await tap(sheet(page), 'Save');
  await expectOnDevice(page, 'cachedTitle');
  await field.fill('zeppelin');
  await expect(page.getByText('No stories match “zeppelin”')).toBeVisible();
  await field.fill('okon');
  await tap(page, 'Stories on Tavish Okonde');
  await expectHeadlines(page, [INJURY.title]);
  await expectAccessible(page);

  await goOffline(page);
  await page.goto('/search');
  await field.fill('parking');
  await expectHeadlines(page, [PARKING.title]);
  await field.fill('jose');
  await expectHeadlines(page, [old.articles[0].title]);
});
