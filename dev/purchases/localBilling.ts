import type { Billing, BuyResult } from '@/platform/Billing';
import { standInOrigin } from '../addresses';

async function askStore<Reply>(action: string): Promise<Reply> {
  const response = await fetch(`${standInOrigin}/purchases/${action}`, { method: 'POST' });
  return (await response.json()) as Reply;
}

/** Buys from the stand-in web's pretend store, whose receipts only the dev functions accept. */
export const localBilling: Billing = {
  async buy() {
    const result = await askStore<BuyResult | { status: 'failed' }>('buy');
    if (result.status === 'failed') throw new Error('The local store was told to fail.');
    return result;
  },
  restore: () => askStore('restore'),
};
