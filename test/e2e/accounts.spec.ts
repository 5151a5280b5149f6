import { mkdir, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { restoreSessions } from '../../dev/accounts/restoreSessions';
import { expectAccessible } from '../support/accessibility';
import { askForCode, completeSignIn, createFan, signIn } from '../support/accounts';
import { urlOf } from '../support/backend';
import { expect, test } from '../support/e2e';
import { cutBackend, goOffline, goOnline } from '../support/network';
import { wiredAuth, wiredDb } from '../support/wired';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const everythingStored = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('a newcomer corrects their slips, takes a name and stays signed in offline', async ({
  page,
  allowConsole,
}) => {
  allowConsole(/status of 403.*verifyCode/);
  await page.goto('/more');
  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill('rookie@fans');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter an address like you@example.com.');

  const code = await askForCode(page, ' Rookie@Fans.test');
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code isn’t right. 4 tries left.');
  await expectAccessible(page);
  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await field(page, 'Display name').fill('Al');
  await page.getByRole('checkbox').click();
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 3 characters.');
  await expectAccessible(page);
  await field(page, 'Display name').fill('Rookie');
  await button(page, 'Create account').click();

  await button(page, 'Change display name').click();
  await field(page, 'Display name').fill('Veteran');
  await button(page, 'Save').click();
  await expect(page.getByText('Veteran')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await button(page, 'Change display name').click();
  await expect(field(page, 'Display name')).toHaveValue('Veteran');
  await field(page, 'Display name').fill('Captain');
  await button(page, 'Save').click();
  await expect(page.getByText('Check your connection')).toBeVisible();
  await goOnline(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Captain')).toBeVisible();
});

test('signing out on a dead connection warns of unsent changes and leaves nothing', async ({
  page,
  outlets,
}) => {
  await outlets.publish([{ source: 'a', title: 'Kicker signs for two more years' }]);
  const fan = await createFan('Section 114');
  await signIn(page, fan);
  await page.goto('/more/topics');
  const follow = page.getByRole('switch', { name: 'Follow Injuries' });
  await follow.waitFor();

  await cutBackend(page, 'hang');
  await page.reload();
  await follow.click();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change hasn’t been sent yet')).toBeVisible();
  expect(await everythingStored(page)).toContain(fan.displayName);
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await goOnline(page);
  await page.goto('/more/topics');
  await expect(follow).not.toBeChecked();
  const traces = new RegExp([fan.uid, fan.email, fan.displayName].join('|'));
  await expect.poll(() => everythingStored(page)).not.toMatch(traces);
});

test('lost credentials sign the fan out, and the unsent change is sent after the next sign-in', async ({
  page,
  outlets: _team,
}) => {
  const fan = await createFan();
  await signIn(page, fan);
  await page.goto('/more/topics');
  const followSwitch = page.getByRole('switch', { name: 'Follow Injuries' });
  await followSwitch.waitFor();
  await goOffline(page);
  await followSwitch.click();

  await page.evaluate(() => {
    const authKeys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser'));
    authKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await expect(followSwitch).not.toBeChecked();

  await page.getByRole('status').getByRole('button', { name: 'Sign in' }).click();
  await goOnline(page);
  await completeSignIn(page, fan);
  await expect(followSwitch).toBeChecked();
  const followDocument = wiredDb().doc(`users/${fan.uid}/follows/injuries`);
  await expect.poll(async () => (await followDocument.get()).get('removed')).toBe(false);
});

test('restoreSessions resets the revocation time to its exported value', async () => {
  const { uid } = await createFan();
  const snapshotDirectory = test.info().outputPath('snapshot');
  await mkdir(`${snapshotDirectory}/auth_export`, { recursive: true });
  const accountsExport = JSON.stringify({ users: [{ localId: uid, validSince: '60' }] });
  await writeFile(`${snapshotDirectory}/auth_export/accounts.json`, accountsExport);
  await wiredAuth().revokeRefreshTokens(uid);

  await restoreSessions(snapshotDirectory, urlOf('auth'));
  const { tokensValidAfterTime } = await wiredAuth().getUser(uid);
  expect(tokensValidAfterTime).toBe('Thu, 01 Jan 1970 00:01:00 GMT');
});

test('a suspension shows at once, and outlasts a deletion that signs every device out', async ({
  page,
  newDevice,
}) => {
  const { uid, email } = await createFan('Hothead');
  const tablet = await newDevice({ screen: 'tablet' });
  for (const device of [page, tablet]) {
    await device.goto('/more');
    await button(device, 'Sign in').click();
    await completeSignIn(device, { uid, email, displayName: 'Hothead' });
  }
  const notice = page.getByText('Posting paused until Nov 8, 2099');
  await wiredDb()
    .doc(`users/${uid}`)
    .update({ suspendedUntil: new Date('2099-11-08T18:00Z') });
  await expect(notice).toBeVisible();

  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(button(tablet, 'Sign in')).toBeVisible();
  expect((await wiredAuth().listUsers()).users).toEqual([]);

  await button(page, 'Sign in').click();
  await completeSignIn(page, { email, displayName: 'Fresh Start' });
  await expect(page.getByText('Fresh Start')).toBeVisible();
  await expect(notice).toBeVisible();
});

test('the public pages link to each other and are accessible', async ({ page }) => {
  await page.goto(urlOf('standIn', '/site/about.html'));
  for (const name of ['Terms', 'Privacy', 'Contact', 'Delete account', 'About']) {
    const link = page.getByRole('navigation').getByRole('link', { name });
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await expectAccessible(page);
  }
});
