import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { statusAfterAction, endOfNewSuspension, type Decision } from '@domain/community/moderation';
import { logDocument } from './moderationLog';
import { closeCase, readCase } from './queue';

/** Applies a moderator's decision. Of two on the same comment, the first stands. */
export function moderate(
  db: Firestore,
  moderatorId: string,
  { commentId, action }: Decision,
  now: Date,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const found = await readCase(db, transaction, commentId);
    if (!found.entry) throw new HttpsError('not-found', 'This comment is not awaiting review.');
    const userId = found.entry.authorId;

    if (action === 'suspend') {
      const author = await transaction.get(db.doc(`users/${userId}`));
      const suspendedUntil = Timestamp.fromDate(endOfNewSuspension(now));
      if (author.exists) transaction.update(author.ref, { suspendedUntil });
    }
    if (found.comment) {
      const status = statusAfterAction(found.comment.status, action);
      transaction.update(found.commentRef, { status });
    }
    closeCase(transaction, found, action === 'dismiss' ? 'dismissed' : 'actioned');

    const log = logDocument(db, { action, userId, moderatorId, commentId }, now);
    transaction.create(log.ref, log.data);
  });
}
