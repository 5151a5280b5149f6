// What version 1.0 left on a device, which every later release must open whole. Add to the sample
// when the app stores something new, and never change what is in it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import '../../App';
import type { MediaStore } from '@/platform/MediaStore';
import { Thumbnails } from '@/services/library/Thumbnails';
import { watchWeek } from '@/services/scores/scoresDocuments';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { storedCollection } from '@/services/storage/storedCollection';
import { storedValue } from '@/services/storage/storedValue';
import { useBlockStore } from '@/store/blockStore';
import { useFollowStore } from '@/store/followStore';
import { library } from '@/store/library';
import { useMuteStore } from '@/store/muteStore';
import { OUTBOX_KINDS } from '@/store/outboxKinds';
import { outbox } from '@/store/outboxStore';
import { listSaved } from '@/store/savedStore';
import sample from '../support/library/storageVersion1.json';

// The real functions, watched to learn everything that the app stores.
jest.mock('@/services/storage/storedValue', () => ({
  storedValue: jest.fn(jest.requireActual('@/services/storage/storedValue').storedValue),
}));
jest.mock('@/services/storage/storedCollection', () => ({
  storedCollection: jest.fn(
    jest.requireActual('@/services/storage/storedCollection').storedCollection,
  ),
}));
jest.mock('@/services/documents');

/** Only a signed-in fan can block a user. */
const NEVER_WRITTEN = 'hashmark/device/userBlocks';

function readersByKey() {
  const made = [storedValue, storedCollection].flatMap((make) => {
    const { calls, results } = jest.mocked(make).mock;
    return calls.map(([{ kind, name }], index) => [
      `hashmark/${kind}/${name}`,
      results[index].value,
    ]);
  });
  return Object.fromEntries(made);
}

const records = Object.entries(sample).flatMap(([key, text]) =>
  text.split('\n').map((line) => ({ key: key.replace(/\/\d+$/, ''), ...JSON.parse(line) })),
);

beforeAll(async () => {
  await AsyncStorage.multiSet(Object.entries(sample));
  await library.open(OUTBOX_KINDS);
  await library.savedStories.load();
  new Thumbnails({} as MediaStore, deviceStorage);
  watchWeek('2026-2-17', () => {});
});

test('every record of version 1 is read back whole, from where it was put', async () => {
  const readers = readersByKey();
  for (const { key, id, value } of records) {
    expect({ key, id, value: await readers[key]?.read(id) }).toMatchObject({ key, id, value });
  }
});

test('the sample has a record of everything that the app stores', () => {
  const sampled = [NEVER_WRITTEN, ...records.map(({ key }) => key)];
  expect(Object.keys(readersByKey()).filter((key) => !sampled.includes(key))).toEqual([]);
  const queued = outbox.state.getState().items.map(({ kind }) => kind);
  expect(queued).toEqual(expect.arrayContaining(OUTBOX_KINDS.map(({ name }) => name)));
});

test('the fan sees what was synced, what was unsent and what was not yet merged', () => {
  const alerts = [...useFollowStore.getState().follows].map(([id, { notify }]) => [id, notify]);
  expect(Object.fromEntries(alerts)).toEqual({ injuries: true, okonde: true, haldersby: false });
  expect(listSaved().map(({ cachedTitle }) => cachedTitle)).toEqual([
    'Haldersby signs for four years',
    'Herons clinch the division',
    'Okonde is day to day',
  ]);
  expect(useBlockStore.getState().sourceIds).toEqual(new Set(['b', 'd']));
  expect([...useBlockStore.getState().users.values()]).toEqual(['Loud Lou', 'Ticket Deals']);
  expect(useMuteStore.getState().mutes).toEqual({
    words: ['mock draft'],
    topicIds: ['draft'],
    sets: ['betting'],
  });
});
