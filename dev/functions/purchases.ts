import type { PurchasesServices } from '../../functions/src/purchases';

export const localPurchases: PurchasesServices = {};
