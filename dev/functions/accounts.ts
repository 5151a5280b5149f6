import type { AccountsServices } from '../../functions/src/accounts';

export const localAccounts: AccountsServices = {};
