import { Timestamp } from 'firebase-admin/firestore';
import { claimAddress } from './authUsers';
import { redeemCode } from './codeStore';
import type { AccountsDeps } from './deps';
import { keptSuspension } from './deleteAccount';
import { refusalError } from './refusals';

/** Trades a right code for a custom token, making the account if the address is new. */
export async function verifyCode(
  deps: AccountsDeps,
  { email, code }: { email: string; code: string },
  now: Date,
): Promise<{ token: string }> {
  const refusal = await redeemCode(deps, email, code, now);
  if (refusal) throw refusalError(refusal);

  const uid = await claimAddress(deps.auth, email);
  await ensureUser(deps, uid, email, now);
  // No role goes into the token: a claim put there would survive a demotion.
  return { token: await deps.auth.createCustomToken(uid) };
}

function ensureUser(deps: AccountsDeps, uid: string, email: string, now: Date): Promise<void> {
  const ref = deps.db.doc(`users/${uid}`);
  return deps.db.runTransaction(async (transaction) => {
    if ((await transaction.get(ref)).exists) return;
    const suspension = await transaction.get(keptSuspension(deps, email));
    transaction.create(ref, {
      id: uid,
      displayName: null,
      role: 'fan',
      suspendedUntil: suspension.get('expiresAt') ?? null,
      adsRemoved: false,
      createdAt: Timestamp.fromDate(now),
    });
  });
}
