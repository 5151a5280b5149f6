import { loadTeam } from '../../admin/team/loadTeam';
import { expectAccessible } from '../support/accessibility';
import { createFan, signIn } from '../support/accounts';
import { expect, test } from '../support/e2e';
import { manyClusters } from '../support/feed/clusters';
import { INJURY, NEWS, NEWS_HEADLINES, PARKING, SIGNING } from '../support/feed/news';
import {
  card,
  expectHeadlines,
  headlines,
  openTab,
  scrollUntil,
  sheet,
  shownText,
  storeClusters,
  storyList,
  tap,
} from '../support/feed/screen';
import { longPress, swipe } from '../support/gestures';
import { wiredDb } from '../support/wired';

test('acceptance 2: three sources make one card, and a long press lists them all', async ({
  page,
  outlets,
}) => {
  await page.goto('/');
  await expect(page.getByText('No stories yet, pull to refresh.')).toBeVisible();
  await outlets.publish(SIGNING);
  await swipe(storyList(page), 'down');
  await expectHeadlines(page, [SIGNING[0].title]);
  await expect(card(page, 'Brandvold')).toContainText('+2 sources');
  await expectAccessible(page);

  await longPress(headlines(page));
  await expect(sheet(page).getByRole('listitem')).toHaveText(
    SIGNING.map(({ source, title }) => new RegExp(`Outlet ${source} · \\d+m ago${title}`)),
  );
  await tap(sheet(page), /Outlet b/);
  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText(SIGNING[1].title);
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Outlet b' })).toBeVisible();
  await tap(page, 'Back');
  await expectHeadlines(page, [SIGNING[0].title]);
  await headlines(page).tap();
  await expect(page).toHaveURL(/\/story\//);
  await page.goBack();
  await expectHeadlines(page, [SIGNING[0].title]);

  await page.goto('/story/gone');
  await expect(page.getByText('This story is no longer available')).toBeVisible();
});

for (const screen of ['phone', 'tablet'] as const) {
  test(`acceptance 3: blocking a source hides its story and unblocking restores it, on a ${screen}`, async ({
    newDevice,
    outlets,
  }) => {
    await outlets.publish(NEWS);
    const page = await newDevice({ screen, dark: screen === 'tablet' });
    await page.goto('/');
    await longPress(shownText(page, PARKING.title));
    await sheet(page).getByRole('button', { name: 'Share' }).hover({ trial: true });
    await expectAccessible(page);
    await tap(sheet(page), /Block this source/);
    await expectHeadlines(page, [INJURY.title, SIGNING[1].title]);
    await expect(card(page, 'Brandvold')).toContainText(/Outlet b.*\+1 source/);

    await openTab(page, 'More');
    await expectAccessible(page);
    await tap(page, /Blocked sources/);
    await tap(page, 'Unblock Outlet a');
    await openTab(page, 'Feed');
    await expectHeadlines(page, NEWS_HEADLINES);
  });
}

test('acceptance 4: a topic followed from a card fills My Feed with its stories alone', async ({
  page,
  outlets,
}) => {
  await outlets.publish(NEWS);
  await page.goto('/my-feed');
  await expect(page.getByText('Follow topics to build your feed')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Follow Tavish Okonde' })).toBeVisible();

  await openTab(page, 'Feed');
  await longPress(shownText(page, INJURY.title));
  await sheet(page).getByRole('checkbox', { name: 'Follow Injuries' }).tap();
  await sheet(page)
    .getByRole('button', { name: 'Close' })
    .tap({ position: { x: 20, y: 20 } });
  await openTab(page, 'My Feed');
  await expectHeadlines(page, [INJURY.title]);

  await headlines(page).tap();
  await tap(page, 'Follow topics');
  const followPlayer = sheet(page).getByRole('checkbox', { name: 'Follow Tavish Okonde' });
  await expect(followPlayer).toBeInViewport();
  await followPlayer.press('Space');
  await page.keyboard.press('Escape');
  await tap(page, 'Back');
  await expect(page.getByText('Following 2 topics')).toBeVisible();
});

test('acceptance 12: collapsed mode shows headlines only, and a swipe right saves', async ({
  newDevice,
  outlets,
}) => {
  await outlets.publish(NEWS);
  const page = await newDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
  await page.goto('/');
  await page.getByRole('switch', { name: 'Collapsed mode' }).tap();
  await expectHeadlines(page, NEWS_HEADLINES);
  await expect(card(page, /Outlet|sources/)).toHaveCount(0);

  await swipe(card(page, PARKING.title), 'left');
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/\/articles\/4$/);
  await swipe(card(page, INJURY.title), 'right');
  await expect(page.getByRole('status').filter({ hasText: 'Saved' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('switch', { name: 'Collapsed mode' })).toBeChecked();
  await openTab(page, 'More');
  await tap(page, /Saved/);
  await expect(shownText(page, INJURY.title)).toBeVisible();
  await expect(shownText(page, PARKING.title)).toHaveCount(0);
});

test('the Feed pages to its end with no gap or repeat, and refills past a blocked source', async ({
  page,
  outlets,
}) => {
  const sourceId = (index) => outlets.team.sources[index < 45 ? 0 : 1].id;
  const clusters = manyClusters(70, (index) => ({ articles: [{ sourceId: sourceId(index) }] }));
  await storeClusters(clusters);
  await page.goto('/');
  await tap(card(page, 'Story 0'), 'Story actions');
  await tap(sheet(page), /Block this source/);
  await expect(shownText(page, 'Story 45')).toBeInViewport();

  await tap(page, 'Undo');
  await expect(shownText(page, 'Story 0')).toBeInViewport();
  expect(await scrollUntil(page, 'Story 69')).toEqual(clusters.map(({ id }) => `Story ${id}`));
  await expect(page.getByText('That’s every story')).toBeVisible();
});

test('the Tab key visits every card in order and then leaves the list', async ({ page }) => {
  const clusters = manyClusters(25);
  await storeClusters(clusters);
  await page.goto('/');
  await card(page, 'Story 0').getByRole('button').first().focus();

  const visitedTitles: string[] = [];
  const focusedElement = storyList(page).locator(':focus');
  while ((await focusedElement.count()) > 0 && visitedTitles.length <= clusters.length) {
    visitedTitles.push(...(await focusedElement.getByTestId('headline').allTextContents()));
    const nextCluster = clusters[visitedTitles.length];
    if (nextCluster) await shownText(page, `Story ${nextCluster.id}`).waitFor();
    await page.keyboard.press('Tab');
  }
  expect(visitedTitles).toEqual(clusters.map(({ id }) => `Story ${id}`));
});

test('My Feed is whole and in order with 100 follows', async ({ page, outlets }) => {
  const topics = Array.from({ length: 101 }, (_, index) => ({
    id: `t${index}`,
    name: `Player ${index}`,
    kind: 'player',
    aliases: [],
  }));
  await loadTeam(wiredDb(), { ...outlets.team, topics });
  const topicsOf = (index) =>
    index % 5 === 0 ? ['t100'] : [`t${(index * 37) % 100}`, `t${(index * 11) % 100}`];
  const clusters = manyClusters(55, (index) => ({ topicIds: topicsOf(index) }));
  await storeClusters(clusters);
  const fan = await createFan();
  const follow = { notify: false, createdAt: new Date().toISOString(), updatedAt: new Date() };
  await Promise.all(
    topics.slice(0, 100).map(({ id }) =>
      wiredDb()
        .doc(`users/${fan.uid}/follows/${id}`)
        .set({ ...follow, topicId: id }),
    ),
  );

  await signIn(page, fan);
  await openTab(page, 'My Feed');
  await expect(page.getByText('Following 100 topics')).toBeVisible();
  const wanted = clusters.filter((_, index) => index % 5 !== 0).map(({ id }) => `Story ${id}`);
  expect(await scrollUntil(page, 'Story 54')).toEqual(wanted);
});

test('the mouse wheel scrolls the tag row', async ({ page, outlets }) => {
  const [clusterId] = await outlets.publish([PARKING]);
  await page.goto(`/story/${clusterId}`);
  await page.getByRole('checkbox', { name: 'Like' }).hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('checkbox', { name: 'Outdated' })).toBeInViewport();
});

test('a tablet opens an article beside the list, and keeps both through rotating and resizing', async ({
  newDevice,
  outlets,
}) => {
  await outlets.publish([PARKING]);
  const url = new URL('/articles/0', outlets.team.sources[0].feedUrl).href;
  await storeClusters(manyClusters(40, () => ({ articles: [{ url }] })));
  const page = await newDevice({ screen: 'tablet' });
  const listed = headlines(page).filter({ hasText: 'Story 25' });
  const opened = page.getByRole('heading', { name: 'Story 25' });
  await page.goto('/');
  await scrollUntil(page, 'Story 26');
  await expect(page.getByRole('switch', { name: 'Collapsed mode' })).toHaveCount(0);
  await headlines(page).filter({ hasText: 'Story 26' }).tap();
  await listed.tap();

  for (const size of [
    { width: 820, height: 1180 },
    { width: 400, height: 820 },
    { width: 1180, height: 820 },
  ]) {
    await page.setViewportSize(size);
    await (size.width > 400 ? expect(listed).toBeInViewport() : expect(listed).toHaveCount(0));
    await expect(opened).toBeVisible();
  }
  await tap(page, 'Back');
  await expect(page.getByText('Pick a story')).toBeVisible();
  await expect(listed).toBeInViewport();
});
