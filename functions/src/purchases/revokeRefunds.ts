import type { Firestore } from 'firebase-admin/firestore';
import type { JobSummary } from '@domain/jobs';
import { MINUTE } from '@domain/time';
import { runJob, type Job } from '../shared/jobs';
import { changePurchase, getPurchaseId } from './ledger';
import { describeStoreError, type RefundLister } from './verifier';

export const REFUNDS_JOB: Job = { name: 'revokeRefunds', leaseMs: 3 * MINUTE };

/** Deletes each stored purchase that a store lists as refunded, which updates `adsRemoved`. */
export function revokeRefunds(
  db: Firestore,
  refundListers: ReadonlyMap<string, RefundLister>,
  now: Date,
): Promise<JobSummary | null> {
  return runJob(db, REFUNDS_JOB, now, async () => {
    let revokedPurchases = 0;
    for (const [store, listRefundedKeys] of refundListers) {
      const keys = await listRefundedKeys().catch((error: unknown) => {
        throw new Error(`Listing the refunds of ${store} failed: ${describeStoreError(error)}`);
      });
      for (const key of keys) {
        const purchase = await db.doc(`purchases/${getPurchaseId(store, key)}`).get();
        if (!purchase.exists) continue;
        await changePurchase(db, purchase.id, () => null);
        revokedPurchases++;
      }
    }
    return { revokedPurchases };
  });
}
