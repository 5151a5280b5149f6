import { beforeEach, expect, test } from 'vitest';
import { forgetUser } from '../../../functions/src/community/forgetUser';
import {
  addComment,
  addReport,
  addStory,
  addUser,
  countsOf,
  dataAt,
  setTag,
} from '../../support/community/documents';
import { call, wipe, wiredDb } from '../../support/wired';

const db = wiredDb();
const hide = { commentId: 'c', action: 'hide' };

beforeEach(async () => {
  await wipe();
  await Promise.all([addStory(db), addUser(db, 'ann'), addUser(db, 'mod', { role: 'moderator' })]);
  await addComment(db, 'c');
  await addReport(db, 'c', 'ann');
  await expect.poll(() => dataAt(db, 'moderationQueue/c')).toMatchObject({ reportCount: 1 });
});

test('only a moderator, by their user document, may call moderateComment', async () => {
  await expect(call('moderateComment', hide)).rejects.toMatchObject({ code: 'unauthenticated' });
  for (const caller of [
    { uid: 'ann' },
    { uid: 'ann', claims: { role: 'moderator' } },
    { uid: 'gone' },
  ]) {
    await expect(call('moderateComment', hide, caller)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  }
  for (const request of [{ ...hide, action: 'ban' }, { ...hide, commentId: 'c/x/y' }, {}]) {
    await expect(call('moderateComment', request, { uid: 'mod' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  }
  expect(await dataAt(db, 'comments/c')).toMatchObject({ status: 'visible' });

  await call('moderateComment', hide, { uid: 'mod' });
  expect(await dataAt(db, 'comments/c')).toMatchObject({ status: 'hidden' });
});

test('the triggers count what a fan writes, and take it back when the fan is forgotten', async () => {
  await Promise.all([addComment(db, 'anns', { authorId: 'ann' }), setTag(db, 'ann', 'rumor')]);
  await expect.poll(() => countsOf(db)).toEqual({ commentCount: 2, tagCounts: { rumor: 1 } });

  await forgetUser(db, 'ann');
  await expect.poll(() => countsOf(db)).toEqual({ commentCount: 1, tagCounts: {} });
  await expect.poll(() => dataAt(db, 'comments/c')).toMatchObject({ reportCount: 0 });
});
