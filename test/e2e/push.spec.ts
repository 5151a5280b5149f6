import type { Page } from '@playwright/test';
import type { PushMessage } from '@domain/push/message';
import { DEVICE_ID_KEY } from '../../dev/push/relay';
import { accountRecipient } from '../../functions/src/push/recipient';
import { expectAccessible } from '../support/accessibility';
import { createFan, signIn } from '../support/accounts';
import { standIn, urlOf } from '../support/backend';
import { expect, test } from '../support/e2e';
import { INJURY, NEWS, PARKING, SIGNING } from '../support/feed/news';
import { card, openTab, sheet, shownText, tap } from '../support/feed/screen';
import { longPress } from '../support/gestures';
import { goOffline, goOnline } from '../support/network';
import { triggersSettled, wiredDb } from '../support/wired';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name });
const articleHeadline = (page: Page) => page.frameLocator('iframe').getByRole('heading');
const setPermission = (permission: string) =>
  standIn('POST', '/push/devices/phone/permission', { permission });

async function pushedHeadlines() {
  await triggersSettled();
  const messages: PushMessage[] = await (
    await standIn('GET', '/push/devices/phone/messages')
  ).json();
  return messages.map(({ body }) => body);
}

/** Waits until the server has one recipient with a device, and it is like this. */
function expectRegistered(recipient: object) {
  const registered = async () =>
    (await wiredDb().collection('recipients').get()).docs
      .map((doc) => doc.data())
      .filter(({ devices }) => devices.length > 0);
  return expect.poll(registered).toMatchObject([recipient]);
}

test.beforeEach(async ({ page }) => {
  const nameDevice = (key: string) => window === top && localStorage.setItem(key, 'phone');
  await page.addInitScript(nameDevice, DEVICE_ID_KEY);
});

test('acceptance 5: a staff flag brings one push, and tapping it opens the Article', async ({
  page,
  newDevice,
  outlets,
}) => {
  await outlets.publish(NEWS);
  await page.goto('/');
  await longPress(shownText(page, PARKING.title));
  await expect(sheet(page)).not.toContainText('Flag as breaking');
  await tap(sheet(page), /Block this source/);
  await openTab(page, 'More');
  await tap(page, /Notifications/);
  await toggle(page, 'Allow notifications').tap();
  await expect(toggle(page, 'Breaking news')).toBeChecked();
  await expectAccessible(page);
  await expectRegistered({ audiences: ['breaking'], interests: { blockedSourceIds: ['a'] } });

  const staff = await newDevice();
  await signIn(staff, await createFan('Desk Editor', 'moderator'));
  await tap(card(staff, 'Brandvold'), 'Story actions');
  await tap(sheet(staff), /Flag as breaking/);
  await expect(staff.getByText('Flag as breaking?')).toBeVisible();
  expect(await pushedHeadlines()).toEqual([]);
  await tap(staff, 'Flag story');

  const unblocked = SIGNING[1].title;
  await tap(page.getByRole('alert'), `Breaking · Outlet b ${unblocked}`);
  await expect(articleHeadline(page)).toHaveText(unblocked);

  await expect(card(staff, 'Brandvold')).toContainText('Breaking');
  await tap(card(staff, 'Brandvold'), 'Story actions');
  await tap(sheet(staff), /Push this breaking story/);
  await tap(staff, 'Flag story');
  await expect(staff.getByText('This story has already been pushed.')).toBeVisible();
  expect(await pushedHeadlines()).toEqual([unblocked]);

  // Leaving for the notification centre closes the app, so this tap starts it cold.
  await page.goto(urlOf('standIn', '/push'));
  await tap(page, /Brandvold/);
  await expect(articleHeadline(page)).toHaveText(unblocked);
  await tap(page, 'Back');
  await expect(card(page, 'Brandvold')).toContainText('Breaking');
});

test('topic alerts need permission, follow the fan into an account, and end with an offline sign-out', async ({
  page,
  outlets,
}) => {
  await outlets.publish([]);
  await setPermission('denied');
  await page.goto('/more/topics');
  const notify = toggle(page, 'Notify me about Injuries');
  await notify.tap();
  await expect(shownText(page, 'Notifications are blocked')).toBeVisible();
  await expect(notify).not.toBeChecked();

  await setPermission('granted');
  await notify.tap();
  await expect(notify).toBeChecked();
  await expect(shownText(page, 'Notifications are blocked')).toBeHidden();
  await expectRegistered({ audiences: ['topic:injuries'] });
  await outlets.publish([INJURY, PARKING]);
  await expect(page.getByRole('alert')).toContainText(`Injuries · Outlet b${INJURY.title}`);

  const fan = await createFan();
  await signIn(page, fan);
  const accountAudiences = async () =>
    (await accountRecipient(wiredDb(), fan.uid).get()).get('audiences');
  await expect.poll(accountAudiences).toEqual(['topic:injuries']);
  await expectRegistered({ audiences: ['topic:injuries'] });

  await openTab(page, 'More');
  await goOffline(page);
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), /^Sign out/);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await goOnline(page);
  await expect.poll(accountAudiences).toEqual([]);
  await outlets.publish([{ source: 'c', title: 'Backup guard lands on IR' }]);
  expect(await pushedHeadlines()).toEqual([INJURY.title]);
});
