import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { decodeJwt } from 'jose';
import { vi } from 'vitest';
import { requestCode } from '../../../functions/src/accounts/requestCode';
import { verifyCode } from '../../../functions/src/accounts/verifyCode';
import type { Mail } from '../../../functions/src/shared/mailer';
import { isolatedApp } from '../../support/database';

export const EMAIL = 'fan@example.com';

/** The accounts logic on a project of its own, with a mailer and a clock that the test controls. */
export function accountsServer() {
  const app = isolatedApp();
  const mailer = { send: vi.fn(async (_mail: Mail) => {}) };
  const deps = { db: getFirestore(app), auth: getAuth(app), mailer, hashKey: 'test key' };
  let time = Date.parse('2026-11-08T18:00:00Z');
  const now = () => new Date(time);

  async function request(email = EMAIL, caller = 'caller') {
    await requestCode(deps, { email, caller }, now());
    return mailer.send.mock.lastCall![0].text.match(/\d{6}/)![0];
  }

  /** Resolves to what the custom token says. */
  async function verify(code: string, email = EMAIL) {
    const { token } = await verifyCode(deps, { email, code }, now());
    return decodeJwt<{ uid: string; claims?: object }>(token);
  }

  return {
    ...deps,
    deps,
    now,
    wait: (ms: number) => (time += ms),
    request,
    verify,
    signIn: async (email = EMAIL) => (await verify(await request(email), email)).uid,
    user: async (uid: string) => (await deps.db.doc(`users/${uid}`).get()).data(),
  };
}
