import type { UsesSecrets } from '../shared/settings';

export type PurchasesServices = UsesSecrets;

export function purchasesFunctions(_services: PurchasesServices): object {
  return {};
}
