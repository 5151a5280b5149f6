import { collection, limit, onSnapshot, orderBy, query } from 'firebase/firestore';
import type { Decision, QueueEntry } from '@domain/community/moderation';
import { appServices } from '@/platform/appServices';
import { callFunction } from '../callFunction';
import { createListenerMonitor } from '../connection';

/** The list refills as decisions are made. */
const QUEUE_WINDOW = 50;

export interface Queue {
  entries: QueueEntry[];
  hasMore: boolean;
}

/** Follows the comments that have waited longest for a moderator. */
export function watchQueue(onChange: (queue: Queue) => void, onError: () => void): () => void {
  const monitor = createListenerMonitor();
  const unsubscribe = onSnapshot(
    query(
      collection(appServices().firebase.db, 'moderationQueue'),
      orderBy('queuedAt'),
      limit(QUEUE_WINDOW + 1),
    ),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      monitor.recordSnapshot(metadata);
      if (metadata.fromCache) return;
      const entries = docs.slice(0, QUEUE_WINDOW).map((entry) => entry.data() as QueueEntry);
      onChange({ entries, hasMore: docs.length > QUEUE_WINDOW });
    },
    onError,
  );
  return () => {
    monitor.stop();
    unsubscribe();
  };
}

export function sendDecision(decision: Decision): Promise<void> {
  return callFunction('moderateComment', decision);
}
