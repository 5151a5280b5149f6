import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { FlagOutcome, PushSender } from '@domain/push/message';
import { alertDocument } from '../shared/alerts';

/** Marks a cluster as breaking. However old it is, it is pushed, unless it already has been. */
export function flagBreaking(
  db: Firestore,
  sender: PushSender | undefined,
  clusterId: string,
  now: Date,
): Promise<FlagOutcome> {
  const cluster = db.doc(`clusters/${clusterId}`);
  const alert = alertDocument(db, { clusterId, breaking: true, topicIds: [] }, now);

  return db.runTransaction(async (transaction) => {
    const [storedCluster, storedAlert] = await transaction.getAll(cluster, alert.ref);
    if (!storedCluster?.exists) throw new HttpsError('not-found', 'There is no such story.');

    transaction.update(cluster, { breaking: true });
    if (!sender) return 'noSender';
    if (storedAlert?.exists) return 'alreadyPushed';
    transaction.create(alert.ref, alert.data);
    return 'pushed';
  });
}
