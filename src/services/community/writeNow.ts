import { doc, runTransaction, type DocumentReference, type Transaction } from 'firebase/firestore';
import { appServices } from '@/platform/appServices';
import { reachBackend } from '../connection';

/** Writes `path` in a transaction, which fails offline. A plain write would be applied later. */
export function writeNow<T>(
  path: string,
  write: (transaction: Transaction, ref: DocumentReference) => T | Promise<T>,
): Promise<T> {
  const { db } = appServices().firebase;
  const commit = runTransaction(db, async (transaction) => write(transaction, doc(db, path)), {
    maxAttempts: 1,
  });
  // A timeout does not cancel `commit`. Rejecting before it settles would let it overtake a later
  // write to `path`. The SDK applies its own 15 s timeout to each request.
  return reachBackend(commit).catch(() => commit);
}

/** Resolves to false, having changed nothing, if the document is already there. */
export function createOnce(path: string, data: object): Promise<boolean> {
  return writeNow(path, async (transaction, ref) => {
    if ((await transaction.get(ref)).exists()) return false;
    transaction.set(ref, data);
    return true;
  });
}
