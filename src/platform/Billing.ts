import type { Receipt } from '@domain/purchases/receipt';

export type BuyResult =
  | { status: 'purchased'; receipt: Receipt }
  /** Waiting for a parent's approval or a slow payment. `restore` finds it once it is paid. */
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface Billing {
  /** Shows the store's payment sheet. Rejects if the store fails. */
  buy(productId: string): Promise<BuyResult>;
  /** The receipt that the store holds for this device's store account, without a prompt. */
  restore(): Promise<Receipt | null>;
}
