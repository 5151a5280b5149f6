import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import { MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '@domain/accounts/displayName';
import { EVERYONE, isAllowed, openRules } from '../support/rules';

const { as, whoMay } = await openRules();
const rename = (db, uid, displayName: unknown = 'New Name') =>
  updateDoc(doc(db, 'users', uid), { displayName });

test('only its owner reads a user document, and nobody lists them', async () => {
  expect(await whoMay((db) => getDoc(doc(db, 'users/owner')))).toEqual(['owner']);
  expect(await whoMay((db) => getDoc(doc(db, 'users/suspended')))).toEqual(['suspended']);
  expect(await whoMay((db) => getDocs(collection(db, 'users')))).toEqual([]);
});

test('a device can learn that its account was deleted', async () => {
  expect((await getDoc(doc(as('deleted'), 'users/deleted'))).exists()).toBe(false);
});

test('only its owner changes a name, and not while suspended', async () => {
  expect(await whoMay((db) => rename(db, 'owner'))).toEqual(['owner']);
  expect(await whoMay(rename, ['suspended', 'released'])).toEqual(['released']);
});

test('a newcomer cannot set a name directly, which would bypass the terms', async () => {
  expect(await isAllowed(rename(as('newcomer'), 'newcomer'))).toBe(false);
});

test.each([
  ['x'.repeat(MIN_NAME_LENGTH), true],
  ['x'.repeat(MAX_NAME_LENGTH), true],
  ["D'André 🏈 #17", true],
  ['x'.repeat(MIN_NAME_LENGTH - 1), false],
  ['x'.repeat(MAX_NAME_LENGTH + 1), false],
  ['    ', false],
  [' Padded ', false],
  ['Two\nlines', false],
  ['Back\u202ewards', false],
  [null, false],
  [12345, false],
])('the name %j is allowed: %s', async (name, allowed) => {
  expect(await isAllowed(rename(as('owner'), 'owner', name))).toBe(allowed);
});

test.each([
  ['role', 'moderator', ['owner', 'suspended', 'demoted']],
  ['role', 'fan', ['moderator']],
  ['adsRemoved', true, EVERYONE],
  ['suspendedUntil', null, ['suspended', 'released']],
  ['suspendedUntil', deleteField(), EVERYONE],
  ['createdAt', new Date(0), EVERYONE],
  ['termsAcceptedAt', new Date(0), EVERYONE],
  ['extra', true, EVERYONE],
])('nobody changes their own %s, alone or with a new name', async (field, value, callers) => {
  for (const change of [{ [field]: value }, { [field]: value, displayName: 'Disguise' }]) {
    expect(await whoMay((db, uid) => updateDoc(doc(db, 'users', uid), change), callers)).toEqual(
      [],
    );
  }
});

test.each([{ role: 'moderator' }, { adsRemoved: true }, { suspendedUntil: new Date(9e12) }])(
  'not even a moderator writes %j to a fan',
  async (change) => {
    expect(await whoMay((db) => updateDoc(doc(db, 'users/owner'), change))).toEqual([]);
  },
);

test('nobody creates or deletes a user document', async () => {
  const user = { displayName: 'Returner', role: 'fan', suspendedUntil: null, adsRemoved: false };
  expect(await isAllowed(setDoc(doc(as('deleted'), 'users/deleted'), user))).toBe(false);
  expect(await whoMay((db, uid) => deleteDoc(doc(db, 'users', uid)))).toEqual([]);
});

test('a fan keeps no collection of their own invention', async () => {
  expect(await whoMay((db) => setDoc(doc(db, 'users/owner/notes/a'), { text: 'a' }))).toEqual([]);
});
