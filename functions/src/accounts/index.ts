import type { UsesSecrets } from '../shared/settings';

export type AccountsServices = UsesSecrets;

export function accountsFunctions(_services: AccountsServices): object {
  return {};
}
