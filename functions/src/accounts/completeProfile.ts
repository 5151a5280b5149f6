import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { nameFault, tidyName } from '@domain/accounts/displayName';
import { looksLikeSlur } from '../community/screening';
import { refusalError } from './refusals';

/**
 * Stores a newcomer's name and when they accepted the terms. It is a function and not a write of
 * their own because a fan who comes back while suspended may write nothing, yet needs a name.
 */
export async function completeProfile(
  db: Firestore,
  uid: string,
  typedName: string,
  now: Date,
): Promise<void> {
  const displayName = tidyName(typedName);
  if (nameFault(displayName) || looksLikeSlur(displayName)) {
    throw refusalError({ reason: 'badName' });
  }

  const ref = db.doc(`users/${uid}`);
  await db.runTransaction(async (transaction) => {
    const user = await transaction.get(ref);
    if (!user.exists) throw new HttpsError('unauthenticated', 'This account no longer exists.');
    if (user.get('displayName')) return;
    transaction.update(ref, { displayName, termsAcceptedAt: Timestamp.fromDate(now) });
  });
}
