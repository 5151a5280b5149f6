import type { Timestamp } from 'firebase/firestore';
import { suspensionEnd } from '@domain/accounts/user';
import { fetchUserDocument } from '../accountService';
import { reachBackend } from '../connection';
import { serverTime } from '../serverClock';

/**
 * When the fan's suspension ends, or null. It asks the server, since on a returning connection a
 * refusal can arrive before the news of the suspension does.
 */
export async function readSuspension(uid: string): Promise<string | null> {
  const user = await fetchUserDocument(uid);
  const until = user.get('suspendedUntil') as Timestamp | null | undefined;
  if (!until) return null;
  const suspendedUntil = until.toDate().toISOString();
  return suspensionEnd({ suspendedUntil }, new Date(await reachBackend(serverTime())));
}
