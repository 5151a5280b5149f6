import fc from 'fast-check';
import { expect, test } from 'vitest';
import { admitPush, type PushLedger } from '@domain/push/cap';
import { DAY, HOUR } from '@domain/time';

const ledgerOf = (count: number, at: number): PushLedger =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`push-${index}`, at]));

test('the tenth push is admitted and the eleventh is not', () => {
  expect(admitPush(ledgerOf(9, 0), 'next', HOUR)).toMatchObject({ next: HOUR });
  expect(admitPush(ledgerOf(10, 0), 'next', HOUR)).toBeNull();
});

test('room comes back 24 hours after a push, not at midnight', () => {
  const lateEvening = 23 * HOUR;
  const full = ledgerOf(10, lateEvening);
  expect(admitPush(full, 'next', DAY + HOUR)).toBeNull();
  expect(admitPush(full, 'next', lateEvening + DAY)).toBeNull();
  expect(admitPush(full, 'next', lateEvening + DAY + 1)).toEqual({ next: lateEvening + DAY + 1 });
});

test('a push that is tried again counts once, from its last try', () => {
  const ledger = admitPush(ledgerOf(10, 0), 'push-3', HOUR);
  expect(ledger).toEqual({ ...ledgerOf(10, 0), 'push-3': HOUR });
});

test('no 24 hours hold more than 10 pushes, and none is refused while there is room', () => {
  const gap = fc.oneof(fc.nat(4 * HOUR), fc.constantFrom(0, 1, HOUR, 2 * HOUR));
  let refusals = 0;
  fc.assert(
    fc.property(fc.array(gap, { minLength: 20, maxLength: 120 }), (gaps) => {
      const sentAt: number[] = [];
      let ledger: PushLedger = {};
      let now = 0;
      gaps.forEach((wait, index) => {
        now += wait;
        const next = admitPush(ledger, `push-${index}`, now);
        expect(next !== null).toBe(sentAt.filter((at) => now - at <= DAY).length < 10);
        if (next) sentAt.push(now);
        else refusals++;
        ledger = next ?? ledger;
      });
      sentAt.slice(10).forEach((at, index) => expect(at - sentAt[index]!).toBeGreaterThan(DAY));
      expect(Object.keys(ledger).length).toBeLessThanOrEqual(10);
    }),
    { seed: 6 },
  );
  expect(refusals).toBeGreaterThan(0);
});
