import * as v from 'valibot';
import { MINUTE } from '../time';

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE;
const MAX_EMAIL_LENGTH = 254;

/** Drops the spaces and invisible marks that come with pasted text, and narrows wide digits. */
function compact(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
}

// Checked first, so that nothing huge is tidied.
const TypedSchema = v.pipe(v.string(), v.maxLength(2 * MAX_EMAIL_LENGTH));

export const EmailSchema = v.pipe(
  TypedSchema,
  v.transform(compact),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
  v.regex(/@.+\./),
);

export const CodeSchema = v.pipe(
  TypedSchema,
  v.transform((text) => compact(text).replaceAll('-', '')),
  v.digits(),
  v.length(CODE_DIGITS),
);

/** Why a sign-in function said no: the `details` of its error. */
export const RefusalSchema = v.variant('reason', [
  v.object({ reason: v.picklist(['expiredCode', 'badAddress', 'mailDown', 'badName']) }),
  v.object({ reason: v.literal('wrongCode'), triesLeft: v.number() }),
  v.object({ reason: v.literal('locked'), retryAfterSeconds: v.number() }),
]);
export type Refusal = v.InferOutput<typeof RefusalSchema>;
