import {
  collection,
  endAt,
  endBefore,
  limitToLast,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type Timestamp,
} from 'firebase/firestore';
import {
  oldestFirst,
  THREAD_PAGE_SIZE,
  type Comment,
  type CommentFields,
} from '@domain/community/comments';
import { appServices } from '@/platform/appServices';
import { createListenerMonitor } from '../connection';

/** A reconnection bills a listener's whole result again, so even the newest have a limit. */
const LIVE_ARRIVALS = 500;

export interface Thread {
  status: 'loading' | 'ready' | 'failed';
  comments: readonly Comment[];
  earlier: 'none' | 'available' | 'loading';
}

export const UNLOADED_THREAD: Thread = { status: 'loading', comments: [], earlier: 'none' };

export interface ThreadWatch {
  loadEarlier: () => void;
  stop: () => void;
}

function toComment(snapshot: QueryDocumentSnapshot): Comment {
  const fields = snapshot.data() as CommentFields<Timestamp>;
  return { ...fields, id: snapshot.id, createdAt: fields.createdAt.toDate().toISOString() };
}

function latestVisible(clusterId: string, count: number, ...bounds: QueryConstraint[]): Query {
  return query(
    collection(appServices().firebase.db, 'comments'),
    where('clusterId', '==', clusterId),
    where('status', '==', 'visible'),
    orderBy('createdAt'),
    ...bounds,
    limitToLast(count),
  );
}

function applyChanges(comments: Map<string, Comment>, range: QuerySnapshot, size: number): void {
  const oldest = range.size === size && range.docs[0] && toComment(range.docs[0]);
  for (const change of range.docChanges()) {
    const comment = toComment(change.doc);
    // A comment also leaves a full range when a later one pushes it out. That one is still visible.
    const pushedOut = oldest && oldestFirst(comment, oldest) < 0;
    if (change.type === 'removed' && !pushedOut) comments.delete(comment.id);
    else comments.set(comment.id, comment);
  }
}

/**
 * Follows a story's visible comments. It listens to each page and to later arrivals separately, so
 * that all of them stay live while a new comment or an earlier page costs only its own reads.
 */
export function watchThread(clusterId: string, onChange: (thread: Thread) => void): ThreadWatch {
  const comments = new Map<string, Comment>();
  const monitor = createListenerMonitor();
  const stops = [monitor.stop];
  let thread = UNLOADED_THREAD;
  let earliest: QueryDocumentSnapshot | undefined;

  function publish(change: Partial<Thread>): void {
    thread = { ...thread, ...change };
    onChange(thread.status === 'ready' ? { ...thread, comments: [...comments.values()] } : thread);
  }

  function listen(range: Query, onRange: (snapshot: QuerySnapshot) => void): () => void {
    const fail = (): void => publish({ status: 'failed' });
    const stop = onSnapshot(range, { includeMetadataChanges: true }, onRange, fail);
    stops.push(stop);
    return stop;
  }

  function listenToRange(
    range: Query,
    maxSize: number,
    onLoaded: (snapshot: QuerySnapshot) => void,
  ): void {
    let isLoaded = false;
    listen(range, (snapshot) => {
      if (isLoaded) {
        applyChanges(comments, snapshot, maxSize);
        return publish({});
      }
      // The SDK's cache can hold comments that have since been hidden or are outside `range`.
      if (snapshot.metadata.fromCache) return;
      isLoaded = true;
      for (const comment of snapshot.docs.map(toComment)) comments.set(comment.id, comment);
      onLoaded(snapshot);
    });
  }

  function listenToPage(end: QueryConstraint): void {
    listenToRange(latestVisible(clusterId, THREAD_PAGE_SIZE, end), THREAD_PAGE_SIZE, (page) => {
      earliest = page.docs[0];
      publish({ status: 'ready', earlier: page.size === THREAD_PAGE_SIZE ? 'available' : 'none' });
    });
  }

  function listenToArrivals(...start: QueryConstraint[]): void {
    const arrivals = latestVisible(clusterId, LIVE_ARRIVALS, ...start);
    listenToRange(arrivals, LIVE_ARRIVALS, () => publish({}));
  }

  // The newest comment marks where the pages end and the arrivals begin.
  const stopLooking = listen(latestVisible(clusterId, 1), ({ docs: [newest], metadata }) => {
    monitor.recordSnapshot(metadata);
    if (metadata.fromCache) return;
    if (newest) {
      listenToPage(endAt(newest));
      listenToArrivals(startAfter(newest));
    } else {
      listenToArrivals();
      publish({ status: 'ready' });
    }
    stopLooking();
  });

  return {
    loadEarlier() {
      if (thread.earlier !== 'available') return;
      listenToPage(endBefore(earliest));
      publish({ earlier: 'loading' });
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}

/** Follows the fan's own comments on a story that others can't see, so that none just vanishes. */
export function watchOwnHidden(
  clusterId: string,
  uid: string,
  onChange: (comments: Comment[]) => void,
): () => void {
  return onSnapshot(
    query(
      collection(appServices().firebase.db, 'comments'),
      where('clusterId', '==', clusterId),
      where('authorId', '==', uid),
      where('status', '==', 'hidden'),
    ),
    ({ docs }) => onChange(docs.map(toComment)),
    () => onChange([]),
  );
}
