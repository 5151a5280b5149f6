import type { DocumentReference, Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import { DELETED_COMMENT } from '@domain/community/comments';
import { closeCase, readCase } from './queue';

const BATCH_SIZE = 400;

/** Changes every match, a batch at a time. The change must take a document out of the query. */
async function drain(
  query: Query,
  change: (batch: WriteBatch, ref: DocumentReference) => void,
): Promise<void> {
  const { docs } = await query.select().limit(BATCH_SIZE).get();
  if (docs.length === 0) return;
  const batch = query.firestore.batch();
  for (const { ref } of docs) change(batch, ref);
  await batch.commit();
  if (docs.length === BATCH_SIZE) await drain(query, change);
}

/** The queue keeps its own copy of a comment's text, which has to go too. */
async function closeCasesAgainst(db: Firestore, uid: string): Promise<void> {
  const queued = await db.collection('moderationQueue').where('authorId', '==', uid).get();
  for (const { id } of queued.docs) {
    await db.runTransaction(async (transaction) => {
      closeCase(transaction, await readCase(db, transaction, id), 'actioned');
    });
  }
}

/**
 * Blanks a departing fan's comments and removes their tags and reports. The triggers then update
 * the counts. Safe to repeat.
 */
export async function forgetUser(db: Firestore, uid: string): Promise<void> {
  await Promise.all([
    drain(db.collection('comments').where('authorId', '==', uid), (batch, ref) =>
      batch.update(ref, { ...DELETED_COMMENT, authorId: '', authorName: '' }),
    ),
    drain(db.collection('tags').where('userId', '==', uid), (batch, ref) => batch.delete(ref)),
    drain(db.collection('reports').where('reporterId', '==', uid), (batch, ref) =>
      batch.delete(ref),
    ),
  ]);
  await closeCasesAgainst(db, uid);
}
