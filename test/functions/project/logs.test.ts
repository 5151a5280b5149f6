import type { AddressInfo } from 'node:net';
import * as logger from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '../../../dev/web/listen';
import { createGooglePlayVerifier } from '../../../functions/src/purchases/googlePlay';
import { productionPurchases } from '../../../functions/src/purchases/production';
import { verifyPurchase } from '../../../functions/src/purchases/verifyPurchase';
import { smtpMailer } from '../../../functions/src/shared/mailer';
import { isolatedDb } from '../../support/database';
import { accountsServer, EMAIL } from '../accounts/accountsServer';

vi.mock('firebase-functions/logger');

const RECEIPT = { store: 'google_play', token: 'secret-token' };

beforeEach(() => {
  vi.clearAllMocks();
});

function verifyReceiptWith(verifier) {
  return verifyPurchase(
    { db: isolatedDb(), verifiers: new Map([[RECEIPT.store, verifier]]) },
    { uid: null, deviceId: 'device', address: 'address' },
    { receipt: RECEIPT, takeOver: true },
    new Date(),
  );
}

test('an SMTP rejection is logged without the address and code that it quotes', async () => {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: async (stream, _session, callback) =>
      callback(new Error(`Spam for ${EMAIL}: ${Buffer.concat(await stream.toArray())}`)),
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtp.close());
  const { port } = smtp.server.address() as AddressInfo;
  const { mailer, request } = accountsServer();
  mailer.send.mockImplementation(
    smtpMailer(() => ({ host: '127.0.0.1', port, from: 'app@hashmark.test' })).send,
  );

  await expect(request()).rejects.toMatchObject({ details: { reason: 'mailDown' } });
  expect(logger.error).toHaveBeenCalledExactlyOnceWith('sign-in code not sent', {
    cause: 'Error: The mail was not sent (EMESSAGE 450).',
  });
});

test('a store error is logged without the receipt and access token that it quotes', async () => {
  const store = await listen(({ url, headers }, response) => {
    const message = `${headers.authorization} may not read ${url}`;
    const error = { message, errors: [{ message, reason: 'permissionDenied' }] };
    response.writeHead(401).end(JSON.stringify({ error }));
  });
  onTestFinished(store.close);
  const verifier = createGooglePlayVerifier(() => ({
    origin: store.origin,
    packageName: 'app.hashmark',
    getAccessToken: async () => 'secret-access-token',
  }));

  await expect(verifyReceiptWith(verifier)).rejects.toMatchObject({ code: 'unavailable' });
  expect(logger.error).toHaveBeenCalledExactlyOnceWith('receipt not checked', {
    store: 'google_play',
    reason: 'Google Play returned HTTP 401 (permissionDenied).',
  });
});

test('an unexpected verifier error is logged by its name only', async () => {
  const verifier = (token: string) => Promise.reject(new TypeError(`Cannot fetch ${token}`));

  await expect(verifyReceiptWith(verifier)).rejects.toMatchObject({ code: 'unavailable' });
  expect(logger.error).toHaveBeenCalledExactlyOnceWith('receipt not checked', {
    store: 'google_play',
    reason: 'TypeError',
  });
});

test('a missing store setting is logged by its name', async () => {
  vi.stubEnv('GOOGLE_PLAY_PACKAGE', '');
  const verifier = productionPurchases.verifiers.get(RECEIPT.store);

  await expect(verifyReceiptWith(verifier)).rejects.toMatchObject({ code: 'failed-precondition' });
  expect(logger.error).toHaveBeenCalledExactlyOnceWith('receipt not checked', {
    store: 'google_play',
    reason: 'The setting GOOGLE_PLAY_PACKAGE is missing; see .env.example.',
  });
});
