import type { Firestore } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
import { DELETED_COMMENT } from '@domain/community/comments';
import type { ModerationAction, ReportReason } from '@domain/community/moderation';
import { reconcileComment, reconcileTag } from '../../../functions/src/community/counts';
import { forgetUser } from '../../../functions/src/community/forgetUser';
import { applyDecision } from '../../../functions/src/community/moderate';
import { reconcileReports } from '../../../functions/src/community/reports';
import {
  aComment,
  addComment,
  addReport,
  addStory,
  addUser,
  countsOf,
  dataAt,
  setTag,
} from '../../support/community/documents';
import { isolatedDb } from '../../support/database';

const now = new Date('2027-01-10T18:00:00Z');
let db: Firestore;

async function runTriggers(id = 'c') {
  await reconcileReports(db, id, now);
  await reconcileComment(db, id, now);
}

async function report(fans: string[], reason?: ReportReason) {
  for (const fan of fans) await addReport(db, 'c', fan, reason);
  await runTriggers();
}

async function decide(action: ModerationAction, commentId = 'c') {
  await applyDecision(db, 'mod', { commentId, action }, now);
  await runTriggers(commentId);
}

async function standing() {
  const { status, reportCount } = (await dataAt(db, 'comments/c'))!;
  const queued = Boolean(await dataAt(db, 'moderationQueue/c'));
  return { status, reportCount, queued, commentCount: (await countsOf(db)).commentCount };
}

const all = async (name: string) => (await db.collection(name).get()).docs.map((it) => it.data());
const reportStatuses = async () => (await all('reports')).map(({ status }) => status);

beforeEach(async () => {
  db = isolatedDb();
  await Promise.all([addStory(db), addUser(db, 'author'), addComment(db, 'c')]);
  await runTriggers();
});

describe('reports', () => {
  test('the first queues a comment, two leave it up, and the third hides it', async () => {
    await report(['ann']);
    expect(await standing()).toEqual({
      status: 'visible',
      reportCount: 1,
      queued: true,
      commentCount: 1,
    });
    await report(['bob']);
    await runTriggers();
    expect(await standing()).toEqual({
      status: 'visible',
      reportCount: 2,
      queued: true,
      commentCount: 1,
    });
    await report(['cy'], 'abuse');
    expect(await standing()).toEqual({
      status: 'hidden',
      reportCount: 3,
      queued: true,
      commentCount: 0,
    });
    expect(await dataAt(db, 'moderationQueue/c')).toMatchObject({
      body: 'About time.',
      status: 'hidden',
      reportCount: 3,
      reasons: { spam: 2, abuse: 1 },
    });
  });

  test('triggers that run at once leave an exact count', async () => {
    await Promise.all(
      ['ann', 'bob', 'cy'].map((fan) =>
        addReport(db, 'c', fan).then(() => reconcileReports(db, 'c', now)),
      ),
    );
    expect(await standing()).toMatchObject({ status: 'hidden', reportCount: 3 });
  });

  test('a report that arrives after a moderator hid the comment does not queue it again', async () => {
    await report(['ann']);
    await decide('hide');
    await report(['bob']);
    expect(await standing()).toMatchObject({ status: 'hidden', queued: false });
    expect(await reportStatuses()).toEqual(['actioned', 'actioned']);
  });
});

