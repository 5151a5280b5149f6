import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import { TAG_TYPES } from '@domain/tags';
import { acceptedForgeries, isAllowed, openRules } from '../support/rules';

const { seed, as, whoMay } = await openRules();

const tag = (userId) => ({
  userId,
  clusterId: 'story',
  type: 'like',
  createdAt: serverTimestamp(),
});
const setTag = (db, uid) => setDoc(doc(db, `tags/story_${uid}`), tag(uid));
const writeOwn = (data) => setDoc(doc(as('owner'), 'tags/story_owner'), data);

test('only its owner sets or replaces a tag, unless suspended or deleted', async () => {
  expect(await whoMay((db) => setTag(db, 'owner'))).toEqual(['owner']);
  expect(await whoMay((db, uid) => setDoc(doc(db, 'tags/story_owner'), tag(uid)))).toEqual([
    'owner',
  ]);
  expect(await whoMay(setTag, ['suspended', 'released', 'deleted'])).toEqual(['released']);
});

test.each(TAG_TYPES)('a tag can be %s', async (type) => {
  expect(await isAllowed(writeOwn({ ...tag('owner'), type }))).toBe(true);
});

test.each(['story', 'story_2_owner', 'else_owner'])('a fan has no second tag at %s', async (id) => {
  expect(await isAllowed(setDoc(doc(as('owner'), 'tags', id), tag('owner')))).toBe(false);
});

test('a tag holds no forged, extra or missing field', async () => {
  const forgeries = [
    { userId: 'other' },
    { clusterId: 'else' },
    { type: 'love' },
    { createdAt: new Date(0) },
  ];
  expect(await acceptedForgeries(writeOwn, tag('owner'), forgeries)).toEqual([]);
});

test('only its owner removes a tag, also twice, and not while suspended', async () => {
  await seed('tags/old_owner', { userId: 'owner' });
  await seed('tags/old_suspended', { userId: 'suspended' });
  expect(await whoMay((db) => deleteDoc(doc(db, 'tags/old_owner')))).toEqual(['owner']);
  expect(await whoMay((db) => deleteDoc(doc(db, 'tags/old_owner')))).toEqual(['owner']);
  expect(await whoMay((db) => deleteDoc(doc(db, 'tags/old_suspended')))).toEqual([]);
});

test.each(['tags', 'countedTags'])(
  'only its owner learns whether one of %s exists',
  async (name) => {
    await seed(`${name}/with_mark_owner`, { userId: 'owner' });
    expect(await whoMay((db) => getDoc(doc(db, name, 'with_mark_owner')))).toEqual(['owner']);
    expect(await whoMay((db) => getDoc(doc(db, name, 'absent_owner')))).toEqual(['owner']);
    expect(await whoMay((db) => getDocs(collection(db, name)))).toEqual([]);
  },
);

test("only their owner lists a fan's tags", async () => {
  const list = (db) => getDocs(query(collection(db, 'tags'), where('userId', '==', 'owner')));
  expect(await whoMay(list)).toEqual(['owner']);
});
