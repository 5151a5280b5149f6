import type { Firestore, Query } from 'firebase-admin/firestore';
import type { Receipt } from '@domain/purchases/receipt';
import { digestId } from '../shared/callers';

/** `purchases/{id}`: one paid purchase. A refund deletes it. */
export interface Purchase {
  /** The one account that it serves. */
  userId: string | null;
  deviceId: string;
  productId: string;
  store: string;
  receipt: string;
  verifiedAt: string;
}

export function getPurchaseId(store: string, key: string): string {
  return digestId(`${store} ${key}`);
}

export function receiptOf({ store, receipt }: Purchase): Receipt {
  return { store, token: receipt };
}

export function purchasesOf(db: Firestore, uid: string): Query {
  return db.collection('purchases').where('userId', '==', uid);
}

/**
 * Replaces one purchase, or deletes it if `change` gives null. In the same commit, sets
 * `adsRemoved` for the account that had it and the account that has it. Resolves to the latter.
 */
export function changePurchase(
  db: Firestore,
  id: string,
  change: (holder: string | null) => Purchase | null,
): Promise<string | null> {
  const ref = db.doc(`purchases/${id}`);
  return db.runTransaction(async (transaction) => {
    const before = (await transaction.get(ref)).data() as Purchase | undefined;
    const after = change(before?.userId ?? null);
    const uids = [...new Set([before?.userId ?? [], after?.userId ?? []].flat())];
    const accounts = await Promise.all(
      uids.map(async (uid) => ({
        user: await transaction.get(db.doc(`users/${uid}`)),
        adsRemoved:
          uid === after?.userId ||
          (await transaction.get(purchasesOf(db, uid))).docs.some((other) => other.id !== id),
      })),
    );

    // A deleted account's token works for up to an hour more.
    const holder =
      accounts.find(({ user }) => user.exists && user.id === after?.userId)?.user.id ?? null;
    if (after) transaction.set(ref, { ...after, userId: holder });
    else transaction.delete(ref);
    for (const { user, adsRemoved } of accounts) {
      if (user.exists && user.get('adsRemoved') !== adsRemoved)
        transaction.update(user.ref, { adsRemoved });
    }
    return holder;
  });
}
