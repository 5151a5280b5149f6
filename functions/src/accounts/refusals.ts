import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { Refusal } from '@domain/accounts/signIn';

const ERRORS: Record<Refusal['reason'], [FunctionsErrorCode, string]> = {
  wrongCode: ['permission-denied', 'That code is not right.'],
  expiredCode: ['permission-denied', 'That code has expired or was already used.'],
  locked: ['resource-exhausted', 'Too many wrong codes. Try again later.'],
  badAddress: ['invalid-argument', 'That address cannot receive mail.'],
  mailDown: ['unavailable', 'The code could not be sent. Try again in a moment.'],
  badName: ['invalid-argument', 'That display name is not allowed.'],
};

export function refusalError(refusal: Refusal): HttpsError {
  return new HttpsError(...ERRORS[refusal.reason], refusal);
}
