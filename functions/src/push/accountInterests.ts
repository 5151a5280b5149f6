import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { gatherMutes, type Mute } from '@domain/library/mutes';
import type { Interests } from '@domain/push/registration';
import { accountRecipient, storedRecipient, type Recipient } from './recipient';

export async function readAccountInterests(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Interests> {
  const user = db.doc(`users/${uid}`);
  const [follows, blocks, mutes] = await Promise.all([
    transaction.get(user.collection('follows').where('notify', '==', true)),
    transaction.get(user.collection('sourceBlocks').where('removed', '==', false)),
    transaction.get(user.collection('mutes').where('removed', '==', false)),
  ]);
  return {
    notifyTopicIds: follows.docs.map(({ id }) => id),
    blockedSourceIds: blocks.docs.map(({ id }) => id),
    mutes: gatherMutes(mutes.docs.map((mute) => mute.data() as Mute)),
  };
}

/**
 * Copies an account's interests to its recipient, whichever device changed them. It reads them
 * afresh, so triggers may repeat and come in any order.
 */
export function refreshAccountInterests(db: Firestore, uid: string, now: Date): Promise<void> {
  const ref = accountRecipient(db, uid);
  return db.runTransaction(async (transaction) => {
    const recipient = (await transaction.get(ref)).data() as Recipient | undefined;
    if (!recipient) return;
    const interests = await readAccountInterests(db, transaction, uid);
    transaction.set(ref, storedRecipient({ ...recipient, interests }, now));
  });
}
