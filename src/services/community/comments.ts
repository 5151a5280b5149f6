import { serverTimestamp } from 'firebase/firestore';
import { DELETED_COMMENT, type Comment } from '@domain/community/comments';
import type { ReportReason } from '@domain/community/moderation';
import { createOnce, writeNow } from './writeNow';

/** Resolves to false if an earlier try had already posted it. */
export function sendComment({ id, ...fields }: Comment): Promise<boolean> {
  return createOnce(`comments/${id}`, { ...fields, createdAt: serverTimestamp() });
}

export async function sendDeletion(commentId: string): Promise<void> {
  await writeNow(`comments/${commentId}`, (transaction, ref) =>
    transaction.update(ref, DELETED_COMMENT),
  );
}

/** Resolves to false if this fan had already reported the comment. */
export function sendReport(
  commentId: string,
  reporterId: string,
  reason: ReportReason,
): Promise<boolean> {
  return createOnce(`reports/${commentId}_${reporterId}`, {
    commentId,
    reporterId,
    reason,
    createdAt: serverTimestamp(),
    status: 'open',
  });
}
