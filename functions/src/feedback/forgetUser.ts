import type { Firestore } from 'firebase-admin/firestore';

export async function forgetUser(db: Firestore, uid: string): Promise<void> {
  const { docs } = await db.collection('feedback').where('userId', '==', uid).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
