import { defineSecret } from 'firebase-functions/params';
import * as v from 'valibot';
import type { AccountsServices } from '.';
import { smtpMailer } from '../shared/mailer';
import { readSetting } from '../shared/settings';

const PortSchema = v.pipe(v.optional(v.string(), '587'), v.digits(), v.transform(Number));
const SenderSchema = v.pipe(v.string(), v.includes('@'));
const HashKeySchema = v.pipe(v.string(), v.minLength(32));

/** What a function must be granted to use `productionMailer`. */
export const mailSecrets = [defineSecret('SMTP_PASSWORD')];

export const productionMailer = smtpMailer(() => ({
  host: readSetting('SMTP_HOST', v.string()),
  port: readSetting('SMTP_PORT', PortSchema),
  from: readSetting('MAIL_FROM', SenderSchema),
  login: {
    user: readSetting('SMTP_USER', v.string()),
    pass: readSetting('SMTP_PASSWORD', v.string()),
  },
}));

export const productionAccounts: AccountsServices = {
  secrets: [...mailSecrets, defineSecret('SIGN_IN_HASH_KEY')],
  mailer: productionMailer,
  hashKey: () => readSetting('SIGN_IN_HASH_KEY', HashKeySchema),
};