describe('decisions', () => {
  test('hide takes the comment down, closes its reports and is logged', async () => {
    await report(['ann']);
    await decide('hide');
    expect(await standing()).toEqual({
      status: 'hidden',
      reportCount: 0,
      queued: false,
      commentCount: 0,
    });
    expect(await dataAt(db, 'users/author')).toMatchObject({ suspendedUntil: null });
    expect(await all('moderationLog')).toEqual([
      {
        action: 'hide',
        commentId: 'c',
        userId: 'author',
        moderatorId: 'mod',
        createdAt: now.toISOString(),
      },
    ]);
  });

  test('dismiss restores the comment, and it takes three new reports to hide it again', async () => {
    await report(['ann', 'bob', 'cy']);
    await decide('dismiss');
    expect(await standing()).toEqual({
      status: 'visible',
      reportCount: 0,
      queued: false,
      commentCount: 1,
    });
    expect(await reportStatuses()).toEqual(['dismissed', 'dismissed', 'dismissed']);
    await report(['di', 'ed']);
    expect(await standing()).toMatchObject({ status: 'visible', reportCount: 2, queued: true });
    await report(['flo']);
    expect(await standing()).toMatchObject({ status: 'hidden' });
  });

  test('a held comment that a moderator restores is not held again', async () => {
    await addComment(db, 'held', { body: 'what a r3tard' });
    await runTriggers('held');
    await decide('dismiss', 'held');
    expect(await dataAt(db, 'comments/held')).toMatchObject({ status: 'visible' });
    expect((await countsOf(db)).commentCount).toBe(2);
  });

  test('a comment dismissed before its delayed trigger runs stays visible', async () => {
    await addComment(db, 'delayed', { body: 'what a r3tard' });
    await addReport(db, 'delayed', 'ann');
    await reconcileReports(db, 'delayed', now);
    await decide('dismiss', 'delayed');
    expect(await dataAt(db, 'comments/delayed')).toMatchObject({ status: 'visible' });
    expect((await countsOf(db)).commentCount).toBe(2);
  });

  test('repeated report triggers do not hide a dismissed comment again', async () => {
    await report(['ann', 'bob', 'cy']);
    await decide('dismiss');
    await runTriggers();
    await runTriggers();
    expect(await standing()).toMatchObject({ status: 'visible', queued: false, commentCount: 1 });
  });

  test('a comment that its author deleted can still be reviewed, but never restored', async () => {
    await report(['ann']);
    await db.doc('comments/c').update(DELETED_COMMENT);
    await reconcileComment(db, 'c', now);
    expect(await dataAt(db, 'moderationQueue/c')).toMatchObject({
      status: 'deleted',
      body: 'About time.',
    });
    await decide('dismiss');
    expect(await standing()).toEqual({
      status: 'deleted',
      reportCount: 0,
      queued: false,
      commentCount: 0,
    });
  });

  test('suspend pauses the author for seven days and hides the comment', async () => {
    await report(['ann']);
    await decide('suspend');
    expect((await dataAt(db, 'users/author'))?.suspendedUntil.toDate()).toEqual(
      new Date('2027-01-17T18:00:00Z'),
    );
    expect(await standing()).toEqual({
      status: 'hidden',
      reportCount: 0,
      queued: false,
      commentCount: 0,
    });
  });

  test('a second decision on the same comment is refused and changes nothing', async () => {
    await report(['ann']);
    await decide('hide');
    await expect(decide('dismiss')).rejects.toMatchObject({ code: 'not-found' });
    expect(await standing()).toMatchObject({ status: 'hidden' });
    expect(await all('moderationLog')).toHaveLength(1);
  });
});

describe('a deleted account', () => {
  test('leaves no text, name, tag or report, and exact counts', async () => {
    await report(['ann']);
    await addComment(db, 'theirs', { authorId: 'ann', authorName: 'Ann', body: 'Stays.' });
    await addReport(db, 'theirs', 'author');
    await Promise.all([setTag(db, 'author', 'like'), setTag(db, 'ann', 'like')]);
    const runAllTriggers = async () => {
      for (const id of ['c', 'theirs']) await runTriggers(id);
      for (const id of ['story_author', 'story_ann']) await reconcileTag(db, id);
    };
    await runAllTriggers();

    await forgetUser(db, 'author');
    await forgetUser(db, 'author');
    await runAllTriggers();

    expect(await countsOf(db)).toEqual({ commentCount: 1, tagCounts: { like: 1 } });
    expect(await dataAt(db, 'comments/theirs')).toMatchObject({ body: 'Stays.', reportCount: 0 });
    expect(await all('moderationQueue')).toEqual([]);
    const left = await Promise.all(['comments', 'tags', 'reports'].map(all));
    expect(JSON.stringify(left)).not.toMatch(/"author"|Dockside Dee|About time/);
  });

  test('has every comment blanked, however many there are', async () => {
    const batch = db.batch();
    for (let index = 0; index < 450; index++) batch.set(db.doc(`comments/${index}`), aComment());
    await batch.commit();
    await forgetUser(db, 'author');
    expect(new Set((await all('comments')).map(({ body }) => body))).toEqual(new Set(['']));
  });
});
