import type { Mailer } from '../shared/mailer';
import type { UsesSecrets } from '../shared/settings';

export interface AccountsServices extends UsesSecrets {
  mailer: Mailer;
  /** The key under which codes and addresses are hashed. */
  hashKey: () => string;
}

export function accountsFunctions(_services: AccountsServices): object {
  return {};
}
