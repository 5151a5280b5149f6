import express from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { listen } from '../../../dev/web/listen';
import { createAppStoreVerifier } from '../../../functions/src/purchases/appStore';
import {
  createGooglePlayVerifier,
  listVoidedTokens,
} from '../../../functions/src/purchases/googlePlay';

const keys = await generateKeyPair('ES256', { extractable: true });
const bought = { bundleId: 'app.hashmark', productId: 'remove_ads', originalTransactionId: '100' };
const transactions = {
  'live/1': bought,
  'live/2': { ...bought, revocationDate: 1 },
  'live/3': { ...bought, productId: 'coins' },
  'live/4': { ...bought, bundleId: 'app.other' },
  'sandbox/5': bought,
};
const playPurchases = {
  fresh: { purchaseState: 0, acknowledgementState: 0 },
  cancelled: { purchaseState: 1, acknowledgementState: 1 },
  slow: { purchaseState: 2, acknowledgementState: 0 },
  coins: { purchaseState: 0, acknowledgementState: 0, productId: 'coins' },
};
const voidedPages = {
  first: {
    voidedPurchases: [{ purchaseToken: 'a' }],
    tokenPagination: { nextPageToken: 'page+2' },
  },
  'page+2': {
    voidedPurchases: [{ purchaseToken: 'b' }],
    tokenPagination: { nextPageToken: 'empty' },
  },
  empty: {},
};
const acknowledged = [];
const PLAY =
  '/androidpublisher/v3/applications/app.hashmark/purchases/products/remove_ads/tokens/:token';

const stores = await listen(
  express()
    .get('/:host/inApps/v1/transactions/:id', async ({ params, headers }, reply) => {
      const claims = { issuer: 'issuer', audience: 'appstoreconnect-v1', maxTokenAge: '1h' };
      const bearer = await jwtVerify(headers.authorization.slice(7), keys.publicKey, claims).catch(
        () => null,
      );
      if (bearer?.payload.bid !== 'app.hashmark' || bearer.protectedHeader.kid !== 'KEY')
        return reply.sendStatus(401);
      if (params.host === 'unreleased') return reply.sendStatus(401);
      if (params.id === '0') return reply.status(400).json({ errorCode: 4000006 });
      const transaction = transactions[`${params.host}/${params.id}`];
      if (!transaction) return reply.status(404).json({ errorCode: 4040010 });
      const signed = await new SignJWT(transaction)
        .setProtectedHeader({ alg: 'ES256' })
        .sign(keys.privateKey);
      reply.json({ signedTransactionInfo: signed });
    })
    .use(({ headers }, reply, next) =>
      headers.authorization === 'Bearer granted' ? next() : reply.sendStatus(401),
    )
    .use('/androidpublisher/v3/applications/app.misspelled', (_request, reply) =>
      reply.status(404).json({ error: { errors: [{ reason: 'applicationNotFound' }] } }),
    )
    .get(
      '/androidpublisher/v3/applications/app.hashmark/purchases/voidedpurchases',
      ({ query }, reply) => reply.json(voidedPages[String(query.token ?? 'first')]),
    )
    .get(PLAY, ({ params }, reply) =>
      reply.status(playPurchases[params.token] ? 200 : 400).json(playPurchases[params.token]),
    )
    .post(PLAY, ({ params }, reply) => {
      acknowledged.push(params.token);
      playPurchases[params.token.replace(':acknowledge', '')].acknowledgementState = 1;
      reply.sendStatus(204);
    }),
);
afterAll(stores.close);

describe('the App Store', async () => {
  const settings = {
    origins: [`${stores.origin}/live`, `${stores.origin}/sandbox`],
    bundleId: 'app.hashmark',
    issuerId: 'issuer',
    keyId: 'KEY',
    privateKey: await exportPKCS8(keys.privateKey),
  };

  test.each([
    ['a purchase', '1', { verdict: 'owned', key: '100' }],
    ['a refund', '2', { verdict: 'refunded', key: '100' }],
    ['another product', '3', { verdict: 'invalid' }],
    ['another app', '4', { verdict: 'invalid' }],
    ['a sandbox purchase', '5', { verdict: 'owned', key: '100' }],
    ['a malformed id', '0', { verdict: 'invalid' }],
    ['a made-up id', '999', { verdict: 'invalid' }],
    ['a signed transaction from the app', 'eyJh.eyJi.c2ln', { verdict: 'invalid' }],
  ])('%s', async (_, token, answer) => {
    expect(await createAppStoreVerifier(() => settings)(token)).toEqual(answer);
  });

  describe('before the first release, when production returns 401', () => {
    const origins = [`${stores.origin}/unreleased`, `${stores.origin}/sandbox`];
    const verifyReceipt = createAppStoreVerifier(() => ({ ...settings, origins }));

    test('verifies a sandbox purchase', async () => {
      expect(await verifyReceipt('5')).toEqual({ verdict: 'owned', key: '100' });
    });

    test('rejects instead of returning "invalid" for an id that the sandbox lacks', async () => {
      await expect(verifyReceipt('1')).rejects.toThrow('401');
    });
  });

  test('our own bad credentials are an error, never a verdict on the fan', async () => {
    await expect(
      createAppStoreVerifier(() => ({ ...settings, issuerId: 'wrong' }))('1'),
    ).rejects.toThrow('401');
  });
});

describe('Google Play', () => {
  const settings = {
    origin: stores.origin,
    packageName: 'app.hashmark',
    getAccessToken: async () => 'granted',
  };
  const verify = createGooglePlayVerifier(() => settings);

  test('a purchase is acknowledged once, and nothing else is', async () => {
    expect(await verify('fresh')).toEqual({ verdict: 'owned', key: 'fresh' });
    await Promise.all(['fresh', 'slow', 'coins'].map(verify));
    expect(acknowledged).toEqual(['fresh:acknowledge']);
  });

  test.each([
    ['cancelled', 'refunded'],
    ['slow', 'pending'],
    ['coins', 'invalid'],
    ['forged', 'invalid'],
  ])('the token “%s” is %s', async (token, verdict) => {
    expect(await verify(token)).toMatchObject({ verdict });
  });

  test('lists the voided tokens of every page', async () => {
    expect(await listVoidedTokens(settings)).toEqual(['a', 'b']);
  });

  test('an unknown package name rejects with the name of the setting', async () => {
    const verifyReceipt = createGooglePlayVerifier(() => ({
      ...settings,
      packageName: 'app.misspelled',
    }));
    await expect(verifyReceipt('fresh')).rejects.toThrow('GOOGLE_PLAY_PACKAGE');
  });

  test('a token from another app is invalid, and our own bad credentials are an error', async () => {
    expect(
      await createGooglePlayVerifier(() => ({ ...settings, packageName: 'app.other' }))('fresh'),
    ).toEqual({ verdict: 'invalid' });
    await expect(
      createGooglePlayVerifier(() => ({ ...settings, getAccessToken: async () => '' }))('fresh'),
    ).rejects.toThrow('401');
  });
});
