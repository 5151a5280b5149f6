import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { SECOND } from '@domain/time';
import { digestId } from './callers';
import { expiryAfter } from './db';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

interface Usage {
  used: number;
  expiresAt: Timestamp;
}

function usageOf(db: Firestore, limit: RateLimit, subject: string): DocumentReference {
  return db.doc(`rateLimits/${limit.name}_${digestId(subject)}`);
}

/** Counts one use by `subject`, or refuses once its window's uses are spent. */
export async function spendAllowance(
  db: Firestore,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<void> {
  const ref = usageOf(db, limit, subject);
  await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data() as Usage | undefined;
    const usage =
      stored && stored.expiresAt.toMillis() > now.getTime()
        ? stored
        : { used: 0, expiresAt: expiryAfter(now, limit.windowMs) };
    if (usage.used >= limit.max) {
      throw new HttpsError('resource-exhausted', 'Too many requests. Try again later.', {
        retryAfterSeconds: Math.ceil((usage.expiresAt.toMillis() - now.getTime()) / SECOND),
      });
    }
    transaction.set(ref, { ...usage, used: usage.used + 1 });
  });
}

/** Gives back a use that came to nothing through our own fault. */
export async function refundAllowance(
  db: Firestore,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await usageOf(db, limit, subject).update({ used: FieldValue.increment(-1) });
}
