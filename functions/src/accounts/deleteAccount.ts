import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { nullIfAbsent } from './authUsers';
import { keyedHash, type AccountsDeps } from './deps';

/** Where a suspension outlasts its account, until `expiresAt`. It holds nothing else. */
export function keptSuspension(deps: AccountsDeps, email: string): DocumentReference {
  return deps.db.doc(`suspensions/${keyedHash(deps, email)}`);
}

/**
 * Deletes `users/{uid}` in one commit, after which the rules reject every write from the account.
 * The `eraseAccount` trigger then deletes its remaining data.
 */
export async function deleteAccount(deps: AccountsDeps, uid: string, now: Date): Promise<void> {
  const email = (await deps.auth.getUser(uid).catch(nullIfAbsent))?.email;
  const ref = deps.db.doc(`users/${uid}`);

  await deps.db.runTransaction(async (transaction) => {
    const user = await transaction.get(ref);
    if (!user.exists) return;
    transaction.delete(ref);
    if (!email) return;

    const suspendedUntil: Timestamp | null = user.get('suspendedUntil');
    if (suspendedUntil && suspendedUntil.toDate() > now) {
      transaction.set(keptSuspension(deps, email), { expiresAt: suspendedUntil });
    } else {
      // An earlier deletion may have stored a suspension that has since been lifted.
      transaction.delete(keptSuspension(deps, email));
    }
  });
  // Not left to the trigger, so that signing in again at once makes a new account.
  await deps.auth.deleteUser(uid).catch(nullIfAbsent);
}
