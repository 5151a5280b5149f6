import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import * as v from 'valibot';
import { appServices } from '@/platform/appServices';
import { checkConnection } from './connection';

/** The documents that fit the schema, each with its id. A malformed one costs only itself. */
export function parseDocuments<T>(
  schema: v.GenericSchema<unknown, T>,
  snapshots: readonly DocumentSnapshot[],
): T[] {
  return snapshots.flatMap((snapshot) => {
    const result =
      snapshot.exists() && v.safeParse(schema, { ...snapshot.data(), id: snapshot.id });
    return result && result.success ? [result.output] : [];
  });
}

/**
 * Follows one document, as null while it does not exist or can't be read. It reports only what the
 * server says: offline, Firestore answers from an empty cache, which must never replace ours.
 */
export function watchDocument<T>(
  path: string,
  schema: v.GenericSchema<unknown, T>,
  onValue: (value: T | null) => void,
): () => void {
  return onSnapshot(
    doc(appServices().firebase.db, path),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) checkConnection();
      else onValue(parseDocuments(schema, [snapshot])[0] ?? null);
    },
    () => onValue(null),
  );
}
