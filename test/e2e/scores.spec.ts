import type { Page } from '@playwright/test';
import { CATALOGUE_PATH } from '@domain/news/catalogue';
import { httpScoresFeed } from '../../functions/src/scores/httpScoresFeed';
import { refreshScores } from '../../functions/src/scores/refreshScores';
import { expectAccessible } from '../support/accessibility';
import { standIn, urlOf } from '../support/backend';
import { expect, test } from '../support/e2e';
import { expectOnDevice } from '../support/feed/screen';
import { goOffline } from '../support/network';
import { clockFrom } from '../support/scores/fixtureFeed';
import { CATALOGUE, at, final, live, report } from '../support/scores/games';
import { runScheduled, wiredDb } from '../support/wired';

test.beforeEach(() => wiredDb().doc(CATALOGUE_PATH).set(CATALOGUE));

/** What the game cards say, from the top of the screen down. */
function gamesOn(page: Page) {
  return expect.poll(() =>
    page
      .getByRole('group')
      .evaluateAll((cards) =>
        cards
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((card) => card.ariaLabel?.replace(/\s/g, ' ')),
      ),
  );
}

/** The job with its real reader, at a chosen minute and without its wait between polls. */
async function pollAt(minute: number, reply: { games?: unknown[]; fault?: string }) {
  await standIn('PUT', '/scores/reply', reply);
  const timeoutMs = reply.fault === 'timeout' ? 50 : undefined;
  const feed = httpScoresFeed(() => urlOf('standIn', '/scores/feed'), timeoutMs);
  return refreshScores(wiredDb(), feed, clockFrom(at(minute)));
}

test('acceptance 10: live scores refresh after 30 s, with the team’s game pinned on top', async ({
  page,
}) => {
  const early = { kickoff: at(-180).toISOString() };
  await standIn('PUT', '/scores/reply', {
    games: [
      report('NYG@PHI', { ...early, ...live(17, 20, 'Q4', '0:20') }),
      report('DAL@WSH', live(7, 3)),
    ],
  });
  await page.goto('/scores');
  await expect(page.getByText('No games yet')).toBeVisible();

  const run = runScheduled('refreshScores');
  await gamesOn(page).toEqual([
    'Cowboys 7, Commanders 3, Q2, 8:00',
    'Giants 17, Eagles 20, Q4, 0:20',
  ]);
  await standIn('PUT', '/scores/reply', {
    games: [
      report('NYG@PHI', { ...early, ...final(17, 23) }),
      report('DAL@WSH', live(7, 10, 'Q2', '7:41')),
    ],
  });
  await run;

  await gamesOn(page).toEqual([
    'Cowboys 7, Commanders 10, Q2, 7:41',
    'Giants 17, Eagles 23, Final, Sun, Nov 16',
  ]);
  await expect(page.getByRole('group').first()).toContainText(
    /Live.*Commanders10Commanders lead by 3/,
  );
  await expectAccessible(page);
});

test('the last scores stay with their time when the provider or the connection fails', async ({
  page,
}) => {
  const playing = (points: number) => ({ games: [report('DAL@WSH', live(7, points))] });
  await page.clock.setSystemTime(at(0));
  await page.goto('/scores');

  for (const [index, fault] of ['timeout', 'error', 'quota', 'html'].entries()) {
    await pollAt(2 * index, playing(index));
    await gamesOn(page).toEqual([`Cowboys 7, Commanders ${index}, Q2, 8:00`]);
    await expect(page.getByText(/^Updated/)).toBeHidden();

    await expect(pollAt(2 * index + 1, { fault })).rejects.toThrow();
    await expect(page.getByText(`Updated 01:0${2 * index} PM`)).toBeVisible();
    await expect(page.getByRole('group')).toContainText(`Cowboys lead by ${7 - index}`);
  }

  await pollAt(8, playing(10));
  await expect(page.getByText('Commanders lead by 3')).toBeVisible();
  await page.getByRole('tab', { name: 'Feed', exact: true }).click();
  const strip = page.getByRole('button', { name: 'Cowboys 7–10 Commanders' });
  await expect(strip).toContainText('Q2');
  await expectAccessible(page);

  await expectOnDevice(page, '"id":"teamGame"');
  await goOffline(page);
  await page.reload();
  await expect(strip).toContainText('Updated 01:08 PM');
  await strip.click();
  await expect(page.getByRole('group')).toContainText(/Last known score.*Commanders lead by 3/);
  await expect(page.getByText('Updated 01:08 PM').last()).toBeVisible();
});

test('Scores opens on the current week, and shows others in the fan’s time zone', async ({
  newDevice,
}) => {
  const wildCard = { phase: 'postseason', week: 1, weekLabel: 'Wild Card' } as const;
  await pollAt(-600, {
    games: [
      report('WSH@GB', { week: 10, ...final(40, 40, 'OT') }),
      report('NYG@PHI', { status: 'postponed' }),
      report('DAL@WSH'),
      ...Array.from({ length: 13 }, (_, index) => report(`A${index}@H${index}`, { week: 12 })),
      report('TBD@TBD', { ...wildCard, kickoff: '2026-01-10T05:00:00Z', kickoffTbd: true }),
    ],
  });
  const page = await newDevice({ timeZone: 'America/Los_Angeles', dark: true });
  await page.clock.setSystemTime(at(-600));
  await page.goto('/scores');
  const thisWeek = ['Cowboys at Commanders, 10:00 AM, Sun, Nov 16', 'Giants at Eagles, Postponed'];
  await gamesOn(page).toEqual(thisWeek);

  await page.getByRole('radio', { name: 'Week 10' }).click();
  await gamesOn(page).toEqual(['Commanders 40, Packers 40, Final/OT, Tie']);
  await page.getByRole('radio', { name: 'Week 12' }).click();
  await expect(page.getByText('Bye week')).toBeVisible();
  await page.getByRole('radio', { name: 'Wild Card' }).click();
  await gamesOn(page).toEqual(['TBD at TBD, TBD, Sat, Jan 10']);
  await page.getByRole('button', { name: 'Back to this week' }).click();
  await gamesOn(page).toEqual(thisWeek);
});
