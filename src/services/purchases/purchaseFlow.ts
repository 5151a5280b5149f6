import * as v from 'valibot';
import {
  ReceiptSchema,
  REMOVE_ADS_PRODUCT,
  type PurchaseOutcome,
  type Receipt,
  type VerifyReply,
  type VerifyRequest,
} from '@domain/purchases/receipt';
import type { Billing } from '@/platform/Billing';

/** How far this device's purchase has come. Once an account has it, the device keeps nothing. */
export const DevicePurchaseSchema = v.variant('stage', [
  v.object({ stage: v.picklist(['buying', 'pending']) }),
  v.object({ stage: v.picklist(['unverified', 'owned']), receipt: ReceiptSchema }),
]);
export type DevicePurchase = v.InferOutput<typeof DevicePurchaseSchema>;

export type FlowResult = PurchaseOutcome | 'cancelled' | 'failed' | 'unverified' | 'unchecked';

interface FlowServices {
  billing: Billing;
  verify(request: VerifyRequest): Promise<VerifyReply>;
  current(): DevicePurchase | null;
  keep(purchase: DevicePurchase | null): Promise<unknown>;
}

export interface PurchaseFlow {
  buy(): Promise<FlowResult>;
  restore(): Promise<FlowResult>;
  /** Finishes what a crash or an outage left, and takes a device's purchase into an account. */
  resume(signedIn: boolean): Promise<FlowResult | null>;
}

/** Each stage is stored before the step that could lose it. No call rejects. */
export function purchaseFlow({ billing, verify, current, keep }: FlowServices): PurchaseFlow {
  const heldReceipt = (): Receipt | null => {
    const purchase = current();
    return purchase && 'receipt' in purchase ? purchase.receipt : null;
  };

  async function check(receipt: Receipt | null, takeOver: boolean): Promise<FlowResult> {
    if (receipt && current()?.stage !== 'owned') await keep({ stage: 'unverified', receipt });
    const reply = await verify({ receipt, takeOver }).catch(() => null);
    if (!reply) return current()?.stage === 'unverified' ? 'unverified' : 'unchecked';

    // A store holds no receipt for a payment that is still pending.
    if (reply.outcome === 'none' && current()?.stage === 'pending') return 'pending';

    if (reply.outcome === 'pending') await keep({ stage: 'pending' });
    else if (reply.outcome === 'owned' && receipt && !reply.signedIn)
      await keep({ stage: 'owned', receipt });
    else await keep(null);
    return reply.outcome;
  }

  return {
    async buy() {
      // The store has been paid already.
      if (heldReceipt()) return check(heldReceipt(), true);
      // An earlier pending payment can still complete, whatever the outcome of this attempt.
      const wasPending = current()?.stage === 'pending';
      if (!wasPending) await keep({ stage: 'buying' });
      // A store that fails may still have taken the payment, so the stage stays for `resume`.
      const result = await billing.buy(REMOVE_ADS_PRODUCT).catch(() => null);
      if (!result) return 'failed';
      if (result.status === 'purchased') return check(result.receipt, true);
      await keep(wasPending || result.status === 'pending' ? { stage: 'pending' } : null);
      return result.status;
    },

    restore: () =>
      billing.restore().then(
        // After a refund a store may hold no receipt, and the old one is how we find that out.
        (receipt) => check(receipt ?? heldReceipt(), receipt !== null),
        () => 'unchecked',
      ),

    async resume(signedIn) {
      const purchase = current();
      if (!purchase) return null;
      if (purchase.stage === 'owned') return signedIn ? check(purchase.receipt, false) : null;
      if (purchase.stage === 'unverified') return check(purchase.receipt, true);

      const receipt = await billing.restore().catch(() => undefined);
      if (receipt === null && purchase.stage === 'buying') await keep(null);
      return receipt ? check(receipt, true) : null;
    },
  };
}
