// Documents as the app and the news pipeline write them.
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { ReportReason } from '@domain/community/moderation';
import type { Cluster } from '@domain/news/cluster';
import type { TagType } from '@domain/tags';
import { cluster } from '../feed/clusters';

export const STORY_ID = 'story';

export async function addStory(db: Firestore, id = STORY_ID): Promise<void> {
  const articles = [{ title: 'Admirals name Teo Marsh their starting quarterback' }];
  await db.doc(`clusters/${id}`).set(cluster(id, { articles }));
}

export async function addUser(db: Firestore, id: string, fields: object = {}): Promise<void> {
  await db
    .doc(`users/${id}`)
    .set({ id, displayName: `Fan ${id}`, role: 'fan', suspendedUntil: null, ...fields });
}

export function aComment(fields: object = {}): object {
  return {
    clusterId: STORY_ID,
    authorId: 'author',
    authorName: 'Dockside Dee',
    body: 'About time.',
    createdAt: FieldValue.serverTimestamp(),
    status: 'visible',
    reportCount: 0,
    ...fields,
  };
}

export async function addComment(db: Firestore, id: string, fields: object = {}): Promise<void> {
  await db.doc(`comments/${id}`).set(aComment(fields));
}

export async function setTag(
  db: Firestore,
  userId: string,
  type: TagType | null,
  clusterId = STORY_ID,
): Promise<void> {
  const tag = db.doc(`tags/${clusterId}_${userId}`);
  await (type
    ? tag.set({ userId, clusterId, type, createdAt: FieldValue.serverTimestamp() })
    : tag.delete());
}

export async function addReport(
  db: Firestore,
  commentId: string,
  reporterId: string,
  reason: ReportReason = 'spam',
): Promise<void> {
  await db.doc(`reports/${commentId}_${reporterId}`).set({
    commentId,
    reporterId,
    reason,
    createdAt: FieldValue.serverTimestamp(),
    status: 'open',
  });
}

export async function dataAt(
  db: Firestore,
  path: string,
): Promise<FirebaseFirestore.DocumentData | undefined> {
  return (await db.doc(path).get()).data();
}

export async function countsOf(
  db: Firestore,
): Promise<Pick<Cluster, 'commentCount' | 'tagCounts'>> {
  const { commentCount, tagCounts } = (await dataAt(db, `clusters/${STORY_ID}`)) as Cluster;
  const inUse = Object.entries(tagCounts).filter(([, count]) => count !== 0);
  return { commentCount, tagCounts: Object.fromEntries(inUse) };
}
