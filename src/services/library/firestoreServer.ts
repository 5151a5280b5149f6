import {
  collection,
  doc,
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type DocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import * as v from 'valibot';
import type { AccountEntry } from '@domain/library/changes';
import { appServices } from '@/platform/appServices';
import { reachBackend } from '../connection';
import { serverTime } from '../serverClock';
import type { AccountServer, AccountShelf, Cursor, ShelfReport } from './AccountServer';

/** A listener starts afresh once it holds this many, since each reconnection bills all it holds. */
const PAGE_SIZE = 500;

function collectionOf<T>({ uid, kind }: AccountShelf<T>): CollectionReference {
  return collection(appServices().firebase.db, 'users', uid, kind.name);
}

/** A document that this release can't read counts as holding nothing. */
function toEntry<T>({ kind }: AccountShelf<T>, snapshot: DocumentSnapshot): AccountEntry<T> {
  const { removed, revision = 1, changeIds = [], ...fields } = snapshot.data() ?? {};
  const parsed = v.safeParse(kind.schema, fields);
  return { value: !removed && parsed.success ? parsed.output : null, revision, changeIds };
}

function toDocument<T>({ uid, kind }: AccountShelf<T>, entry: AccountEntry<T>): DocumentData {
  const { value, revision, changeIds } = entry;
  const fields = value === null ? {} : { ...value, [kind.ownerField]: uid };
  return { ...fields, removed: value === null, revision, changeIds, updatedAt: serverTimestamp() };
}

const updatedAt = (snapshot: DocumentSnapshot): Timestamp => snapshot.get('updatedAt');

function cursorAt(snapshot: DocumentSnapshot): Cursor {
  const { seconds, nanoseconds } = updatedAt(snapshot);
  return { seconds, nanoseconds, entryId: snapshot.id };
}

function toReport<T>(shelf: AccountShelf<T>, snapshot: QuerySnapshot): ShelfReport<T> {
  // An answer from Firestore's cache may have gaps, so it never moves the cursor.
  const complete = !snapshot.metadata.fromCache;
  const last = complete ? snapshot.docs.at(-1) : undefined;
  return {
    changed: new Map(snapshot.docChanges().map((one) => [one.doc.id, toEntry(shelf, one.doc)])),
    cursor: last && cursorAt(last),
    caughtUp: complete && snapshot.size < PAGE_SIZE,
  };
}

export const firestoreServer: AccountServer = {
  now: serverTime,

  // A plain write made offline would land whenever the connection returned. A transaction fails.
  transact: (shelf, entryIds, decide) =>
    reachBackend(
      runTransaction(
        appServices().firebase.db,
        async (transaction) => {
          const entries = collectionOf(shelf);
          const read = await Promise.all(entryIds.map((id) => transaction.get(doc(entries, id))));
          const current = read
            .filter((snapshot) => snapshot.exists())
            .map((snapshot) => {
              const entry = toEntry(shelf, snapshot);
              return [snapshot.id, { entry, updatedAt: updatedAt(snapshot).toMillis() }] as const;
            });
          for (const [id, entry] of await decide(new Map(current))) {
            transaction.set(doc(entries, id), toDocument(shelf, entry));
          }
        },
        { maxAttempts: 1 },
      ),
    ),

  watch(shelf, start, onReport, onError) {
    const listen = (from: Cursor | undefined): (() => void) => {
      const after = from
        ? [startAfter(new Timestamp(from.seconds, from.nanoseconds), from.entryId)]
        : [];
      return onSnapshot(
        query(
          collectionOf(shelf),
          orderBy('updatedAt'),
          orderBy(documentId()),
          ...after,
          limit(PAGE_SIZE),
        ),
        { includeMetadataChanges: true },
        (snapshot) => {
          const report = toReport(shelf, snapshot);
          onReport(report);
          if (!report.cursor || report.caughtUp) return;
          stop();
          stop = listen(report.cursor);
        },
        onError,
      );
    };
    let stop = listen(start);
    return () => stop();
  },
};
