import { Timestamp, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import type { Cluster } from '@domain/news/cluster';
import { rankTags } from '@domain/tags';
import { database } from '../../functions/src/shared/db';
import { DEMO_FANS, DEMO_THREADS, type DemoFan, type DemoThread } from './discussion';

const NEWEST_CLUSTERS = 20;

function uidOf(fan: DemoFan): string {
  return `demo-fan-${DEMO_FANS.indexOf(fan)}`;
}

function addFans(db: Firestore, batch: WriteBatch): void {
  for (const fan of DEMO_FANS) {
    batch.create(db.doc(`users/${uidOf(fan)}`), {
      id: uidOf(fan),
      displayName: fan,
      role: 'fan',
      suspendedUntil: null,
      adsRemoved: false,
      createdAt: Timestamp.now(),
    });
  }
}

function addTags(db: Firestore, batch: WriteBatch, thread: DemoThread, clusterId: string): void {
  const types = rankTags(thread.tags).flatMap(({ type, count }) => Array(count).fill(type));
  DEMO_FANS.slice(0, types.length).forEach((fan, index) => {
    const userId = uidOf(fan);
    const tag = { userId, clusterId, type: types[index], createdAt: Timestamp.now() };
    batch.create(db.doc(`tags/${clusterId}_${userId}`), tag);
  });
}

function addComments(db: Firestore, batch: WriteBatch, thread: DemoThread, cluster: Cluster): void {
  const startedAt = Date.parse(cluster.startedAt);
  const gapMs = Math.floor((Date.now() - startedAt) / (thread.comments.length + 1));

  thread.comments.forEach(([author, body, reports = []], index) => {
    const comment = db.collection('comments').doc();
    batch.create(comment, {
      clusterId: cluster.id,
      authorId: uidOf(author),
      authorName: author,
      body,
      createdAt: Timestamp.fromMillis(startedAt + gapMs * (index + 1)),
      status: 'visible',
      reportCount: 0,
    });
    DEMO_FANS.slice(0, reports.length).forEach((reporter, nth) => {
      batch.create(db.doc(`reports/${comment.id}_${uidOf(reporter)}`), {
        commentId: comment.id,
        reporterId: uidOf(reporter),
        reason: reports[nth],
        createdAt: Timestamp.now(),
        status: 'open',
      });
    });
  });
}

/**
 * Writes the demo fans' comments, tags and reports on the newest stories, once. Counting, hiding
 * and queueing them is left to the real triggers. Call it after the first poll.
 */
export async function seedDiscussion(db: Firestore = database()): Promise<void> {
  if ((await db.doc(`users/${uidOf(DEMO_FANS[0])}`).get()).exists) return;
  const newest = await db
    .collection('clusters')
    .orderBy('startedAt', 'desc')
    .limit(NEWEST_CLUSTERS)
    .get();
  if (newest.empty) return;

  const batch = db.batch();
  addFans(db, batch);
  let unused = newest.docs.map((document) => document.data() as Cluster);
  for (const thread of DEMO_THREADS) {
    const cluster = unused.find(
      ({ topicIds }) => !thread.topicId || topicIds.includes(thread.topicId),
    );
    if (!cluster) continue;
    unused = unused.filter((other) => other !== cluster);
    addTags(db, batch, thread, cluster.id);
    addComments(db, batch, thread, cluster);
  }
  await batch.commit();
}
