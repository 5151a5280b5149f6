import { expectAccessible } from '../support/accessibility';
import { createFan, mailTo, signIn } from '../support/accounts';
import { expect, test } from '../support/e2e';
import { expectOnDevice, openTab, tap } from '../support/feed/screen';
import { goOffline, goOnline } from '../support/network';

const TEXT = '<b>Please</b> add the Harbor Gazette';

test('feedback survives a failure and a restart, then reaches the mailbox and the staff inbox', async ({
  page,
}) => {
  await page.goto('/more/feedback');
  await tap(page, 'Send');
  await expect(page.getByText('Write between 1 and 2000 characters.')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Add a screenshot');
  await (await chooser).setFiles('src/assets/mark.png');
  await expect(page.getByRole('img', { name: 'Attached screenshot' })).toBeVisible();
  await page.getByLabel('Reply contact (optional)').fill('fan@example.com');
  await page.getByLabel('Your feedback').fill(TEXT);
  await expectAccessible(page);

  await goOffline(page);
  await tap(page, 'Send');
  await expect(page.getByText('Your text is kept')).toBeVisible();
  await expectOnDevice(page, TEXT);
  await goOnline(page);
  await page.reload();
  await tap(page, 'Send');
  await expect(page.getByText('Your feedback was sent')).toBeVisible();
  await expect
    .poll(() => mailTo('feedback@hashmark.test'))
    .toMatchObject([
      {
        replyTo: 'fan@example.com',
        text: expect.stringMatching(/App version: \d+\.\d+\.\d+[^]*<b>Please/),
      },
    ]);

  await signIn(page, await createFan('Mo Derator', 'moderator'));
  await openTab(page, 'More');
  await tap(page, 'Feedback inbox');
  await expect(page.getByRole('article')).toContainText(TEXT);
  await expect(page.getByRole('img', { name: 'Attached screenshot' })).toBeVisible();
  await expectAccessible(page);
});
