import {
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
import { beforeEach, expect, test } from 'vitest';
import { acceptedForgeries, EVERYONE, isAllowed, openRules } from '../support/rules';

const { seed, as, whoMay } = await openRules();

let commentId;
beforeEach(async () => {
  commentId = crypto.randomUUID();
  await seed(`comments/${commentId}`, { authorId: 'author', status: 'visible' });
});

const report = (reporterId) => ({
  commentId,
  reporterId,
  reason: 'spam',
  createdAt: serverTimestamp(),
  status: 'open',
});
const reportOf = (db, uid = 'owner') => doc(db, `reports/${commentId}_${uid}`);
const file = (db, uid = 'owner') => setDoc(reportOf(db, uid), report(uid));

test('each fan who is not suspended reports a comment once', async () => {
  expect(await whoMay(file, [...EVERYONE, 'deleted'])).toEqual(['owner', 'other', 'moderator']);
  expect(await whoMay(file)).toEqual([]);
  expect(await isAllowed(setDoc(reportOf(as('owner'), '2_owner'), report('owner')))).toBe(false);
});

test("nobody reports in another fan's name", async () => {
  expect(await whoMay((db) => file(db), EVERYONE.toReversed())).toEqual(['owner']);
});

test('a fan cannot report their own comment, or one that does not exist', async () => {
  await seed(`comments/${commentId}`, { authorId: 'owner', status: 'visible' });
  expect(await whoMay(file)).toEqual(['other', 'moderator']);
  commentId = 'absent';
  expect(await whoMay(file)).toEqual([]);
});

test.each(['spam', 'abuse', 'offtopic', 'other'])('the reason can be %s', async (reason) => {
  expect(await isAllowed(setDoc(reportOf(as('owner')), { ...report('owner'), reason }))).toBe(true);
});

test('a report holds no forged, extra or missing field', async () => {
  const write = (data) => setDoc(reportOf(as('owner')), data);
  const accepted = await acceptedForgeries(write, report('owner'), [
    { reporterId: 'other' },
    { commentId: 'else' },
    { reason: 'rival' },
    { createdAt: new Date(0) },
    { status: 'actioned' },
  ]);
  expect(accepted).toEqual([]);
});

test('only its reporter and moderators read a report, or learn that there is none', async () => {
  const readers = ['owner', 'moderator'];
  expect(await whoMay((db) => getDoc(reportOf(db)))).toEqual(readers);
  await file(as('owner'));
  expect(await whoMay((db) => getDoc(reportOf(db)))).toEqual(readers);

  const own = where('reporterId', '==', 'owner');
  expect(await whoMay((db) => getDocs(query(collection(db, 'reports'), own)))).toEqual(readers);
  expect(await whoMay((db) => getDocs(collection(db, 'reports')))).toEqual(['moderator']);
});

test('nobody changes or withdraws a report', async () => {
  await file(as('owner'));
  expect(await whoMay((db) => updateDoc(reportOf(db), { status: 'dismissed' }))).toEqual([]);
  expect(await whoMay((db) => deleteDoc(reportOf(db)))).toEqual([]);
});
