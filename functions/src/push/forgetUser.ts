import type { Firestore } from 'firebase-admin/firestore';
import { accountRecipient } from './recipient';

/** Removes all that push keeps about an account: its devices, interests and ledger. */
export async function forgetUser(db: Firestore, uid: string): Promise<void> {
  await accountRecipient(db, uid).delete();
}
