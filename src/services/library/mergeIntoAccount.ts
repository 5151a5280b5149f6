import type { Change } from '@domain/library/changes';
import { isRefusal } from '../outbox/isRefusal';
import type { AccountCopy } from './AccountCopy';
import type { DeviceEntries } from './DeviceEntries';

const BATCH_SIZE = 50;

/** With this many entries refused in a row it is the fan who is refused: they are suspended. */
const MAX_REFUSALS_IN_A_ROW = 3;

/**
 * Moves what was kept while signed out into the account, for as long as there is one within reach.
 * An entry leaves the device only once the account has it, so neither an interruption nor a
 * refusal loses anything: the next run carries on.
 */
export async function mergeIntoAccount<T>(
  device: DeviceEntries<T>,
  reachableAccount: () => AccountCopy<T> | undefined,
): Promise<void> {
  const waiting = [...device.entries.keys()];
  let size = BATCH_SIZE;
  let refusals = 0;
  while (waiting.length > 0 && refusals < MAX_REFUSALS_IN_A_ROW) {
    const account = reachableAccount();
    if (!account) return;
    const batch = waiting
      .slice(0, size)
      .flatMap((id): Change<T> | [] => device.entries.get(id) ?? []);
    try {
      await account.commit(batch);
      await device.release(batch);
      refusals = 0;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // One entry that the rules refuse must not hold back the rest of its batch.
      if (batch.length > 1) {
        size = 1;
        continue;
      }
      refusals++;
    }
    waiting.splice(0, size);
    if (refusals === 0) size = Math.min(size * 2, BATCH_SIZE);
  }
}
