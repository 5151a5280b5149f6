import { timingSafeEqual } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { CODE_LIFETIME_MS, type Refusal } from '@domain/accounts/signIn';
import { MINUTE, SECOND } from '@domain/time';
import { expiryAfter } from '../shared/db';
import { keyedHash, type AccountsDeps } from './deps';

const MAX_WRONG_TRIES = 5;
const LOCK_MS = 15 * MINUTE;

/** One for each address. Wrong tries are kept apart from the code, so a resend can't reset them. */
interface CodeRecord {
  code?: { hash: string; sentAt: string };
  wrongTries?: { count: number; lastAt: string };
}

export async function findLock(
  deps: AccountsDeps,
  email: string,
  now: Date,
): Promise<Refusal | null> {
  return lockOn((await recordOf(deps, email).get()).data() ?? {}, now);
}

/** Replaces the address's code. */
export async function saveCode(
  deps: AccountsDeps,
  email: string,
  code: string,
  now: Date,
): Promise<void> {
  await recordOf(deps, email).set(
    {
      code: { hash: keyedHash(deps, email, code), sentAt: now.toISOString() },
      expiresAt: expiryAfter(now, LOCK_MS),
    },
    { merge: true },
  );
}

/** Uses the code up, or counts a wrong try. The transaction makes parallel tries take turns. */
export function redeemCode(
  deps: AccountsDeps,
  email: string,
  code: string,
  now: Date,
): Promise<Refusal | null> {
  const ref = recordOf(deps, email);
  const offered = Buffer.from(keyedHash(deps, email, code));

  return deps.db.runTransaction(async (transaction) => {
    const record: CodeRecord = (await transaction.get(ref)).data() ?? {};
    const lock = lockOn(record, now);
    if (lock) return lock;
    if (!record.code || ageMs(record.code.sentAt, now) >= CODE_LIFETIME_MS) {
      return { reason: 'expiredCode' };
    }
    if (timingSafeEqual(offered, Buffer.from(record.code.hash))) {
      transaction.delete(ref);
      return null;
    }

    const wrongTries = { count: recentWrongTries(record, now) + 1, lastAt: now.toISOString() };
    transaction.update(ref, { wrongTries, expiresAt: expiryAfter(now, LOCK_MS) });
    const triesLeft = MAX_WRONG_TRIES - wrongTries.count;
    return lockOn({ wrongTries }, now) ?? { reason: 'wrongCode', triesLeft };
  });
}

function recordOf(deps: AccountsDeps, email: string): DocumentReference {
  return deps.db.doc(`signInCodes/${keyedHash(deps, email)}`);
}

function lockOn({ wrongTries }: CodeRecord, now: Date): Refusal | null {
  if (!wrongTries || wrongTries.count < MAX_WRONG_TRIES) return null;
  const leftMs = LOCK_MS - ageMs(wrongTries.lastAt, now);
  return leftMs > 0 ? { reason: 'locked', retryAfterSeconds: Math.ceil(leftMs / SECOND) } : null;
}

// Tries are forgotten no sooner than a lock ends, so stopping short of one gains a guesser nothing.
function recentWrongTries({ wrongTries }: CodeRecord, now: Date): number {
  return wrongTries && ageMs(wrongTries.lastAt, now) < LOCK_MS ? wrongTries.count : 0;
}

function ageMs(time: string, now: Date): number {
  return Math.max(0, now.getTime() - Date.parse(time));
}
