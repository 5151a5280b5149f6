import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  writeBatch,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { acceptedForgeries, isAllowed, openRules } from '../support/rules';

const { as, whoMay } = await openRules();

const TIME = '2026-11-08T18:00:00.000Z';
let latestRevision = 0;
const sync = () => ({
  removed: false,
  revision: ++latestRevision,
  changeIds: ['change-1'],
  updatedAt: serverTimestamp(),
});
const tombstone = () => ({ ...sync(), removed: true });
const text = (length) => 'x'.repeat(length);

const SYNC_FORGERIES = [
  { removed: 'no' },
  { revision: 1_000_000.5 },
  { changeIds: [] },
  { changeIds: Array(9).fill('change') },
  { changeIds: [text(600)] },
  { changeIds: [{ smuggled: text(600) }] },
  { updatedAt: new Date(0) },
];

const savedStory = (userId, clusterId = 'item') => ({
  userId,
  clusterId,
  savedAt: TIME,
  cachedTitle: 'Kicker signs',
  cachedUrl: 'https://news.example/kicker',
  articleId: 'article',
  sourceId: 'source',
  sourceName: 'The Source',
  summary: '',
  imageUrl: null,
  publishedAt: TIME,
});

describe.each([
  {
    list: 'follows',
    entry: (userId) => ({ userId, topicId: 'item', notify: true, createdAt: TIME }),
    forgeries: [{ userId: 'other' }, { topicId: 'else' }, { notify: 1 }, { createdAt: text(24) }],
  },
  {
    list: 'savedStories',
    entry: savedStory,
    forgeries: [
      { userId: 'other' },
      { clusterId: 'else' },
      { savedAt: 0 },
      { cachedTitle: '' },
      { cachedTitle: text(1001) },
      { cachedUrl: 'javascript:void 0' },
      { cachedUrl: `https://${text(4096)}` },
      { articleId: text(201) },
      { sourceId: null },
      { sourceName: text(201) },
      { summary: text(2001) },
      { imageUrl: 'file:///picture.png' },
      { publishedAt: 'today' },
    ],
  },
  {
    list: 'sourceBlocks',
    entry: (userId) => ({ userId, sourceId: 'item', sourceName: 'The Source', createdAt: TIME }),
    forgeries: [{ userId: 'other' }, { sourceId: 'else' }, { sourceName: text(201) }],
  },
  {
    list: 'userBlocks',
    entry: (blockerId) => ({ blockerId, blockedId: 'item', blockedName: 'Loud', createdAt: TIME }),
    forgeries: [{ blockerId: 'other' }, { blockedId: 'else' }, { blockedName: text(201) }],
  },
  {
    list: 'mutes',
    entry: (userId) => ({ userId, kind: 'word', value: 'odds', createdAt: TIME }),
    forgeries: [{ userId: 'other' }, { kind: 'source' }, { value: '' }, { value: text(201) }],
  },
])('$list', ({ list, entry, forgeries }) => {
  const item = (db, uid = 'owner') => doc(db, 'users', uid, list, 'item');
  const add = (db, uid) => setDoc(item(db, uid), { ...entry(uid), ...sync() });
  const remove = (db, uid) => setDoc(item(db, uid), tombstone());

  test('are read by their owner alone, also while suspended', async () => {
    expect(await whoMay((db) => getDoc(item(db)))).toEqual(['owner']);
    expect(await whoMay((db) => getDocs(collection(db, 'users/owner', list)))).toEqual(['owner']);
    expect(await isAllowed(getDoc(item(as('suspended'), 'suspended')))).toBe(true);
    expect(await whoMay((db) => getDocs(collectionGroup(db, list)))).toEqual([]);
  });

  test('are added and removed by their owner alone, unless suspended or deleted', async () => {
    for (const write of [add, remove]) {
      expect(await whoMay((db) => write(db, 'owner'))).toEqual(['owner']);
      expect(await whoMay(write, ['suspended', 'released', 'deleted'])).toEqual(['released']);
    }
  });

  test('are never deleted outright, which other devices would not learn of', async () => {
    expect(await whoMay((db) => deleteDoc(item(db)))).toEqual([]);
  });

  test('are written over only by a later revision, so a removal never comes back', async () => {
    const ref = item(as('other'), 'other');
    const addAt = (revision) => isAllowed(setDoc(ref, { ...entry('other'), ...sync(), revision }));
    expect([await addAt(0), await addAt(1), await addAt(1)]).toEqual([false, true, false]);
    await setDoc(ref, { ...tombstone(), revision: 2 });
    expect([await addAt(1), await addAt(2), await addAt(3)]).toEqual([false, false, true]);
  });

  test('hold no forged, extra or missing field', async () => {
    const write = (data) => setDoc(item(as('owner')), data);
    const all = [...forgeries, ...SYNC_FORGERIES, { removed: true }];
    expect(await acceptedForgeries(write, { ...entry('owner'), ...sync() }, all)).toEqual([]);
    expect(await acceptedForgeries(write, tombstone(), [{ removed: false }])).toEqual([]);
  });
});

test('a fan cannot block themselves', async () => {
  const block = { blockerId: 'owner', blockedId: 'owner', blockedName: 'Me', createdAt: TIME };
  const write = setDoc(doc(as('owner'), 'users/owner/userBlocks/owner'), { ...block, ...sync() });
  expect(await isAllowed(write)).toBe(false);
});

test('a hundred stories saved in one commit stay within the limits on rules', async () => {
  const batch = writeBatch(as('owner'));
  for (let index = 0; index < 100; index++) {
    const story = { ...savedStory('owner', `s${index}`), imageUrl: 'https://news.example/a.jpg' };
    batch.set(doc(as('owner'), `users/owner/savedStories/s${index}`), { ...story, ...sync() });
  }
  expect(await isAllowed(batch.commit())).toBe(true);
});
