import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import {
  statusAfterReports,
  tallyReasons,
  type QueueEntry,
  type ReportReason,
} from '@domain/community/moderation';
import { closeCase, newQueueEntry, readCase } from './queue';

/** Recounts a comment's open reports, queues it, and hides it once there are enough. */
export function reconcileReports(db: Firestore, commentId: string, now: Date): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const found = await readCase(db, transaction, commentId);
    const { comment, entry, openReports } = found;

    // Down and off the queue: a moderator or its author dealt with it before these reports came.
    if (!comment || (comment.status !== 'visible' && !entry)) {
      return closeCase(transaction, found, 'actioned');
    }
    // Its reports were dismissed, or left with their reporters' accounts.
    if (comment.status === 'visible' && openReports.length === 0) {
      return closeCase(transaction, found, 'dismissed');
    }

    const reportCount = openReports.length;
    const status = statusAfterReports(comment.status, reportCount);
    const settled: QueueEntry = {
      ...(entry ?? newQueueEntry(commentId, comment, now)),
      status,
      reportCount,
      reasons: tallyReasons(openReports.map((report) => report.get('reason') as ReportReason)),
    };
    if (isDeepStrictEqual(settled, entry)) return;
    transaction.set(found.entryRef, settled);
    transaction.update(found.commentRef, { status, reportCount });
  });
}
