import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { DELETED_COMMENT } from '@domain/community/comments';
import { acceptedForgeries, EVERYONE, isAllowed, openRules } from '../support/rules';

const { seed, as, whoMay } = await openRules();

const comment = (uid) => ({
  clusterId: 'story',
  authorId: uid,
  authorName: uid,
  body: 'What a catch',
  createdAt: serverTimestamp(),
  status: 'visible',
  reportCount: 0,
});
const post = (db, data) => addDoc(collection(db, 'comments'), data);
const seedComment = (id, status, uid = 'owner') =>
  seed(`comments/${id}`, { ...comment(uid), createdAt: new Date(), status, reportCount: 2 });

describe('reading', () => {
  test.each([
    ['visible', EVERYONE],
    ['hidden', ['owner', 'moderator']],
    ['deleted', ['owner', 'moderator']],
  ])('a %s comment reaches %j', async (status, readers) => {
    await seedComment(status, status);
    expect(await whoMay((db) => getDoc(doc(db, 'comments', status)))).toEqual(readers);
  });

  test.each([
    [{ clusterId: 'story', status: 'visible' }, EVERYONE],
    [{ clusterId: 'story' }, ['moderator']],
    [{ status: 'hidden' }, ['moderator']],
    [{ clusterId: 'story', status: 'hidden', authorId: 'owner' }, ['owner', 'moderator']],
  ])('a query for %j is open to %j', async (filter, readers) => {
    const clauses = Object.entries(filter).map(([field, value]) => where(field, '==', value));
    expect(await whoMay((db) => getDocs(query(collection(db, 'comments'), ...clauses)))).toEqual(
      readers,
    );
  });

  test('a signed-in fan can see that their comment has not arrived', async () => {
    expect(await whoMay((db) => getDoc(doc(db, 'comments/absent')))).toEqual(EVERYONE.slice(1));
  });
});

describe('posting', () => {
  test('needs an account that is not suspended', async () => {
    const callers = [...EVERYONE, 'released', 'deleted'];
    expect(await whoMay((db, uid) => post(db, comment(uid)), callers)).toEqual([
      'owner',
      'other',
      'moderator',
      'released',
    ]);
  });

  test("is never in another fan's name", async () => {
    expect(await whoMay((db) => post(db, comment('owner')))).toEqual(['owner']);
  });

  test.each([null, 'newcomer'])('needs a chosen name, not %j', async (authorName) => {
    expect(await isAllowed(post(as('newcomer'), { ...comment('newcomer'), authorName }))).toBe(
      false,
    );
  });

  test('takes from 1 to 1000 characters, counted as the composer counts them', async () => {
    for (const body of ['!', 'Two\n\nlines', 'é'.repeat(1000), '🏈'.repeat(500)]) {
      expect(await isAllowed(post(as('owner'), { ...comment('owner'), body }))).toBe(true);
    }
  });

  test('takes no forged, extra or missing field', async () => {
    const accepted = await acceptedForgeries((data) => post(as('owner'), data), comment('owner'), [
      { authorId: 'other' },
      { authorName: 'moderator' },
      { body: '' },
      { body: ' \n\t ' },
      { body: 'x'.repeat(1001) },
      { body: ['text'] },
      { clusterId: '' },
      { clusterId: 'story/inner/path' },
      { clusterId: '__reserved__' },
      { createdAt: new Date(0) },
      { status: 'hidden' },
      { reportCount: -3 },
    ]);
    expect(accepted).toEqual([]);
  });
});

describe('changing', () => {
  const blank = (id) => (db) => updateDoc(doc(db, 'comments', id), DELETED_COMMENT);

  test.each(['visible', 'hidden', 'deleted'])(
    'only its author deletes a %s comment',
    async (status) => {
      await seedComment('doomed', status);
      expect(await whoMay(blank('doomed'))).toEqual(['owner']);
      expect(await whoMay((db) => deleteDoc(doc(db, 'comments/doomed')))).toEqual([]);
    },
  );

  test('a suspended author deletes nothing', async () => {
    await seedComment('theirs', 'visible', 'suspended');
    expect(await whoMay(blank('theirs'))).toEqual([]);
  });

  test.each([
    { body: 'Edited' },
    { status: 'visible' },
    { status: 'deleted' },
    { reportCount: 0 },
    { ...DELETED_COMMENT, authorId: 'other' },
    { ...DELETED_COMMENT, extra: true },
  ])('nobody writes %j to a hidden comment', async (change) => {
    await seedComment('held', 'hidden');
    expect(await whoMay((db) => updateDoc(doc(db, 'comments/held'), change))).toEqual([]);
  });

  test.each(['hidden', 'deleted'])('a replay cannot bring a %s comment back', async (status) => {
    await seedComment('replayed', status);
    expect(await whoMay((db, uid) => setDoc(doc(db, 'comments/replayed'), comment(uid)))).toEqual(
      [],
    );
  });
});
