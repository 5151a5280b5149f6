import { doc, runTransaction, type DocumentReference, type Transaction } from 'firebase/firestore';
import { appServices } from '@/platform/appServices';
import { reachBackend } from '../connection';

/** Writes one document now or not at all. Offline, a plain write would hang and land later. */
export function writeNow<T>(
  path: string,
  write: (transaction: Transaction, ref: DocumentReference) => T | Promise<T>,
): Promise<T> {
  const { db } = appServices().firebase;
  return reachBackend(
    runTransaction(db, async (transaction) => write(transaction, doc(db, path)), {
      maxAttempts: 1,
    }),
  );
}

/** Resolves to false, having changed nothing, if the document is already there. */
export function createOnce(path: string, data: object): Promise<boolean> {
  return writeNow(path, async (transaction, ref) => {
    if ((await transaction.get(ref)).exists()) return false;
    transaction.set(ref, data);
    return true;
  });
}
