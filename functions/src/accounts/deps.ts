import { createHmac } from 'node:crypto';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from '../shared/mailer';

export interface AccountsDeps {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  hashKey: string;
}

/** Codes and addresses are few enough to guess, so a hash without a key would hide neither. */
export function keyedHash({ hashKey }: AccountsDeps, ...parts: string[]): string {
  return createHmac('sha256', hashKey).update(parts.join(' ')).digest('hex');
}
