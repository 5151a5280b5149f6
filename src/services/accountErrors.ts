import * as v from 'valibot';
import { RefusalSchema, type Refusal } from '@domain/accounts/signIn';
import { accountErrorStrings } from '@/i18n/en/accounts';
import { commonStrings } from '@/i18n/en/common';
import { isOfflineError } from './connection';

const RateLimitedSchema = v.object({ retryAfterSeconds: v.number() });

/** Resolves to null if the request succeeds, and otherwise to what the fan should be told. */
export function failureOf(request: Promise<void>): Promise<string | null> {
  return request.then(() => null, explain);
}

function explain(error: { details?: unknown }): string {
  const { details } = error;
  if (v.is(RefusalSchema, details)) return explainRefusal(details);
  if (v.is(RateLimitedSchema, details)) {
    return accountErrorStrings.tooManyCodes(details.retryAfterSeconds);
  }
  return isOfflineError(error) ? accountErrorStrings.noAnswer : commonStrings.failed;
}

function explainRefusal(refusal: Refusal): string {
  switch (refusal.reason) {
    case 'wrongCode':
      return accountErrorStrings.wrongCode(refusal.triesLeft);
    case 'locked':
      return accountErrorStrings.locked(refusal.retryAfterSeconds);
    default:
      return accountErrorStrings[refusal.reason];
  }
}
