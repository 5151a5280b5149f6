import type {
  DocumentReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import type { CommentFields } from '@domain/community/comments';
import type { QueueEntry, ReportOutcome } from '@domain/community/moderation';

export type StoredComment = CommentFields<Timestamp>;

/** All that is on record against one comment. */
export interface Case {
  commentRef: DocumentReference;
  comment: StoredComment | undefined;
  entryRef: DocumentReference;
  entry: QueueEntry | undefined;
  openReports: QueryDocumentSnapshot[];
}

export function queueEntryRef(db: Firestore, commentId: string): DocumentReference {
  return db.doc(`moderationQueue/${commentId}`);
}

export function newQueueEntry(commentId: string, comment: StoredComment, now: Date): QueueEntry {
  return {
    commentId,
    clusterId: comment.clusterId,
    authorId: comment.authorId,
    authorName: comment.authorName,
    body: comment.body,
    status: comment.status,
    reportCount: 0,
    reasons: {},
    heldFor: null,
    postedAt: comment.createdAt.toDate().toISOString(),
    queuedAt: now.toISOString(),
  };
}

function openReportsOn(db: Firestore, commentId: string): Query {
  return db.collection('reports').where('commentId', '==', commentId).where('status', '==', 'open');
}

export async function readCase(
  db: Firestore,
  transaction: Transaction,
  commentId: string,
): Promise<Case> {
  const commentRef = db.doc(`comments/${commentId}`);
  const entryRef = queueEntryRef(db, commentId);
  const [comment, entry] = await transaction.getAll(commentRef, entryRef);
  const reports = await transaction.get(openReportsOn(db, commentId));
  return {
    commentRef,
    comment: comment?.data() as StoredComment | undefined,
    entryRef,
    entry: entry?.data() as QueueEntry | undefined,
    openReports: reports.docs,
  };
}

/** Closes a comment's reports and takes it off the queue. */
export function closeCase(transaction: Transaction, found: Case, outcome: ReportOutcome): void {
  for (const report of found.openReports) transaction.update(report.ref, { status: outcome });
  if (found.entry) transaction.delete(found.entryRef);
  if (found.comment?.reportCount) transaction.update(found.commentRef, { reportCount: 0 });
}
