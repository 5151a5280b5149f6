import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { nameFault, tidyName } from '@domain/accounts/displayName';
import { isProhibitedName } from '../community/screening';
import { refusalError } from './refusals';

/**
 * Stores the first `displayName` and `termsAcceptedAt` of `uid`. The server writes them because a
 * recreated account can be suspended, and the rules reject every write from a suspended account.
 */
export async function completeProfile(
  db: Firestore,
  uid: string,
  typedName: string,
  now: Date,
): Promise<void> {
  const displayName = tidyName(typedName);
  if (nameFault(displayName) || isProhibitedName(displayName)) {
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
