import type { ReceiptVerdict } from '@domain/purchases/receipt';
import { SECOND } from '@domain/time';
import { SettingError } from '../shared/settings';

export const STORE_TIMEOUT_MS = 10 * SECOND;

export type StoreAnswer =
  | { verdict: Extract<ReceiptVerdict, 'invalid' | 'pending'> }
  /** `key` is the same for every receipt of one purchase. */
  | { verdict: Extract<ReceiptVerdict, 'owned' | 'refunded'>; key: string };

/** Asks one store about a receipt's token. Rejects if the store can't be asked. */
export type ReceiptVerifier = (token: string) => Promise<StoreAnswer>;

/** Resolves to the `key` of each purchase that one store recently refunded. */
export type RefundLister = () => Promise<string[]>;

/** Safe to log, unlike an HTTP client's errors, which quote the receipt. */
export class StoreError extends Error {
  readonly status: number;

  constructor(store: string, status: number, reason?: string) {
    super(`${store} returned HTTP ${status}${reason ? ` (${reason})` : ''}.`);
    this.status = status;
  }
}

/** Returns text that is safe to log. The message of an unknown error can contain a receipt. */
export function describeStoreError(error: unknown): string {
  const isKnown = error instanceof SettingError || error instanceof StoreError;
  return isKnown ? error.message : (error as Error).name;
}
