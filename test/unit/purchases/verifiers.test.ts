import express from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { listen } from '../../../dev/web/listen';
import { appStoreVerifier } from '../../../functions/src/purchases/appStore';
import { googlePlayVerifier } from '../../../functions/src/purchases/googlePlay';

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
    ['a made-up id', '999', { verdict: 'invalid' }],
    ['a signed transaction from the app', 'eyJh.eyJi.c2ln', { verdict: 'invalid' }],
  ])('%s', async (_, token, answer) => {
    expect(await appStoreVerifier(() => settings)(token)).toEqual(answer);
  });

  test('our own bad credentials are an error, never a verdict on the fan', async () => {
    await expect(appStoreVerifier(() => ({ ...settings, issuerId: 'wrong' }))('1')).rejects.toThrow(
      '401',
    );
  });
});

describe('Google Play', () => {
  const settings = {
    origin: stores.origin,
    packageName: 'app.hashmark',
    accessToken: async () => 'granted',
  };
  const verify = googlePlayVerifier(() => settings);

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

  test('a token from another app is invalid, and our own bad credentials are an error', async () => {
    expect(
      await googlePlayVerifier(() => ({ ...settings, packageName: 'app.other' }))('fresh'),
    ).toEqual({ verdict: 'invalid' });
    await expect(
      googlePlayVerifier(() => ({ ...settings, accessToken: async () => '' }))('fresh'),
    ).rejects.toThrow('401');
  });
});
