import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { nullIfAbsent } from './authUsers';
import { keyedHash, type AccountsDeps } from './deps';

/** Where a suspension outlasts its account, until `expiresAt`. It holds nothing else. */
export function keptSuspension(deps: AccountsDeps, email: string): DocumentReference {
  return deps.db.doc(`suspensions/${keyedHash(deps, email)}`);
}

/**
 * Closes the account in one commit. Without its user document the rules refuse every write, and
 * the deletion's trigger erases the rest, however much there is and however often it must retry.
 */
export async function deleteAccount(deps: AccountsDeps, uid: string, now: Date): Promise<void> {
  const email = (await deps.auth.getUser(uid).catch(nullIfAbsent))?.email;
  const ref = deps.db.doc(`users/${uid}`);

  await deps.db.runTransaction(async (transaction) => {
    const suspendedUntil: Timestamp | null = (await transaction.get(ref)).get('suspendedUntil');
    if (email && suspendedUntil && suspendedUntil.toDate() > now) {
      transaction.set(keptSuspension(deps, email), { expiresAt: suspendedUntil });
    }
    transaction.delete(ref);
  });
  // Not left to the trigger, so that signing in again at once makes a new account.
  await deps.auth.deleteUser(uid).catch(nullIfAbsent);
}
