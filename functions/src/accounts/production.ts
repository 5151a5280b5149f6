import type { AccountsServices } from '.';

export const productionAccounts: AccountsServices = {};
