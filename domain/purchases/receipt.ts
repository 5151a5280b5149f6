import * as v from 'valibot';

export const REMOVE_ADS_PRODUCT = 'remove_ads';

export const ReceiptSchema = v.object({
  /** The store that issued it: `app_store` or `google_play`. */
  store: v.pipe(v.string(), v.maxLength(32)),
  /** The App Store's transaction id, or Google Play's purchase token. */
  token: v.pipe(v.string(), v.maxLength(2048), v.regex(/^\w[\w.-]*$/)),
});
export type Receipt = v.InferOutput<typeof ReceiptSchema>;

/** What the issuing store says of a receipt. Only `owned` removes ads. */
export type ReceiptVerdict = 'owned' | 'pending' | 'refunded' | 'invalid';

export const VerifyRequestSchema = v.object({
  /** Null when the store holds none, which still has the account's purchases checked again. */
  receipt: v.nullable(ReceiptSchema),
  /** The fan pressed Buy or Restore, so the purchase may leave another account for theirs. */
  takeOver: v.boolean(),
});
export type VerifyRequest = v.InferOutput<typeof VerifyRequestSchema>;

export type PurchaseOutcome = ReceiptVerdict | 'none' | 'otherAccount';

export interface VerifyReply {
  outcome: PurchaseOutcome;
  /** The outcome is recorded on the caller's account, so their device need not remember it. */
  signedIn: boolean;
}
