import { randomInt } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { CODE_DIGITS } from '@domain/accounts/signIn';
import { HOUR } from '@domain/time';
import { MailError } from '../shared/mailer';
import { refundAllowance, spendAllowance, type RateLimit } from '../shared/rateLimit';
import { codeMail } from './codeMail';
import { findLock, saveCode } from './codeStore';
import { keyedHash, type AccountsDeps } from './deps';
import { refusalError } from './refusals';

const PER_ADDRESS: RateLimit = { name: 'codesToAddress', max: 6, windowMs: HOUR };
// Generous, since a stadium's Wi-Fi or a mobile carrier puts many fans behind one address.
const PER_CALLER: RateLimit = { name: 'codesFromCaller', max: 100, windowMs: HOUR };

/** Mails a new code. It never looks for an account, so neither reply nor timing can reveal one. */
export async function requestCode(
  deps: AccountsDeps,
  { email, caller }: { email: string; caller: string },
  now: Date,
): Promise<void> {
  const lock = await findLock(deps, email, now);
  if (lock) throw refusalError(lock);

  const allowances = [
    [PER_CALLER, keyedHash(deps, caller)],
    [PER_ADDRESS, keyedHash(deps, email)],
  ] as const;
  for (const [limit, subject] of allowances) await spendAllowance(deps.db, limit, subject, now);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  try {
    await deps.mailer.send(codeMail(email, code));
  } catch (error) {
    if (error instanceof MailError && error.badAddress)
      throw refusalError({ reason: 'badAddress' });
    logger.error('sign-in code not sent', { cause: String(error) });
    await Promise.all(
      allowances.map(([limit, subject]) => refundAllowance(deps.db, limit, subject)),
    );
    throw refusalError({ reason: 'mailDown' });
  }

  // Saved last, so that a failed resend leaves the code that the fan already has in force.
  await saveCode(deps, email, code, now);
}
