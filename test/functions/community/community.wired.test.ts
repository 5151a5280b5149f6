import { beforeAll, expect, test } from 'vitest';
import { forgetUser } from '../../../functions/src/community/forgetUser';
import {
  addComment,
  addReport,
  addStory,
  addUser,
  dataAt,
  setTag,
} from '../../support/community/documents';
import { call, wipe, wiredDb } from '../../support/wired';

const db = wiredDb();
const hide = { commentId: 'c', action: 'hide' };

beforeAll(wipe);

test('only a moderator, by their user document, may call moderateComment', async () => {
  await Promise.all([addStory(db), addUser(db, 'ann'), addUser(db, 'mod', { role: 'moderator' })]);
  await addComment(db, 'c');
  await addReport(db, 'c', 'ann');
  await expect.poll(() => dataAt(db, 'moderationQueue/c')).toMatchObject({ reportCount: 1 });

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
  await addStory(db, 'other');
  await addComment(db, 'theirs', { clusterId: 'other' });
  await Promise.all([
    addComment(db, 'bobs', { clusterId: 'other', authorId: 'bob' }),
    setTag(db, 'bob', 'rumor', 'other'),
    addReport(db, 'theirs', 'bob'),
  ]);
  const counts = async () => {
    const [story, theirs] = await Promise.all([
      dataAt(db, 'clusters/other'),
      dataAt(db, 'comments/theirs'),
    ]);
    return {
      comments: story?.commentCount,
      rumor: story?.tagCounts.rumor,
      reports: theirs?.reportCount,
    };
  };
  await expect.poll(counts).toEqual({ comments: 2, rumor: 1, reports: 1 });

  await forgetUser(db, 'bob');
  await expect.poll(counts).toEqual({ comments: 1, rumor: 0, reports: 0 });
});
