import type { PurchasesServices } from '.';

export const productionPurchases: PurchasesServices = {};
