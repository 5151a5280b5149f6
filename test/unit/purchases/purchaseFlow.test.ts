import { expect, test, vi } from 'vitest';
import { purchaseFlow } from '@/services/purchases/purchaseFlow';

const receipt = { store: 'app_store', token: '1' };
const down = () => Promise.reject(new Error('down'));

function device(purchase = null) {
  const world = {
    purchase,
    billing: {
      buy: vi.fn(async () => ({ status: 'purchased', receipt })),
      restore: vi.fn(async () => receipt),
    },
    verify: vi.fn(async () => ({ outcome: 'owned', signedIn: false })),
  };
  const flow = purchaseFlow({
    ...world,
    current: () => world.purchase,
    keep: async (next) => (world.purchase = next),
  });
  return Object.assign(world, flow);
}

test('a purchase paid for just before a crash is found and verified at the next launch', async () => {
  const crashing = device();
  crashing.billing.buy.mockReturnValue(new Promise(() => {}));
  void crashing.buy();
  await vi.waitFor(() => expect(crashing.billing.buy).toHaveBeenCalled());

  const relaunched = device(crashing.purchase);
  expect(await relaunched.resume(false)).toBe('owned');
  expect(relaunched.purchase).toEqual({ stage: 'owned', receipt });
});

test('a receipt waits out a server that is down, and is never paid for twice', async () => {
  const phone = device();
  phone.verify.mockImplementationOnce(down).mockImplementationOnce(down);
  expect(await phone.buy()).toBe('unverified');
  expect(await phone.buy()).toBe('unverified');
  expect(await phone.resume(false)).toBe('owned');
  expect(phone.billing.buy).toHaveBeenCalledTimes(1);
});

test('a pending payment stays pending until the store has a receipt', async () => {
  const phone = device();
  phone.billing.buy.mockResolvedValue({ status: 'pending' });
  phone.billing.restore.mockResolvedValueOnce(null).mockResolvedValueOnce(null);
  phone.verify.mockResolvedValueOnce({ outcome: 'none', signedIn: false });
  expect(await phone.buy()).toBe('pending');
  expect(await phone.resume(false)).toBeNull();
  expect(await phone.restore()).toBe('pending');
  expect(await phone.resume(false)).toBe('owned');
});

test.each([
  ['is cancelled', async () => ({ status: 'cancelled' })],
  ['fails', down],
])('a pending payment is still verified after a second attempt %s', async (_name, buy) => {
  const phone = device({ stage: 'pending' });
  phone.billing.buy.mockImplementation(buy);
  phone.billing.restore.mockResolvedValueOnce(null);
  await phone.buy();
  await phone.resume(false);
  expect(await phone.resume(false)).toBe('owned');
});

test('a cancelled purchase, and a failed one that took no payment, leave nothing behind', async () => {
  const phone = device();
  phone.billing.buy.mockResolvedValueOnce({ status: 'cancelled' }).mockImplementationOnce(down);
  phone.billing.restore.mockResolvedValue(null);
  expect([await phone.buy(), phone.purchase]).toEqual(['cancelled', null]);
  expect([await phone.buy(), await phone.resume(false), phone.purchase]).toEqual([
    'failed',
    null,
    null,
  ]);
});

test('signing in hands the purchase to the account, without taking it from another', async () => {
  const phone = device({ stage: 'owned', receipt });
  phone.verify.mockResolvedValue({ outcome: 'owned', signedIn: true });
  await phone.resume(true);
  expect(phone.verify).toHaveBeenCalledWith({ receipt, takeOver: false });
  expect(phone.purchase).toBeNull();
});

test('restore keeps a purchase while the server is down, and drops it after a refund', async () => {
  const phone = device({ stage: 'owned', receipt });
  phone.billing.restore.mockResolvedValue(null);
  phone.verify
    .mockImplementationOnce(down)
    .mockResolvedValue({ outcome: 'refunded', signedIn: false });
  expect([await phone.restore(), phone.purchase?.stage]).toEqual(['unchecked', 'owned']);
  expect([await phone.restore(), phone.purchase]).toEqual(['refunded', null]);
});
