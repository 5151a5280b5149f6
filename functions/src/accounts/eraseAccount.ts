import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { forgetUser as forgetCommunity } from '../community/forgetUser';
import { forgetUser as forgetFeedback } from '../feedback/forgetUser';
import { forgetUser as forgetPurchases } from '../purchases/forgetUser';
import { forgetUser as forgetPush } from '../push/forgetUser';
import { nullIfAbsent } from './authUsers';

const FORGETTERS = [forgetCommunity, forgetFeedback, forgetPurchases, forgetPush];

/** Removes everything that a closed account leaves behind. Each step is safe to repeat. */
export async function eraseAccount(db: Firestore, auth: Auth, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(nullIfAbsent);
  await Promise.all(FORGETTERS.map((forget) => forget(db, uid)));
  await db.recursiveDelete(db.doc(`users/${uid}`));
}
