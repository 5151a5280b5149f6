import { serverTimestamp } from 'firebase/firestore';
import { DELETED_COMMENT, type Comment } from '@domain/community/comments';
import type { ReportReason } from '@domain/community/moderation';
import { fetchUserDocument } from '../accountService';
import { isRefusal } from '../outbox/isRefusal';
import { createOnce, writeNow } from './writeNow';

function createComment({ id, ...fields }: Comment): Promise<boolean> {
  return createOnce(`comments/${id}`, { ...fields, createdAt: serverTimestamp() });
}

/** Resolves to false if an earlier attempt had already created `comment`. */
export async function sendComment(comment: Comment): Promise<boolean> {
  try {
    return await createComment(comment);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The rules require the current display name, which another device may have changed.
    const authorName = (await fetchUserDocument(comment.authorId)).get('displayName');
    if (authorName === comment.authorName) throw error;
    return createComment({ ...comment, authorName });
  }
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
