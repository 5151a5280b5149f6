import type { ReceiptVerdict } from '@domain/purchases/receipt';
import { SECOND } from '@domain/time';

export const STORE_TIMEOUT_MS = 10 * SECOND;

export type StoreAnswer =
  | { verdict: Extract<ReceiptVerdict, 'invalid' | 'pending'> }
  /** `key` is the same for every receipt of one purchase. */
  | { verdict: Extract<ReceiptVerdict, 'owned' | 'refunded'>; key: string };

/** Asks one store about a receipt's token. Rejects if the store can't be asked. */
export type ReceiptVerifier = (token: string) => Promise<StoreAnswer>;

/** Safe to log, unlike an HTTP client's errors, which quote the receipt. */
export class StoreError extends Error {
  readonly status: number;

  constructor(store: string, status: number, reason?: string) {
    super(`${store} returned HTTP ${status}${reason ? ` (${reason})` : ''}.`);
    this.status = status;
  }
}
