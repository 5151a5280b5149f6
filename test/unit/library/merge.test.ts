import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DAY } from '@domain/time';
import { Cloud, Device, NETWORK_MS, pass, settle } from '../../support/library/simulation';
import { savedStory } from '../../support/library/stories';

const CREATED_AT = '2026-09-01T12:00:00.000Z';

let cloud: Cloud;
/** Signed out, until a test signs it in. */
let phone: Device;
let tablet: Device;

async function twoDevices() {
  cloud = new Cloud();
  phone = await new Device(cloud).launch();
  tablet = await new Device(cloud).launch();
  tablet.signIn();
}

beforeEach(async () => {
  vi.useFakeTimers();
  await twoDevices();
});
afterEach(() => void vi.useRealTimers());

const upTo = (count: number) => Array.from({ length: count }, (_, number) => number);
const idsOf = (numbers: number[]) =>
  [...new Set(numbers)].map((number) => `saved-${number}`).sort();
const shownOn = (device: Device) => [...device.library.savedStories.entries.keys()].sort();
const inAccount = () => cloud.ids('fan', 'savedStories');

async function save(device: Device, numbers: number[]) {
  for (const number of numbers) void device.library.savedStories.add(savedStory(number));
  await settle();
}

async function signIn() {
  phone.signIn();
  await settle();
}

test('signed out, a fan’s data outlasts a restart and never leaves the device', async () => {
  await save(phone, [1, 2]);
  void phone.library.savedStories.remove('saved-1');
  await settle();
  await phone.launch();
  expect([...phone.library.savedStories.entries.values()]).toEqual([savedStory(2)]);
  expect(cloud.reads + cloud.writes).toBe(0);
});

test('signed out, a change that does not fit is undone and reported', async () => {
  await save(phone, [1]);
  phone.disk.capacity = phone.disk.size;
  await save(phone, [2]);
  expect(shownOn(phone)).toEqual(['saved-1']);
  expect(phone.notices).toEqual(['write failed']);
});

test('signing in merges every shelf, and a duplicate adds only its alerts', async () => {
  void tablet.library.follows.add({ topicId: 'trades', notify: false, createdAt: CREATED_AT });
  await save(tablet, [1]);
  const createdAt = new Date().toISOString();
  void phone.library.follows.add({ topicId: 'trades', notify: true, createdAt });
  void phone.library.savedStories.add({ ...savedStory(1), savedAt: createdAt });
  void phone.library.sourceBlocks.add({ sourceId: 'blog', sourceName: 'Blog', createdAt });
  void phone.library.mutes.add({ kind: 'word', value: 'Mock Draft', createdAt });
  await save(phone, [2]);
  await signIn();

  for (const { library } of [phone, tablet]) {
    expect([...library.follows.entries.values()]).toEqual([
      { topicId: 'trades', notify: true, createdAt: CREATED_AT },
    ]);
    expect(Object.fromEntries(library.savedStories.entries)).toEqual({
      'saved-1': savedStory(1),
      'saved-2': savedStory(2),
    });
    expect([...library.sourceBlocks.entries.keys()]).toEqual(['blog']);
    expect([...library.mutes.entries.keys()]).toEqual(['word:mock draft']);
  }
});

test('what one fan merged is not there for the next', async () => {
  await save(phone, [1]);
  await signIn();
  phone.signOut();
  phone.signIn('other');
  await settle();
  expect(shownOn(phone)).toEqual([]);
  expect(cloud.ids('other', 'savedStories')).toEqual([]);
});

test('a suspended fan keeps the device’s data, which merges once the suspension is over', async () => {
  await save(phone, upTo(60));
  cloud.suspended = true;
  await signIn();
  expect(cloud.reads).toBeLessThan(60);
  expect(shownOn(phone)).toEqual(idsOf(upTo(60)));

  phone.signOut();
  await settle();
  await phone.launch();
  expect(shownOn(phone)).toEqual(idsOf(upTo(60)));

  cloud.suspended = false;
  await signIn();
  expect(inAccount()).toEqual(idsOf(upTo(60)));
});

test('an entry that the rules refuse stays on the device and holds back no other', async () => {
  await save(phone, upTo(60));
  cloud.refuses = (entryId) => entryId === 'saved-7';
  await signIn();
  expect(inAccount()).toEqual(idsOf(upTo(60).filter((number) => number !== 7)));
  expect(shownOn(phone)).toEqual(idsOf(upTo(60)));
});

