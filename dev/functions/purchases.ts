import type { PurchasesServices } from '../../functions/src/purchases';
import type { ReceiptVerifier, StoreAnswer } from '../../functions/src/purchases/verifier';
import { standInUrl } from './standInUrl';

const askLocalStore: ReceiptVerifier = async (token) => {
  const response = await fetch(standInUrl(`/purchases/receipts/${token}`));
  return { verdict: await response.json(), key: token } as StoreAnswer;
};

export const localPurchases: PurchasesServices = {
  verifiers: new Map([['local', askLocalStore]]),
  refundListers: new Map(),
};
