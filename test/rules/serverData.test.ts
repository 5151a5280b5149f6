import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { EVERYONE, openRules } from '../support/rules';

const { seed, whoMay } = await openRules();

describe.each([
  {
    audience: 'anyone',
    readers: EVERYONE,
    names: 'sources articles clusters topics games weeks videos catalogue status',
  },
  {
    audience: 'moderators',
    readers: ['moderator'],
    names: 'feedback sourceHealth moderationQueue moderationLog',
  },
  {
    audience: 'nobody',
    readers: [],
    names:
      'signInCodes suspensions rateLimits recipients alerts alertPages purchases jobs jobState ' +
      'newsState countedComments anythingElse',
  },
])('written by the server and read by $audience', ({ readers, names }) => {
  test.concurrent.each(names.split(' '))('%s', async (name) => {
    // Named for a fan and holding their id, which must give them no say over it.
    await seed(`${name}/owner`, { userId: 'owner', commentCount: 0 });

    expect({
      get: await whoMay((db) => getDoc(doc(db, name, 'owner'))),
      list: await whoMay((db) => getDocs(collection(db, name))),
      create: await whoMay((db, uid) => setDoc(doc(db, name, 'new'), { userId: uid })),
      update: await whoMay((db) => updateDoc(doc(db, name, 'owner'), { commentCount: 1 })),
      delete: await whoMay((db) => deleteDoc(doc(db, name, 'owner'))),
    }).toEqual({ get: readers, list: readers, create: [], update: [], delete: [] });
  });
});

test('a claim that outlasts a demotion opens nothing', async () => {
  const callers = ['moderator', 'demoted', 'deleted'];
  expect(await whoMay((db) => getDocs(collection(db, 'feedback')), callers)).toEqual(['moderator']);
});
