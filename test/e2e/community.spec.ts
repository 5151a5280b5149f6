import type { Locator } from '@playwright/test';
import { completeSignIn, createFan, signIn } from '../support/accounts';
import { expectAccessible } from '../support/accessibility';
import { addComment, addReport, addStory, dataAt, setTag } from '../support/community/documents';
import {
  button,
  chooseForComment,
  commentSaying,
  composer,
  post,
  tagPill,
  THREAD_PATH,
} from '../support/community/flows';
import { expect, test } from '../support/e2e';
import { goOffline, goOnline } from '../support/network';
import { triggersSettled, wiredDb } from '../support/wired';

const storedBodies = async () =>
  (await wiredDb().collection('comments').orderBy('createdAt').get()).docs.map((it) =>
    it.get('body'),
  );

/** Notes every text that an element shows from now on, however briefly. */
async function recordTexts(element: Locator) {
  const record = await element.evaluateHandle((node: HTMLElement) => {
    const texts: string[] = [];
    const note = () => {
      const text = node.textContent.replace(/[^\w ]/g, '').trim();
      if (text !== texts.at(-1)) texts.push(text);
    };
    new MutationObserver(note).observe(node, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    note();
    return texts;
  });
  return () => record.jsonValue();
}

test('acceptance 6: posting while signed out opens Sign-in, then the draft appears live on a second device', async ({
  page,
  newDevice,
}) => {
  const text = '<b>Finally</b> & about time';
  const second = await newDevice({ screen: 'tablet', dark: true });
  await addStory(wiredDb());
  await Promise.all([page.goto(THREAD_PATH), second.goto(THREAD_PATH)]);
  await expect(second.getByText('No comments yet')).toBeVisible();

  await post(page, 'what a retard');
  await expect(page.getByRole('alert')).toContainText('Slurs aren’t allowed');
  await composer(page).fill('x'.repeat(1001));
  await expect(button(page, 'Post')).toBeDisabled();

  await post(page, text);
  await completeSignIn(page, { email: 'new@fans.test', displayName: 'Anchor Annie' });
  await expect(commentSaying(second, text)).toContainText('Anchor Annie');
  await expect(commentSaying(page, text)).toHaveCount(1);
  await expect(composer(page)).toBeEmpty();
  await expect(page.getByText('1 comment', { exact: true })).toBeVisible();
  await expectAccessible(second);

  await chooseForComment(page, text, 'Delete comment');
  await button(page, 'Delete').click();
  for (const device of [page, second])
    await expect(device.getByText('No comments yet')).toBeVisible();
});

test('acceptance 7: a blocked user’s comments vanish for the blocker and remain for others', async ({
  page,
  newDevice,
}) => {
  const [ann, other] = await Promise.all([createFan('Ann'), newDevice(), addStory(wiredDb())]);
  await addComment(wiredDb(), 'first', {
    authorId: 'b',
    authorName: 'User B',
    body: 'Sell the team',
  });
  await addComment(wiredDb(), 'second', { body: 'Give him a chance' });
  await Promise.all([page.goto(THREAD_PATH), other.goto(THREAD_PATH)]);

  await chooseForComment(page, 'Sell the team', 'Block user');
  await completeSignIn(page, ann);
  await addComment(wiredDb(), 'third', { authorId: 'b', authorName: 'User B', body: 'I mean it' });
  await addComment(wiredDb(), 'fourth', { body: 'No need for that' });
  await expect(commentSaying(page, 'No need for that')).toBeVisible();
  await expect(commentSaying(page, 'User B')).toHaveCount(0);
  await expect(commentSaying(other, 'User B')).toHaveCount(2);

  await page.goto('/more/blocked-users');
  await button(page, /^Unblock/).click();
  await expect(page.getByText('Unblocked User B')).toBeVisible();
  await page.goto(THREAD_PATH);
  await expect(commentSaying(page, 'User B')).toHaveCount(2);
});

test('acceptance 8: three reports hide a comment and put it in the Moderation queue', async ({
  page,
  newDevice,
}) => {
  const text = 'Cheap tickets, message me';
  await addStory(wiredDb());
  await addComment(wiredDb(), 'advert', { body: text });
  const reportAs = async (name: string, reason: string) => {
    const [fan, device] = await Promise.all([createFan(name), newDevice()]);
    await device.goto(THREAD_PATH);
    await chooseForComment(device, text, 'Report', reason);
    await completeSignIn(device, fan);
    await expect(device.getByText('Reported. A moderator will take a look.')).toBeVisible();
    return device;
  };

  const [reader] = await Promise.all([
    reportAs('Ann', 'Spam'),
    createFan('Line Judge', 'moderator').then((it) => signIn(page, it)),
  ]);
  await Promise.all([reportAs('Bob', 'Spam'), page.goto('/more/moderation')]);
  const card = commentSaying(page, text);
  await expect(card).toContainText(/Visible.*2 reports/);
  await expect(commentSaying(reader, text)).toBeVisible();

  await reportAs('Cyd', 'Off topic');
  await expect(commentSaying(reader, text)).toBeHidden();
  await expect(card).toContainText(/Hidden.*3 reports.*Spam ×2.*Off topic.*Teo Marsh/);
  await expectAccessible(page);

  await button(card, 'Dismiss').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect(commentSaying(reader, text)).toBeVisible();
});

test('acceptance 9: a tag raises its count by one, and tapping it again takes it back', async ({
  page,
  outlets,
}) => {
  const [clusterId] = await outlets.publish([{ source: 'a', title: 'Admirals weigh a trade' }]);
  const [fan] = await Promise.all([createFan(), setTag(wiredDb(), 'other', 'rumor', clusterId)]);
  const counted = (counts: object) =>
    expect
      .poll(async () => (await dataAt(wiredDb(), `clusters/${clusterId}`))?.tagCounts)
      .toEqual(counts);
  await page.goto(`/story/${clusterId}`);
  const rumor = tagPill(page, 'Rumor');
  await expect(rumor).toHaveAccessibleName('Rumor 1');
  const shown = await recordTexts(rumor);

  await rumor.click();
  await completeSignIn(page, fan);
  await expect(rumor).toBeChecked();
  await counted({ rumor: 2 });
  await rumor.click();
  await expect(rumor).not.toBeChecked();
  await counted({ rumor: 1 });

  // Faster than the server counts. A different tag replaces the first.
  await rumor.click();
  // A click could scroll Like to Rumor's position, and would then count as a double tap.
  await tagPill(page, 'Like').press('Space');
  await counted({ rumor: 1, like: 1 });
  await setTag(wiredDb(), 'third', 'like', clusterId);
  await expect(tagPill(page, 'Like')).toHaveAccessibleName('Like 2');
  expect(await shown()).toEqual(['Rumor 1', 'Rumor 2', 'Rumor 1', 'Rumor 2', 'Rumor 1']);

  await button(page, 'Back').click();
  await expect(rumor).toBeHidden();
  await expect(page.getByText('Like 2').filter({ visible: true })).toBeVisible();
});

test('comments and a tag made offline wait through a restart, and are sent once, in order', async ({
  page,
  outlets,
}) => {
  const [clusterId] = await outlets.publish([{ source: 'a', title: 'Admirals weigh a trade' }]);
  await signIn(page, await createFan());
  await page.getByText('Admirals weigh a trade').click();
  await expect(tagPill(page, 'Like')).toBeVisible();

  await goOffline(page);
  await tagPill(page, 'Like').click();
  await expect(tagPill(page, 'Like')).toHaveAccessibleName('Like 1');
  await button(page, /\d comments?$/).click();
  for (const text of ['From the tunnel', 'Still in the tunnel']) {
    await post(page, text);
    await expect(commentSaying(page, text)).toContainText('Will send when online');
  }
  await composer(page).fill('Half a thought');
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByText('Will send when online')).toHaveCount(2);
  await expect(composer(page)).toHaveValue('Half a thought');

  await goOnline(page);
  await expect(button(page, /^Options/)).toHaveCount(2);
  await triggersSettled();
  expect(await storedBodies()).toEqual(['From the tunnel', 'Still in the tunnel']);
  await expect
    .poll(() => dataAt(wiredDb(), `clusters/${clusterId}`))
    .toMatchObject({ commentCount: 2, tagCounts: { like: 1 } });
});

