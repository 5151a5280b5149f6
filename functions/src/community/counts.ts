import {
  FieldValue,
  GrpcStatus,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { TagType } from '@domain/tags';
import { newQueueEntry, queueEntryRef, type StoredComment } from './queue';
import { findHoldReason } from './screening';

// Each comment and tag has a receipt that says how it was last counted. Reconciling compares the
// two as they are now, and moves the cluster's count by the difference. So triggers may repeat or
// arrive in any order, and the cost is the same on any thread. The cluster is never read, which
// avoids lock contention between the triggers of one story.

export interface CommentReceipt {
  clusterId: string;
  visible: boolean;
}

interface TagReceipt {
  clusterId: string;
  type: TagType;
}

export function getCommentReceiptRef(db: Firestore, commentId: string): DocumentReference {
  return db.doc(`countedComments/${commentId}`);
}

/** Resolves to false, with nothing written, if the cluster that `updateCounts` updates is missing. */
async function runCountTransaction(
  db: Firestore,
  updateCounts: (transaction: Transaction) => Promise<void>,
): Promise<boolean> {
  try {
    await db.runTransaction(updateCounts);
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.NOT_FOUND) return false;
    throw error;
  }
}

function hideCommentIfVisible(db: Firestore, commentRef: DocumentReference): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const comment = await transaction.get(commentRef);
    if (comment.get('status') === 'visible') transaction.update(commentRef, { status: 'hidden' });
  });
}

/** Screens a new comment, and updates `commentCount` and the queue to match its status. */
export async function reconcileComment(db: Firestore, commentId: string, now: Date): Promise<void> {
  const commentRef = db.doc(`comments/${commentId}`);
  const receiptRef = getCommentReceiptRef(db, commentId);
  const entryRef = queueEntryRef(db, commentId);

  const isCommitted = await runCountTransaction(db, async (transaction) => {
    const [stored, counted] = await transaction.getAll(commentRef, receiptRef);
    const comment = stored?.data() as StoredComment | undefined;
    const receipt = counted?.data() as CommentReceipt | undefined;
    const clusterId = (comment ?? receipt)?.clusterId;
    if (!clusterId) return;

    if (comment?.status === 'deleted' && (await transaction.get(entryRef)).exists) {
      transaction.update(entryRef, { status: comment.status });
    }

    // Only a comment without a receipt is screened, so one that a moderator restores stays visible.
    const isNew = comment?.status === 'visible' && !receipt;
    const heldFor = isNew ? await findHoldReason(db, comment) : null;
    if (isNew && heldFor) {
      // The trigger of an early report may have created the entry already.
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
  // Otherwise the comment would be visible and uncounted if its cluster were created later.
  if (!isCommitted) await hideCommentIfVisible(db, commentRef);
}

/** Updates `tagCounts` to match the current state of `tags/{tagId}`. */
export async function reconcileTag(db: Firestore, tagId: string): Promise<void> {
  const receiptRef = db.doc(`countedTags/${tagId}`);

  await runCountTransaction(db, async (transaction) => {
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
