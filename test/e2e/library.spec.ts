import type { Page } from '@playwright/test';
import express from 'express';
import { Timestamp } from 'firebase-admin/firestore';
import { DAY } from '@domain/time';
import { listen } from '../../dev/web/listen';
import { expectAccessible } from '../support/accessibility';
import { createFan, signIn } from '../support/accounts';
import { expect, test } from '../support/e2e';
import { swipe } from '../support/gestures';
import { deviceTexts, saveInAccount, saveOnDevice } from '../support/library/seed';
import { savedStories } from '../support/library/stories';
import { goOffline, goOnline } from '../support/network';
import { wiredDb } from '../support/wired';

const INJURY = 'Okonde leaves practice with an ankle injury';
const ODDS = 'Week 9 odds and a three-leg parlay';
const MOCK = 'Mock drafts agree on a left tackle';
const TICKETS = 'Season tickets go on sale Friday';
const PICTURE = '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400"/>';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
const cards = (page: Page) => page.getByRole('article');

/** Checks the cards from top to bottom, which in a recycling list is not their order in the page. */
async function expectCards(page: Page, ...patterns: string[]) {
  const fromTop = (elements: Element[]) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.textContent);
  await expect
    .poll(() => cards(page).evaluateAll(fromTop))
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

test('acceptance 1: on a fresh install, Saved shows its empty state', async ({ page }) => {
  await page.goto('/more');
  await button(page, 'Saved').click();
  await expect(page.getByText('No saved stories yet')).toBeVisible();
  await button(page, 'Browse the Feed').click();
  await expect(page.getByText('No stories yet, pull to refresh.')).toBeVisible();
});

test('acceptance 11: offline, a saved story is listed and can be removed', async ({
  page,
  outlets,
}) => {
  const pictures = await listen(
    express().use((_, response) =>
      response.set('access-control-allow-origin', '*').type('svg').send(PICTURE),
    ),
  );
  await outlets.publish([
    {
      source: 'a',
      title: INJURY,
      summary: 'He is day to day.',
      minutesAgo: 5,
      extra: `<enclosure url="${pictures.origin}/a.jpg" type="image/jpeg" length="1"/>`,
    },
    { source: 'b', title: TICKETS, minutesAgo: 9 },
  ]);
  await page.goto('/');
  for (const title of [INJURY, TICKETS]) {
    await cards(page).filter({ hasText: title }).getByLabel('Story actions').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect
    .poll(async () => JSON.stringify(await deviceTexts(page)))
    .toMatch(/cachedTitle\W+Season tickets.*device\/thumbnails/);
  pictures.close();

  await goOffline(page);
  await page.goto('/more/saved');
  await expectCards(page, TICKETS, `Outlet a.*${INJURY}He is day to day.`);
  await expect(cards(page).locator('img')).toHaveJSProperty('naturalWidth', 600);
  await expectAccessible(page);

  await swipe(cards(page).last(), 'left');
  await expectCards(page, TICKETS);
  await button(page, 'Undo').click();
  await expectCards(page, TICKETS, INJURY);

  await button(page, `Remove from Saved: ${TICKETS}`).click();
  await expect(page.getByText('Removed from Saved')).toBeVisible();
  await page.reload();
  await expectCards(page, INJURY);
});

test('muted words, topics and betting leave the Feed until they are unmuted', async ({
  page,
  outlets,
}) => {
  const titles = [INJURY, ODDS, MOCK, TICKETS];
  await outlets.publish(titles.map((title, index) => ({ source: 'a', title, minutesAgo: index })));
  await page.goto('/more/muted');
  await toggle(page, 'Mute Betting').click();
  await page.getByLabel('Word or phrase').fill('?!');
  await button(page, 'Mute').click();
  await expect(page.getByText('Type a word with at least one letter or number.')).toBeVisible();
  await page.getByLabel('Word or phrase').fill(' MOCK draft');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Unmute MOCK draft')).toBeVisible();
  await expect(page.getByLabel('Word or phrase')).toBeFocused();
  await page.getByRole('searchbox').fill('injury');
  await button(page, 'Mute Injuries').click();
  await expect(page.getByText('Muted Injuries')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Unmute Injuries')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Feed', exact: true }).click();
  await expectCards(page, TICKETS);

  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Unmute MOCK draft').click();
  await button(page, 'Unmute Injuries').click();
  await page.getByRole('tab', { name: 'Feed', exact: true }).click();
  await expectCards(page, INJURY, MOCK, TICKETS);
});

