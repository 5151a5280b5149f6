import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { User } from '@domain/accounts/user';
import type { InboxMessage } from '../../dev/accounts/inbox';
import { createLogin } from '../../dev/accounts/logins';
import { ports, standIn } from './backend';

export interface TestAccount {
  uid: string;
  email: string;
  displayName: string;
}

/** An account in the wired project, as it stands after a first sign-in. */
export async function createFan(
  displayName = 'Test Fan',
  role: User['role'] = 'fan',
): Promise<TestAccount> {
  // Without the emulators, firebase-admin would turn to the real service.
  ports();
  const email = `${randomUUID().slice(0, 8)}@fans.test`;
  return { uid: await createLogin({ email, displayName, role }), email, displayName };
}

/** What the local SMTP server has received for an address, newest first. */
export async function mailTo(email: string): Promise<InboxMessage[]> {
  return (await standIn('GET', `/accounts/inbox.json?to=${encodeURIComponent(email)}`)).json();
}

/** On the open Sign-in screen, asks for a code and reads it from the inbox. */
export async function askForCode(page: Page, email: string): Promise<string> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).waitFor();
  const [mail] = await mailTo(email.trim().toLowerCase());
  return mail!.text.match(/\d{6}/)![0];
}

/** Goes through the open Sign-in screen until it closes. Without a `uid`, as a newcomer. */
export async function completeSignIn(
  page: Page,
  { uid, email, displayName }: Omit<TestAccount, 'uid'> & { uid?: string },
): Promise<void> {
  const code = await askForCode(page, email);
  await page.getByLabel('Code', { exact: true }).fill(code);
  if (!uid) {
    await page.getByLabel('Display name', { exact: true }).fill(displayName);
    await page.getByRole('checkbox', { name: 'I accept the community terms' }).click();
    await page.getByRole('button', { name: 'Create account' }).click();
  }
  await page.getByRole('heading', { name: 'Sign in', exact: true }).waitFor({ state: 'detached' });
}

/** Starts the app on Sign-in and signs in, which leaves the device on the Feed. */
export async function signIn(page: Page, account: TestAccount): Promise<void> {
  await page.goto('/sign-in');
  await completeSignIn(page, account);
}
