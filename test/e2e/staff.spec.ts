import { HOUR } from '@domain/time';
import { loadTeam } from '../../admin/team/loadTeam';
import { expectAccessible } from '../support/accessibility';
import { createFan, signIn } from '../support/accounts';
import { expect, test } from '../support/e2e';
import { openTab, tap } from '../support/feed/screen';
import { cutBackend } from '../support/network';
import { wiredDb } from '../support/wired';

test('a moderator sees why a source fails, and which jobs never ran or are overdue', async ({
  page,
  outlets,
}) => {
  const [working, broken] = outlets.team.sources;
  const sources = [working, { ...broken, feedUrl: `${broken.feedUrl}/moved/away` }];
  await loadTeam(wiredDb(), { ...outlets.team, sources });
  await outlets.publish([{ source: 'a', title: 'Kicker signs for two more years' }]);
  const cards = page.getByRole('listitem');

  await page.goto('/more/jobs');
  await expect(page.getByText('For moderators only')).toBeVisible();

  await signIn(page, await createFan('Desk Editor', 'moderator'));
  await openTab(page, 'More');
  await tap(page, /Source health/);
  await expect(page.getByText('1 of 2 healthy')).toBeVisible();
  await expect(cards.nth(0)).toHaveText(/Outlet bFailing.*404.*Last successNever/);
  await expect(cards.nth(1)).toHaveText(/Outlet aHealthy.*Last new item(Just now|\dm ago)/);
  await expectAccessible(page);

  await tap(page, 'Back');
  await tap(page, /Scheduled jobs/);
  await expect(cards).toHaveText([
    /^NewsHealthy/,
    /^ScoresNever ran/,
    /^VideosNever ran/,
    /^RefundsNever ran/,
  ]);
  const startedAt = new Date(Date.now() - 2 * HOUR).toISOString();
  await wiredDb().doc('jobs/pollNews').update({ startedAt });
  await tap(page, 'Refresh');
  await expect(cards.first()).toHaveText(/^NewsOverdue.*Last run2h ago/);
  await expectAccessible(page);

  await cutBackend(page, 'refuse');
  await tap(page, 'Refresh');
  await expect(page.getByText('Couldn’t refresh')).toBeVisible();
  await expect(cards).toHaveCount(4);
});
