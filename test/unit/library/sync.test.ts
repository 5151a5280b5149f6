import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { DAY } from '@domain/time';
import { Cloud, Device, NETWORK_MS, pass, settle } from '../../support/library/simulation';
import { savedStory } from '../../support/library/stories';

let cloud: Cloud;
let phone: Device;
let tablet: Device;

async function twoDevices() {
  cloud = new Cloud();
  phone = await new Device(cloud).launch();
  tablet = await new Device(cloud).launch();
  phone.signIn();
  tablet.signIn();
  await settle();
}

beforeEach(async () => {
  vi.useFakeTimers();
  await twoDevices();
});
afterEach(() => void vi.useRealTimers());

const follow = (topicId: string, notify = false) => ({
  topicId,
  notify,
  createdAt: new Date().toISOString(),
});
const followed = (device: Device) => [...device.library.follows.entries.keys()].sort();

/** Each step settles before the next. */
async function inTurn(...steps: (() => unknown)[]) {
  for (const step of steps) {
    void step();
    await settle();
  }
}

test('a change shows at once, and reaches the other device for one write', async () => {
  void phone.library.follows.add(follow('injuries'));
  expect(followed(phone)).toEqual(['injuries']);
  await settle();
  expect(followed(tablet)).toEqual(['injuries']);
  expect(cloud.writes).toBe(1);

  await inTurn(() => tablet.library.follows.remove('injuries'));
  expect(followed(phone)).toEqual([]);
});

test('a removal and its Undo, both made offline, leave the entry in place', async () => {
  await inTurn(
    () => phone.library.follows.add(follow('injuries')),
    () => phone.connect(false),
    () => phone.library.follows.remove('injuries'),
    () => phone.library.follows.add(follow('injuries')),
    () => phone.connect(true),
  );
  expect([followed(phone), followed(tablet)]).toEqual([['injuries'], ['injuries']]);
});

describe.each([
  ['right', 0],
  ['a year fast', 365 * DAY],
  ['a year slow', -365 * DAY],
])('with an offline device’s clock %s', (_, clockError) => {
  beforeEach(() => {
    tablet.clockError = clockError;
    tablet.connect(false);
  });

  test('its older follow does not undo a removal', async () => {
    await inTurn(
      () => tablet.library.follows.add(follow('injuries')),
      () => phone.library.follows.add(follow('injuries')),
      () => phone.library.follows.remove('injuries'),
      () => tablet.connect(true),
    );
    expect([followed(phone), followed(tablet)]).toEqual([[], []]);
  });

  test('its newer follow stands', async () => {
    await inTurn(
      () => phone.library.follows.add(follow('injuries')),
      () => phone.library.follows.remove('injuries'),
      () => tablet.library.follows.add(follow('injuries')),
      () => tablet.connect(true),
    );
    expect([followed(phone), followed(tablet)]).toEqual([['injuries'], ['injuries']]);
  });
});

test('turning on alerts does not bring back a follow removed elsewhere', async () => {
  await inTurn(
    () => phone.library.follows.add(follow('injuries')),
    () => tablet.connect(false),
    () => phone.library.follows.remove('injuries'),
    () => tablet.library.follows.edit(follow('injuries', true)),
    () => tablet.connect(true),
  );
  expect([followed(phone), followed(tablet)]).toEqual([[], []]);
});

test('an Undo made offline does not bring back a follow removed elsewhere', async () => {
  await inTurn(
    () => phone.library.follows.add(follow('injuries')),
    () => tablet.connect(false),
    () => tablet.library.follows.remove('injuries'),
    () => tablet.library.follows.add(follow('injuries')),
    () => phone.library.follows.remove('injuries'),
    () => tablet.connect(true),
  );
  expect([followed(phone), followed(tablet)]).toEqual([[], []]);
});

test('a removal whose reply was lost is not made again after a new follow elsewhere', async () => {
  await inTurn(() => phone.library.follows.add(follow('injuries')));
  phone.repliesToLose = 1;
  void phone.library.follows.remove('injuries');
  await pass(4 * NETWORK_MS);
  await inTurn(
    () => phone.connect(false),
    () => tablet.library.follows.add(follow('injuries')),
    () => phone.connect(true),
  );
  expect([followed(phone), followed(tablet)]).toEqual([['injuries'], ['injuries']]);
  expect(cloud.writes).toBe(3);
});

test('a refused change is undone, with its reason', async () => {
  await inTurn(() => phone.library.follows.add(follow('injuries')));
  cloud.suspended = true;
  void phone.library.follows.remove('injuries');
  void phone.library.follows.add(follow('trades'));
  expect(followed(phone)).toEqual(['trades']);
  await settle();
  expect(followed(phone)).toEqual(['injuries']);
  expect(phone.notices).toEqual(['suspended', 'suspended']);
});