test('a device’s data merges into the account, syncs, and leaves at sign-out', async ({
  page: phone,
  newDevice,
  outlets: _team,
  allowConsole,
}) => {
  const fan = await createFan();
  const account = wiredDb().doc(`users/${fan.uid}`);
  // More than one page of the listener, and more than one batch of the merge, with 5 in common.
  const stories = savedStories(560);
  await saveInAccount(fan.uid, stories.slice(0, 505));
  const tablet = await newDevice({ screen: 'tablet' });

  await test.step('signed out, on a phone whose clock is a month fast', async () => {
    await phone.clock.setSystemTime(Date.now() + 30 * DAY);
    await phone.goto('/more/topics');
    await toggle(phone, 'Follow Injuries').click();
    await expectAccessible(phone);
    await phone.getByRole('searchbox').fill('DÉVONTRE');
    await expect(toggle(phone, 'Follow Injuries')).toBeHidden();
    await toggle(phone, "Follow De'Vontre Haldersby").click();
    await saveOnDevice(phone, stories.slice(500));
  });

  await test.step('the merge drops duplicates, and a follow since removed elsewhere', async () => {
    await signIn(tablet, fan);
    await tablet.goto('/more/topics');
    await toggle(tablet, 'Follow Injuries').dblclick();
    await expect
      .poll(async () => (await account.collection('follows').doc('injuries').get()).get('removed'))
      .toBe(true);

    await signIn(phone, fan);
    await phone.goto('/more/saved');
    await expect(phone.getByText('560 stories')).toBeVisible();
    await expect(button(tablet, 'Saved 560')).toBeVisible();
    await expect(toggle(tablet, "Follow De'Vontre Haldersby")).toBeChecked();
    await expect(toggle(tablet, 'Follow Injuries')).not.toBeChecked();
  });

  await test.step('a change made offline outlasts a restart and reaches the tablet', async () => {
    await goOffline(phone);
    await phone.goto('/more/topics');
    await toggle(phone, 'Follow Tavish Okonde').click();
    await phone.reload();
    await expect(toggle(phone, 'Follow Tavish Okonde')).toBeChecked();
    await goOnline(phone);
    await expect(toggle(tablet, 'Follow Tavish Okonde')).toBeChecked();
    await toggle(tablet, 'Follow Tavish Okonde').click();
    await expect(toggle(phone, 'Follow Tavish Okonde')).not.toBeChecked();
  });

  await test.step('a refused change is undone, with the reason', async () => {
    allowConsole(/status of 403/);
    await account.update({ suspendedUntil: Timestamp.fromMillis(Date.now() + 7 * DAY) });
    await toggle(phone, 'Follow Injuries').click();
    await expect(phone.getByText(/undone. Posting paused until/)).toBeVisible();
    await expect(toggle(phone, 'Follow Injuries')).not.toBeChecked();
  });

  await test.step('signing out leaves nothing for the next person', async () => {
    await button(tablet, 'Sign out').click();
    await tablet.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(button(tablet, 'Saved')).toBeVisible();
    await expect(tablet.getByRole('switch', { checked: true })).toHaveCount(0);
    await expect
      .poll(async () => JSON.stringify(await deviceTexts(tablet)))
      .not.toMatch(new RegExp(`savedStories|follows|${fan.uid}`));
  });
});
