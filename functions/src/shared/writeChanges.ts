import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

/** Writes only what differs between two sets of documents by path, and returns how many did. */
export function writeChanges(
  db: Firestore,
  transaction: Transaction,
  before: Map<string, object>,
  after: Map<string, object>,
): number {
  const changed = [...after].filter(([path, data]) => !isDeepStrictEqual(before.get(path), data));
  const removed = [...before.keys()].filter((path) => !after.has(path));
  for (const [path, data] of changed) transaction.set(db.doc(path), data);
  for (const path of removed) transaction.delete(db.doc(path));
  return changed.length + removed.length;
}
