import { GrpcStatus, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import type { Recipient } from './recipient';

const OVERTAKEN = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/**
 * Writes what `revise` gives for each recipient, atomically, and resolves to those that changed.
 * Each write is conditional on the version that was read. Unlike a transaction, that locks nothing,
 * and only the recipients that a concurrent story got to first are read again.
 */
export async function reviseRecipients(
  db: Firestore,
  snapshots: DocumentSnapshot[],
  revise: (recipient: Recipient) => Partial<Recipient> | null,
): Promise<Recipient[]> {
  const writer = db.bulkWriter({ throttling: false });
  const revised: Recipient[] = [];
  const overtaken: DocumentSnapshot[] = [];

  const writes = snapshots.map(async (snapshot) => {
    const recipient = snapshot.data() as Recipient | undefined;
    const change = recipient && revise(recipient);
    if (!change) return;
    try {
      await writer.update(snapshot.ref, change, { lastUpdateTime: snapshot.updateTime });
      revised.push({ ...recipient, ...change });
    } catch (error) {
      if (!OVERTAKEN.includes((error as { code: GrpcStatus }).code)) throw error;
      overtaken.push(snapshot);
    }
  });
  await Promise.all([...writes, writer.close()]);

  if (overtaken.length === 0) return revised;
  const current = await db.getAll(...overtaken.map(({ ref }) => ref));
  return [...revised, ...(await reviseRecipients(db, current, revise))];
}
