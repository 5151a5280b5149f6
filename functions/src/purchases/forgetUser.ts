import type { Firestore } from 'firebase-admin/firestore';
import { purchasesOf } from './ledger';

/** The store still knows each purchase, so Restore brings it back. */
export async function forgetUser(db: Firestore, uid: string): Promise<void> {
  const { docs } = await purchasesOf(db, uid).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
