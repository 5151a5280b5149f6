import * as v from 'valibot';
import type { AccountsServices } from '../../functions/src/accounts';
import { smtpMailer } from '../../functions/src/shared/mailer';
import { readSetting } from '../../functions/src/shared/settings';

export const localMailer = smtpMailer(() => ({
  host: '127.0.0.1',
  port: Number(readSetting('STAND_IN_SMTP_PORT', v.string())),
  from: 'Hashmark <no-reply@hashmark.test>',
}));

export const localAccounts: AccountsServices = {
  mailer: localMailer,
  hashKey: () => 'a key for the emulators only',
};
