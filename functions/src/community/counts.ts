import { FieldValue, GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { TagType } from '@domain/tags';
import { newQueueEntry, queueEntryRef, type StoredComment } from './queue';
import { reasonToHold } from './screening';

// Each comment and tag has a receipt that says how it was last counted. Settling compares the two
// as they are now, and moves the cluster's count by the difference. So triggers may repeat or
// arrive in any order, and the cost is the same on any thread. The cluster is never read, which
// keeps a crowd on one story from locking each other out.

interface CommentReceipt {
  clusterId: string;
  visible: boolean;
}

interface TagReceipt {
  clusterId: string;
  type: TagType;
}

/** Whatever names a cluster that doesn't exist has no count to join, however often it is retried. */
async function countOnCluster(
  db: Firestore,
  count: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  try {
    await db.runTransaction(count);
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

/** Screens a new comment, and keeps `commentCount` and the queue in step with its status. */
export function settleComment(db: Firestore, commentId: string, now: Date): Promise<void> {
  const commentRef = db.doc(`comments/${commentId}`);
  const receiptRef = db.doc(`countedComments/${commentId}`);
  const entryRef = queueEntryRef(db, commentId);

  return countOnCluster(db, async (transaction) => {
    const [stored, counted] = await transaction.getAll(commentRef, receiptRef);
    const comment = stored?.data() as StoredComment | undefined;
    const receipt = counted?.data() as CommentReceipt | undefined;
    const clusterId = (comment ?? receipt)?.clusterId;
    if (!clusterId) return;

    if (comment?.status === 'deleted' && (await transaction.get(entryRef)).exists) {
      transaction.update(entryRef, { status: comment.status });
    }

    // Only a comment without a receipt is screened, so one that a moderator restores stays up.
    const isNew = comment?.status === 'visible' && !receipt;
    const heldFor = isNew ? await reasonToHold(db, comment) : null;
    if (isNew && heldFor) {
      // A quick report may have queued it already.
      const entry =
        (await transaction.get(entryRef)).data() ?? newQueueEntry(commentId, comment, now);
      transaction.set(entryRef, { ...entry, status: 'hidden', heldFor });
      transaction.update(commentRef, { status: 'hidden' });
    }

    const visible = comment?.status === 'visible' && !heldFor;
    if (visible === receipt?.visible) return;
    transaction.set(receiptRef, { clusterId, visible } satisfies CommentReceipt);
    if (visible || receipt) {
      const commentCount = FieldValue.increment(visible ? 1 : -1);
      transaction.update(db.doc(`clusters/${clusterId}`), { commentCount });
    }
  });
}

/** Keeps `tagCounts` in step with one fan's tag. */
export function settleTag(db: Firestore, tagId: string): Promise<void> {
  const receiptRef = db.doc(`countedTags/${tagId}`);

  return countOnCluster(db, async (transaction) => {
    const [stored, counted] = await transaction.getAll(db.doc(`tags/${tagId}`), receiptRef);
    const tag = stored?.data() as TagReceipt | undefined;
    const receipt = counted?.data() as TagReceipt | undefined;
    const clusterId = (tag ?? receipt)?.clusterId;
    if (!clusterId || tag?.type === receipt?.type) return;

    if (tag) transaction.set(receiptRef, { clusterId, type: tag.type } satisfies TagReceipt);
    else transaction.delete(receiptRef);
    transaction.update(db.doc(`clusters/${clusterId}`), {
      ...(receipt && { [`tagCounts.${receipt.type}`]: FieldValue.increment(-1) }),
      ...(tag && { [`tagCounts.${tag.type}`]: FieldValue.increment(1) }),
    });
  });
}
