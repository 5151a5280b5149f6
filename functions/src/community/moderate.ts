import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { statusAfterAction, endOfNewSuspension, type Decision } from '@domain/community/moderation';
import { getCommentReceiptRef, type CommentReceipt } from './counts';
import { logDocument } from './moderationLog';
import { closeCase, readCase } from './queue';

/** Applies a moderator's decision. A second decision on the same comment rejects. */
export function applyDecision(
  db: Firestore,
  moderatorId: string,
  { commentId, action }: Decision,
  now: Date,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const found = await readCase(db, transaction, commentId);
    if (!found.entry) throw new HttpsError('not-found', 'This comment is not awaiting review.');
    const userId = found.entry.authorId;
    const receipt = await transaction.get(getCommentReceiptRef(db, commentId));

    if (action === 'suspend') {
      const author = await transaction.get(db.doc(`users/${userId}`));
      const suspendedUntil = Timestamp.fromDate(endOfNewSuspension(now));
      if (author.exists) transaction.update(author.ref, { suspendedUntil });
    }
    if (found.comment) {
      const status = statusAfterAction(found.comment.status, action);
      transaction.update(found.commentRef, { status });
    }
    // Without a receipt, a delayed trigger would screen the comment and override this decision.
    if (found.comment && !receipt.exists) {
      const { clusterId } = found.comment;
      transaction.create(receipt.ref, { clusterId, visible: false } satisfies CommentReceipt);
    }
    closeCase(transaction, found, action === 'dismiss' ? 'dismissed' : 'actioned');

    const log = logDocument(db, { action, userId, moderatorId, commentId }, now);
    transaction.create(log.ref, log.data);
  });
}
