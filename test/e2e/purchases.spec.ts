import { expectAccessible } from '../support/accessibility';
import { createFan, signIn } from '../support/accounts';
import { standIn } from '../support/backend';
import { expect, test } from '../support/e2e';
import { manyClusters } from '../support/feed/clusters';
import { openTab, scrollUntil, storeClusters, tap } from '../support/feed/screen';
import { wiredDb } from '../support/wired';

test('ads go with a purchase that outlasts an outage and joins the account, and return with a refund', async ({
  page,
  allowConsole,
}) => {
  await storeClusters(manyClusters(10));
  await page.goto('/');
  await scrollUntil(page, 'Advertisement');
  await tap(page, 'Remove ads');

  for (const [status, message] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'couldn’t complete'],
    ['pending', 'payment is pending'],
  ]) {
    await standIn('POST', `/purchases/next/${status}`);
    await tap(page, 'Buy');
    await expect(page.getByText(message)).toBeVisible();
  }
  await expectAccessible(page);

  allowConsole(/ERR_FAILED/);
  await page.route('**/verifyPurchase', (route) => route.abort());
  await standIn('POST', '/purchases/settle');
  await page.reload();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await page.unroute('**/verifyPurchase');
  await page.reload();
  await expect(page.getByText('Ads are removed')).toBeVisible();

  const fan = await createFan();
  await signIn(page, fan);
  await expect
    .poll(async () => (await wiredDb().doc(`users/${fan.uid}`).get()).get('adsRemoved'))
    .toBe(true);
  await scrollUntil(page, 'Story 9');
  await expect(page.getByTestId('ad')).toHaveCount(0);

  await standIn('POST', '/purchases/refund');
  await openTab(page, 'More');
  await tap(page, 'Remove ads');
  await tap(page, 'Restore purchase');
  await expect(page.getByText('This purchase was refunded')).toBeVisible();
  await openTab(page, 'Feed');
  await expect(page.getByTestId('ad')).toHaveCount(1);
});
