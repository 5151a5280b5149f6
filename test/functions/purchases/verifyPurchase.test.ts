import { describe, expect, test, vi } from 'vitest';
import { forgetUser } from '../../../functions/src/purchases/forgetUser';
import { productionPurchases } from '../../../functions/src/purchases/production';
import { revokeRefunds } from '../../../functions/src/purchases/revokeRefunds';
import { verifyPurchase } from '../../../functions/src/purchases/verifyPurchase';
import { isolatedDb } from '../../support/database';

async function shop(verifiers = undefined) {
  const db = isolatedDb();
  await Promise.all(['ann', 'bo'].map((uid) => db.doc(`users/${uid}`).set({ adsRemoved: false })));
  const verdicts = { one: 'owned', two: 'owned', slow: 'pending' };
  verifiers ??= new Map([
    [
      'store',
      async (token) =>
        token in verdicts && token !== 'slow'
          ? { verdict: verdicts[token], key: token }
          : { verdict: verdicts[token] ?? 'invalid' },
    ],
  ]);
  return {
    db,
    verdicts,
    verify: (uid, token, { takeOver = true, store = 'store' } = {}) =>
      verifyPurchase(
        { db, verifiers },
        { uid, deviceId: `${uid} phone`, address: `${uid} home` },
        { receipt: token && { store, token }, takeOver },
        new Date(),
      ),
    adFree: async () =>
      (await db.collection('users').get()).docs
        .filter((user) => user.get('adsRemoved'))
        .map(({ id }) => id),
  };
}

test('a signed-out purchase joins the first account, and only Restore moves it to another', async () => {
  const { verify, adFree } = await shop();
  expect([await verify(null, 'one'), await adFree()]).toEqual(['owned', []]);
  expect([await verify('ann', 'one', { takeOver: false }), await adFree()]).toEqual([
    'owned',
    ['ann'],
  ]);
  expect([await verify('bo', 'one', { takeOver: false }), await adFree()]).toEqual([
    'otherAccount',
    ['ann'],
  ]);
  expect([await verify(null, 'one'), await adFree()]).toEqual(['owned', ['ann']]);
  expect([await verify('bo', 'one'), await adFree()]).toEqual(['owned', ['bo']]);
});

test('two accounts that restore at once do not both get it', async () => {
  const { verify, adFree } = await shop();
  await Promise.all([verify('ann', 'one'), verify('bo', 'one')]);
  expect(await adFree()).toHaveLength(1);
});

test('a forged or pending receipt removes no ads and stores nothing', async () => {
  const { db, verify, adFree } = await shop();
  expect([
    await verify('ann', 'forged'),
    await verify('ann', 'slow'),
    await verify('ann', null),
  ]).toEqual(['invalid', 'pending', 'none']);
  expect(await adFree()).toEqual([]);
  expect((await db.collection('purchases').get()).size).toBe(0);
});

test('a refund brings ads back, even with no receipt to show, once no purchase is left', async () => {
  const { verify, adFree, verdicts } = await shop();
  await verify('ann', 'one');
  await verify('ann', 'two');
  verdicts.one = 'refunded';
  expect([await verify('ann', 'one'), await adFree()]).toEqual(['owned', ['ann']]);
  verdicts.two = 'refunded';
  expect([await verify('ann', null), await adFree()]).toEqual(['refunded', []]);
});

test('Restore keeps a stored purchase that the store now reports as invalid', async () => {
  const { verify, adFree, verdicts } = await shop();
  await verify('ann', 'one');
  delete verdicts.one;
  expect(await verify('ann', null)).toBe('owned');
  expect(await adFree()).toEqual(['ann']);
});

test('a deleted account is forgotten, and its old token does not bring it back', async () => {
  const { db, verify } = await shop();
  await verify('ann', 'one');
  await db.doc('users/ann').delete();
  await forgetUser(db, 'ann');
  expect((await db.collection('purchases').get()).size).toBe(0);
  await verify('ann', 'one');
  expect((await db.doc('users/ann').get()).exists).toBe(false);
});

test('a store that is down is a failure to try again, not a verdict', async () => {
  const { verify } = await shop(new Map([['store', () => Promise.reject(new Error('down'))]]));
  await expect(verify('ann', 'one')).rejects.toMatchObject({ code: 'unavailable' });
});

test('production refuses the local store’s receipt, and every receipt while unconfigured', async () => {
  const { verify, adFree } = await shop(productionPurchases.verifiers);
  expect(await verify('ann', 'one', { store: 'local' })).toBe('invalid');
  for (const store of ['app_store', 'google_play']) {
    await expect(verify('ann', '1', { store })).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  }
  expect(await adFree()).toEqual([]);
});

describe('revokeRefunds', () => {
  test('clears adsRemoved for the account of a refunded purchase only', async () => {
    const { db, verify, adFree } = await shop();
    await verify('ann', 'one');
    await verify('bo', 'two');
    const listers = new Map([['store', async () => ['one', 'never-verified']]]);
    expect(await revokeRefunds(db, listers, new Date())).toEqual({ revokedPurchases: 1 });
    expect(await adFree()).toEqual(['bo']);
  });

  test('records a failure without the message of an unknown error', async () => {
    const db = isolatedDb();
    const listers = new Map([['store', () => Promise.reject(new TypeError('secret-token'))]]);
    await expect(revokeRefunds(db, listers, new Date())).rejects.toThrow();
    expect((await db.doc('jobs/revokeRefunds').get()).get('error')).toBe(
      'Listing the refunds of store failed: TypeError',
    );
  });

  test('succeeds in production while Google Play is not configured', async () => {
    vi.stubEnv('GOOGLE_PLAY_PACKAGE', '');
    const summary = await revokeRefunds(
      isolatedDb(),
      productionPurchases.refundListers,
      new Date(),
    );
    expect(summary).toEqual({ revokedPurchases: 0 });
  });
});
