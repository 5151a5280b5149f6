import { DAY } from '../time';

export const MAX_PUSHES_PER_DAY = 10;

/** When each of a user's recent pushes was sent, in milliseconds, by its id. */
export type PushLedger = Record<string, number>;

/**
 * The ledger with this push entered, or null if it would be one too many for some 24 hours.
 * A push that is tried again keeps its one entry, under the time at which it really goes out.
 */
export function admitPush(ledger: PushLedger, pushId: string, now: number): PushLedger | null {
  const others = Object.entries(ledger).filter(([id, at]) => id !== pushId && at >= now - DAY);
  if (others.length >= MAX_PUSHES_PER_DAY) return null;
  return Object.fromEntries([...others, [pushId, now]]);
}