test('a large merge reads little more than the listener’s echo of each story', async () => {
  tablet.connect(false);
  await save(phone, upTo(500));
  await signIn();
  expect(cloud.writes).toBe(500);
  expect(cloud.reads).toBeLessThanOrEqual(550);
});

test('a merge does not overwrite removals that its listener has yet to hear of', async () => {
  await save(phone, upTo(200));
  phone.signIn();
  await pass(1.25 * NETWORK_MS);
  cloud.listenerLag = 60_000;
  const removal = { entry: { value: null, revision: 1, changeIds: ['x'] }, updatedAt: Date.now() };
  for (const id of idsOf(upTo(10))) {
    cloud.shelf('fan', 'savedStories').set(id, { ...removal, order: ++cloud.writes });
  }
  await settle();
  expect(inAccount()).toEqual(idsOf(upTo(200).slice(10)));
  expect(shownOn(phone)).toEqual(inAccount());
});

test('however it is interrupted, a merge adds each story once and brings back no removal', async () => {
  const some = fc.uniqueArray(fc.nat(119), { maxLength: 4 });
  const interruption = fc.tuple(
    fc.nat(3 * NETWORK_MS),
    fc.constantFrom('crash', 'flap', 'lose', 'fill', 'signOutAndIn'),
  );
  const scenario = fc.record({
    count: fc.integer({ min: 1, max: 120 }),
    alreadyThere: some,
    removedElsewhere: some,
    removedMeanwhile: some,
    clockError: fc.integer({ min: -DAY, max: DAY }),
    interruptions: fc.array(interruption, { maxLength: 6 }),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async (given) => {
      await twoDevices();
      phone.clockError = given.clockError;
      await save(phone, upTo(given.count));
      await save(tablet, [...given.alreadyThere, ...given.removedElsewhere]);
      for (const id of idsOf(given.removedElsewhere)) void tablet.library.savedStories.remove(id);
      await settle();

      phone.signIn();
      await pass(NETWORK_MS);
      for (const id of idsOf(given.removedMeanwhile)) void phone.library.savedStories.remove(id);
      await pass(NETWORK_MS);
      for (const [wait, event] of given.interruptions) {
        await pass(wait);
        if (event === 'crash') await phone.launch();
        if (event === 'flap') phone.connect(!phone.online);
        if (event === 'lose') phone.repliesToLose = 1;
        if (event === 'fill') phone.disk.capacity = 0;
        if (event === 'signOutAndIn') [null, 'fan'].forEach((uid) => phone.signIn(uid));
      }
      phone.disk.capacity = Infinity;
      phone.connect(true);
      await settle();

      // Signing out discards unsent removals, after a warning.
      const signedOut = given.interruptions.some(([, event]) => event === 'signOutAndIn');
      const certain = (id: string) => !signedOut || !idsOf(given.removedMeanwhile).includes(id);
      const removed = idsOf([...given.removedElsewhere, ...given.removedMeanwhile]);
      const kept = idsOf([...upTo(given.count), ...given.alreadyThere]).filter(
        (id) => !removed.includes(id),
      );
      expect(inAccount().filter(certain)).toEqual(kept);
      expect(shownOn(phone)).toEqual(inAccount());
      expect(
        kept.filter((id) => cloud.shelf('fan', 'savedStories').get(id)!.entry.revision !== 1),
      ).toEqual([]);
      expect((await phone.disk.keys()).filter((key) => key.includes('/device/'))).toEqual([]);
    }),
    { seed: 43, numRuns: 40 },
  );
});

test('10,000 saved stories fit Android’s limits, and the app opens without reading one', async () => {
  await save(phone, upTo(10_000));
  const sizes = [...phone.disk.texts.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(100_000);
  expect(phone.disk.size).toBeLessThan(10_000_000);

  const get = vi.spyOn(phone.disk, 'get');
  await phone.launch({ withSaved: false });
  expect(get.mock.calls.filter(([key]) => key.includes('savedStories'))).toEqual([]);
  await phone.launch();
  expect(phone.library.savedStories.entries.size).toBe(10_000);
});