describe('with 20 stories synced', () => {
  beforeEach(async () => {
    for (let number = 0; number < 20; number++)
      void phone.library.savedStories.add(savedStory(number));
    await settle();
  });

  test('a launch reads only what changed since', async () => {
    await inTurn(
      () => tablet.connect(false),
      () => phone.library.savedStories.remove('saved-3'),
    );
    await tablet.launch();
    expect(tablet.library.savedStories.entries.size).toBe(20);

    cloud.reads = 0;
    await inTurn(() => tablet.connect(true));
    expect(tablet.library.savedStories.entries.size).toBe(19);
    expect(cloud.reads).toBe(1);
  });

  test('a damaged copy is repaired from the account, once', async () => {
    for (const [key, text] of tablet.disk.texts) {
      tablet.disk.texts.set(key, text.replace('"clusterId":"saved-3"', '"clusterId":'));
    }
    await tablet.launch();
    await settle();
    expect(tablet.library.savedStories.entries.get('saved-3')).toEqual(savedStory(3));

    cloud.reads = 0;
    await tablet.launch();
    await settle();
    expect(cloud.reads).toBe(0);
  });

  test('the stories are listed even if the owner record is missing', async () => {
    tablet.disk.texts.delete('hashmark/personal/owner');
    await tablet.launch();
    await settle();
    expect(tablet.library.savedStories.entries.size).toBe(20);
  });

  test('an expired session hides an unsent removal and applies it at the next sign-in', async () => {
    await inTurn(
      () => phone.connect(false),
      () => phone.library.savedStories.remove('saved-3'),
      () => phone.signOut('expired'),
      () => phone.connect(true),
    );
    expect((await phone.disk.keys()).filter((key) => key.includes('savedStories'))).toEqual([]);
    await inTurn(() => phone.signIn());
    expect(phone.library.savedStories.entries.size).toBe(19);
    expect(tablet.library.savedStories.entries.size).toBe(19);
  });

  test('what a full device could not store is read again at its next launch', async () => {
    await inTurn(
      () => (tablet.disk.capacity = tablet.disk.size + 10),
      () => phone.library.savedStories.add(savedStory(20)),
      () => (tablet.disk.capacity = Infinity),
      () => phone.library.savedStories.add(savedStory(21)),
    );
    await tablet.launch();
    await settle();
    expect(tablet.library.savedStories.entries.size).toBe(22);
  });

  test('signing out leaves nothing, even of a reply that was on its way', async () => {
    void phone.library.follows.add(follow('injuries'));
    await pass(NETWORK_MS);
    await inTurn(() => phone.signOut());
    expect(followed(phone)).toEqual([]);
    expect(phone.library.savedStories.entries.size).toBe(0);
    expect(await phone.disk.keys()).toEqual([]);
  });

  test('a session that ended while the app was closed leaves nothing either', async () => {
    phone.uid = null;
    await phone.launch();
    await settle();
    expect(phone.library.savedStories.entries.size).toBe(0);
    expect(await phone.disk.keys()).toEqual([]);
  });
});

test('through any faults the devices agree, and nothing is back whose last change was a removal', async () => {
  const step = fc.record({
    onPhone: fc.boolean(),
    event: fc.constantFrom('toggle', 'toggle', 'toggle', 'notify', 'flap', 'lose', 'crash'),
    topicId: fc.constantFrom('a', 'b', 'c'),
    // Long enough for a change to be stored, though not always to be sent.
    wait: fc.integer({ min: NETWORK_MS, max: 4 * NETWORK_MS }),
  });
  const steps = fc.array(step, { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(steps, fc.integer({ min: -DAY, max: DAY }), async (script, clockError) => {
      await twoDevices();
      tablet.clockError = clockError;
      const history = new Map<string, { device: Device; removed: boolean }[]>();
      for (const { onPhone, event, topicId, wait } of script) {
        const device = onPhone ? phone : tablet;
        const { follows } = device.library;
        const held = follows.entries.get(topicId);
        if (event === 'toggle') {
          void (held ? follows.remove(topicId) : follows.add(follow(topicId)));
          history.set(topicId, [
            ...(history.get(topicId) ?? []),
            { device, removed: Boolean(held) },
          ]);
        }
        if (event === 'notify' && held) void follows.edit({ ...held, notify: !held.notify });
        if (event === 'flap') device.connect(!device.online);
        if (event === 'lose') device.repliesToLose = 1;
        if (event === 'crash') await device.launch();
        await pass(wait);
      }
      await inTurn(() => [phone, tablet].forEach((device) => device.connect(true)));

      expect(tablet.library.follows.entries).toEqual(phone.library.follows.entries);
      expect(followed(phone)).toEqual(cloud.ids('fan', 'follows'));
      for (const [topicId, changes] of history) {
        const last = changes.at(-1)!;
        const contested = changes.some(({ device, removed }) => removed && device !== last.device);
        if (last.removed) expect(followed(phone)).not.toContain(topicId);
        else if (!contested) expect(followed(phone)).toContain(topicId);
      }
    }),
    { seed: 42, numRuns: 150 },
  );
});