test('a suspended fan is told until when, and their refused comment returns as a draft', async ({
  page,
  newDevice,
  allowConsole,
}) => {
  allowConsole(/status of 403/);
  const [fan, judge, staff] = await Promise.all([
    createFan('Salty'),
    createFan('Line Judge', 'moderator'),
    newDevice(),
    addStory(wiredDb()),
  ]);
  await page.goto(THREAD_PATH);
  await post(page, 'You are all clowns');
  await Promise.all([completeSignIn(page, fan), signIn(staff, judge)]);
  await expect(button(page, /^Options/)).toBeVisible();
  const [insult] = await wiredDb().collection('comments').listDocuments();
  await addReport(wiredDb(), insult!.id, 'ann', 'abuse');

  await goOffline(page);
  await post(page, 'And another thing');
  await staff.goto('/more/moderation');
  await button(staff, 'Suspend').click();
  const question = staff.getByRole('dialog');
  const [, until] = (await question.innerText()).match(/until (\w+ \d+, \d{4})/)!;
  await button(question, 'Suspend').click();
  await expect(staff.getByText('Nothing to review')).toBeVisible();

  await goOnline(page);
  await expect(page.getByText(`kept as a draft. Posting paused until ${until}`)).toBeVisible();
  await expect(page.getByText(`Posting paused until ${until}`, { exact: true })).toBeVisible();
  await expect(composer(page)).toBeHidden();
  await expect(page.getByRole('article')).toHaveText([
    /You are all clowns.*Hidden from other fans/,
  ]);

  await wiredDb().doc(`users/${fan.uid}`).update({ suspendedUntil: null });
  await expect(composer(page)).toHaveValue('And another thing');
  expect(await storedBodies()).toEqual(['You are all clowns']);
});
