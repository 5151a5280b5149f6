import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import * as v from 'valibot';
import { appServices } from '@/platform/appServices';
import { createListenerMonitor } from './connection';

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
 * Subscribes to the document at `path`; `onValue` gets null if it is absent or unreadable. Cached
 * snapshots are ignored, since the SDK's cache can be empty and must not replace the stored copy.
 */
export function watchDocument<T>(
  path: string,
  schema: v.GenericSchema<unknown, T>,
  onValue: (value: T | null) => void,
): () => void {
  const monitor = createListenerMonitor();
  const unsubscribe = onSnapshot(
    doc(appServices().firebase.db, path),
    { includeMetadataChanges: true },
    (snapshot) => {
      monitor.recordSnapshot(snapshot.metadata);
      if (!snapshot.metadata.fromCache) onValue(parseDocuments(schema, [snapshot])[0] ?? null);
    },
    () => onValue(null),
  );
  return () => {
    monitor.stop();
    unsubscribe();
  };
}
