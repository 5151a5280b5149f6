import fc from 'fast-check';
import { GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
import { TAG_TYPES } from '@domain/tags';
import { reconcileComment, reconcileTag } from '../../../functions/src/community/counts';
import { reconcileReports } from '../../../functions/src/community/reports';
import {
  addComment,
  addReport,
  addStory,
  countsOf,
  dataAt,
  setTag,
} from '../../support/community/documents';
import { isolatedDb } from '../../support/database';

const now = new Date();
let db: Firestore;

async function freshStory() {
  db = isolatedDb();
  await addStory(db);
}

/** As Cloud Functions does, runs a trigger again if it lost the contest for a document. */
async function deliver(trigger: () => Promise<void>): Promise<void> {
  await trigger().catch((error) =>
    error.code === GrpcStatus.ABORTED ? deliver(trigger) : Promise.reject(error),
  );
}

beforeEach(freshStory);

describe('counts', () => {
  test('a tag is counted, replaced and removed', async () => {
    for (const [type, tagCounts] of [
      ['rumor', { rumor: 1 }],
      ['like', { like: 1 }],
      [null, {}],
    ] as const) {
      await setTag(db, 'ann', type);
      await reconcileTag(db, 'story_ann');
      expect((await countsOf(db)).tagCounts).toEqual(tagCounts);
    }
  });

  test('the same trigger running twice at once counts once', async () => {
    await Promise.all([addComment(db, 'c'), setTag(db, 'ann', 'like')]);
    await Promise.all(
      [1, 2].flatMap(() => [reconcileComment(db, 'c', now), reconcileTag(db, 'story_ann')]),
    );
    expect(await countsOf(db)).toEqual({ commentCount: 1, tagCounts: { like: 1 } });
  });

  test('they end exact however triggers are delayed, repeated and reordered', async () => {
    const fans = ['ann', 'bob', 'cy'];
    const step = fc.record({
      fan: fc.constantFrom(...fans),
      tag: fc.constantFrom(null, ...TAG_TYPES),
      status: fc.constantFrom('visible', 'visible', 'hidden', 'deleted', null),
      triggersFor: fc.array(fc.constantFrom(...fans), { maxLength: 2 }),
    });
    const settle = (fan: string) =>
      Promise.all([reconcileComment(db, fan, now), reconcileTag(db, `story_${fan}`)]);

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 7 }), async (steps) => {
        await freshStory();
        for (const { fan, tag, status, triggersFor } of steps) {
          await setTag(db, fan, tag);
          await (status ? addComment(db, fan, { status }) : db.doc(`comments/${fan}`).delete());
          for (const late of triggersFor) await settle(late);
        }
        for (const fan of fans) await settle(fan);

        const last = [...new Map(steps.map((it) => [it.fan, it])).values()];
        const tagCounts: Record<string, number> = {};
        for (const { tag } of last) if (tag) tagCounts[tag] = (tagCounts[tag] ?? 0) + 1;
        const commentCount = last.filter(({ status }) => status === 'visible').length;
        expect(await countsOf(db)).toEqual({ commentCount, tagCounts });
      }),
      { seed: 4, numRuns: 6 },
    );
  });

  test('300 fans tagging and commenting on one story at once leave exact counts', async () => {
    const fans = Array.from({ length: 300 }, (_, index) => `fan${index}`);
    const triggers = fans.flatMap((fan, index) => [
      addComment(db, fan, { authorId: fan }).then(() => () => reconcileComment(db, fan, now)),
      setTag(db, fan, TAG_TYPES[index % 5]!).then(() => () => reconcileTag(db, `story_${fan}`)),
    ]);
    const pendingTriggers = triggers.values();
    const runWorker = async () => {
      for (const trigger of pendingTriggers) await deliver(await trigger);
    };
    await Promise.all(Array.from({ length: 16 }, runWorker));
    expect(await countsOf(db)).toEqual({
      commentCount: 300,
      tagCounts: { like: 60, must_read: 60, rumor: 60, biased: 60, outdated: 60 },
    });
  }, 180_000);

  test('a comment or tag on no story makes no story, and does not fail its trigger', async () => {
    await addComment(db, 'c', { clusterId: 'nothing' });
    await setTag(db, 'ann', 'like', 'nothing');
    await reconcileComment(db, 'c', now);
    await reconcileTag(db, 'nothing_ann');
    expect(await dataAt(db, 'clusters/nothing')).toBeUndefined();
  });

  test('a comment on a missing cluster is hidden', async () => {
    await addComment(db, 'c', { clusterId: 'nothing' });
    await reconcileComment(db, 'c', now);
    expect(await dataAt(db, 'comments/c')).toMatchObject({ status: 'hidden' });
  });
});

describe('holding for review', () => {
  test.each([{ body: 'what a r3tard' }, { authorName: 'f4gg0t 12' }, { authorName: 'M0derator' }])(
    'a disguised slur or staff name is hidden, queued and not counted (%#)',
    async (fields) => {
      await addComment(db, 'c', fields);
      await reconcileComment(db, 'c', now);
      await reconcileComment(db, 'c', now);
      expect(await dataAt(db, 'comments/c')).toMatchObject({ status: 'hidden' });
      expect(await dataAt(db, 'moderationQueue/c')).toMatchObject({
        ...fields,
        heldFor: 'language',
        status: 'hidden',
      });
      expect((await countsOf(db)).commentCount).toBe(0);
    },
  );

  test('a report that outran the hold stays on record', async () => {
    await addComment(db, 'c', { body: 'what a r3tard' });
    await addReport(db, 'c', 'ann', 'abuse');
    await reconcileReports(db, 'c', now);
    await reconcileComment(db, 'c', now);
    expect(await dataAt(db, 'moderationQueue/c')).toMatchObject({
      heldFor: 'language',
      reportCount: 1,
      reasons: { abuse: 1 },
    });
  });

  test('the eleventh comment in a minute is held, in whatever order the triggers run', async () => {
    const seconds = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 59, 62];
    const at = (second: number) => Timestamp.fromMillis(now.getTime() + second * 1000);
    await Promise.all(
      seconds.map((second) => addComment(db, `at${second}`, { createdAt: at(second) })),
    );
    await addComment(db, 'other', { authorId: 'ann', createdAt: at(59) });

    for (const id of ['other', ...seconds.map((second) => `at${second}`).reverse()])
      await reconcileComment(db, id, now);

    const queue = await db.collection('moderationQueue').get();
    expect(queue.docs.map((entry) => [entry.id, entry.get('heldFor')])).toEqual([
      ['at59', 'flood'],
    ]);
    expect((await countsOf(db)).commentCount).toBe(12);
  });
});
