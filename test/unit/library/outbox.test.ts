import fc from 'fast-check';
import * as v from 'valibot';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { payloadsOf, type OutboxKind } from '@/services/outbox/Outbox';
import { Cloud, Device, failure, NETWORK_MS, pass, settle } from '../../support/library/simulation';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A signed-in device that queues notes. The server refuses those that start with "!". */
async function noteTaker() {
  const arrivals: string[] = [];
  const refused: string[] = [];
  let notes!: OutboxKind<string>;
  const device = new Device(new Cloud(), (self) => {
    const request = self.requester();
    const receive = (note: string, uid: string) => {
      if (note.startsWith('!')) throw failure('permission-denied');
      arrivals.push(uid === 'fan' ? note : `${note} as ${uid}`);
    };
    notes = {
      name: 'note',
      schema: v.string(),
      send: (note, uid) => request(() => receive(note, uid), { writes: true }),
      onRefused: (note, reason) => void refused.push(`${note}: ${reason}`),
    };
    return [notes];
  });
  (await device.launch()).signIn();
  return {
    device,
    arrivals,
    refused,
    post: (note: string) => device.outbox.enqueue(notes, note),
    pending: () => payloadsOf(device.outbox.state.getState().items, notes),
  };
}

test('items queued offline show at once, outlast a restart, and replay in order', async () => {
  const { device, arrivals, post, pending } = await noteTaker();
  const notes = Array.from({ length: 30 }, (_, index) => `note ${index}`);
  device.connect(false);
  notes.forEach(post);
  expect(pending()).toEqual(notes);

  await settle();
  await device.launch();
  expect(pending()).toEqual(notes);
  expect(arrivals).toEqual([]);

  device.connect(true);
  await settle();
  expect(arrivals).toEqual(notes);
  await device.launch();
  expect(pending()).toEqual([]);
});

test('a refused item leaves with its reason, and those behind it go on', async () => {
  const { arrivals, refused, post, pending } = await noteTaker();
  ['a', '!b', 'c'].forEach(post);
  await settle();
  expect({ arrivals, refused, pending: pending() }).toEqual({
    arrivals: ['a', 'c'],
    refused: ['!b: suspended'],
    pending: [],
  });
});

test('an item that can’t be stored is taken back and never sent', async () => {
  const { device, arrivals, post, pending } = await noteTaker();
  await settle();
  device.disk.capacity = 0;
  const queued = post('a');
  await settle();
  expect(await queued).toBe(false);
  expect([...arrivals, ...pending()]).toEqual([]);
  expect(device.notices).toEqual(['write failed']);
});

test('the next fan to sign in neither sends nor hears of the last one’s items', async () => {
  const { device, arrivals, refused, post } = await noteTaker();
  await settle();
  ['!in flight', 'waiting'].forEach(post);
  await pass(NETWORK_MS / 4);
  device.signOut();
  device.signIn('other');
  await settle();
  await device.launch();
  await settle();
  expect([...arrivals, ...refused]).toEqual([]);
});

test('an item refused while its session expires is reported after the next sign-in', async () => {
  const { device, refused, post } = await noteTaker();
  await settle();
  void post('!in flight');
  await pass(NETWORK_MS / 4);
  device.signOut('expired');
  await settle();
  expect(refused).toEqual([]);

  await device.launch();
  device.signIn();
  await settle();
  expect(refused).toEqual(['!in flight: suspended']);
});

test('a refusal is reported once, even if removing its item from storage fails', async () => {
  const { device, refused, post, pending } = await noteTaker();
  vi.spyOn(device.disk, 'removeMany').mockRejectedValueOnce(new Error('disk is full'));
  await device.launch();
  void post('!a');
  await settle();
  expect({ refused, pending: pending() }).toEqual({ refused: ['!a: suspended'], pending: [] });
});

test('an item of a kind from a later release is kept, and holds up no other', async () => {
  const { device, arrivals, post } = await noteTaker();
  const line = '{"id":"x","version":1,"value":{"id":"x","position":0,"kind":"poll","payload":1}}';
  device.disk.texts.set('hashmark/personal/outbox/0', line);
  await device.launch();
  void post('a');
  await settle();
  expect(arrivals).toEqual(['a']);
  expect(device.disk.texts.get('hashmark/personal/outbox/0')).toBe(line);
});

test('stored items arrive in order despite disconnects, lost replies, a full disk, crashes and expiry', async () => {
  const event = fc.constantFrom(
    'post',
    'post',
    'post',
    'refuse',
    'flap',
    'lose',
    'fill',
    'crash',
    'expire',
  );
  const events = fc.array(fc.tuple(event, fc.nat(2 * NETWORK_MS)), { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(events, async (steps) => {
      const { device, arrivals, post, pending } = await noteTaker();
      const stored: string[] = [];
      const takenBack: string[] = [];
      for (const [index, [step, wait]] of steps.entries()) {
        const note = String(index).padStart(2, '0');
        if (step === 'post') void post(note).then((kept) => (kept ? stored : takenBack).push(note));
        if (step === 'refuse') void post(`!${note}`);
        if (step === 'flap') device.connect(!device.online);
        if (step === 'lose') device.repliesToLose++;
        if (step === 'fill') device.disk.capacity = device.disk.capacity ? 0 : Infinity;
        if (step === 'crash') await device.launch();
        if (step === 'expire') device.signOut('expired');
        await pass(wait);
        device.signIn();
      }
      device.repliesToLose = 0;
      device.connect(true);
      await settle();

      // An item may be repeated, which its kind absorbs, but never after a later one.
      expect(arrivals).toEqual(arrivals.toSorted());
      expect(arrivals).toEqual(expect.arrayContaining(stored));
      expect(arrivals.filter((note) => takenBack.includes(note))).toEqual([]);
      expect(pending()).toEqual([]);
    }),
    { seed: 41, numRuns: 150 },
  );
});
