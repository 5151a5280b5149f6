import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Registration } from '@domain/push/registration';
import { DAY } from '@domain/time';
import { createRegistrationSync } from '@/services/push/registrationSync';
import { interestsOf } from '../../support/push/fixtures';

const SIGNED_OUT = { token: 't', breaking: true, owner: { interests: interestsOf() } };
const AS_ANN = { ...SIGNED_OUT, owner: { uid: 'ann' } };
const NETWORKS = ['up', 'down', 'losesReplies'] as const;

/** A server and one device's storage; `launch` starts the app again on them. */
function world() {
  let stored: { json: string | null; at: number } | undefined;
  const state = {
    now: 100 * DAY,
    network: 'up' as (typeof NETWORKS)[number],
    received: [] as (Registration | null)[],
    launch: () =>
      createRegistrationSync({
        now: () => state.now,
        told: { read: async () => stored, write: async (told) => Boolean((stored = told)) },
        async send(registration) {
          if (state.network !== 'down') state.received.push(registration);
          if (state.network !== 'up') throw new Error('No answer.');
        },
      }),
  };
  return state;
}

test('a device that never had notifications on tells the server nothing', async () => {
  const { launch, received } = world();
  expect(await launch()(() => null)).toBe(true);
  expect(received).toEqual([]);
});

test('a launch costs no request until a week has passed, on a clock set either way', async () => {
  const device = world();
  const requestsAfter = async (ms: number) => {
    device.now += ms;
    await device.launch()(() => AS_ANN);
    return device.received.length;
  };
  expect(await requestsAfter(0)).toBe(1);
  expect(await requestsAfter(6 * DAY)).toBe(1);
  expect(await requestsAfter(2 * DAY)).toBe(2);
  expect(await requestsAfter(-50 * DAY)).toBe(3);
});

test('a burst of changes is one request, with the last state', async () => {
  const { launch, received } = world();
  const sync = launch();
  let wanted: Registration | null = null;
  const changes = [AS_ANN, null, SIGNED_OUT].map((next) => {
    wanted = next;
    return sync(() => wanted);
  });
  await Promise.all(changes);
  expect(received).toEqual([SIGNED_OUT]);
});

test('through restarts, outages and lost replies, success means that the server is in step', async () => {
  const step = fc.record({
    wanted: fc.constantFrom<Registration | null>(null, SIGNED_OUT, AS_ANN),
    network: fc.constantFrom(...NETWORKS),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5 }), async (steps) => {
      const device = world();
      for (const { wanted, network } of steps) {
        device.network = network;
        const told = await device.launch()(() => wanted);
        if (network === 'up') expect(told).toBe(true);
        if (told) expect(device.received.at(-1) ?? null).toEqual(wanted);
      }
    }),
    { seed: 6, numRuns: 300 },
  );
});
