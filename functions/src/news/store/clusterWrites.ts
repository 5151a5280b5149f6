import { isDeepStrictEqual } from 'node:util';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { alertDocument } from '../../shared/alerts';
import { chunks } from '../collections';
import type { ClusterChange } from '../ingest';

/** Counted in records of articles. This many of the largest stay well within a commit's 10 MiB. */
export const MAX_COMMIT_WEIGHT = 800;

/** Writes that must be committed together. */
export interface WriteGroup {
  weight: number;
  addTo: (batch: WriteBatch) => void;
}

/**
 * A cluster is committed with its alert and its articles. If those are too many for one commit, the
 * rest follow; should they be lost, the next poll finds them new and they join the cluster again.
 */
export function clusterWrites(db: Firestore, change: ClusterChange, now: Date): WriteGroup[] {
  return chunks(change.articles, MAX_COMMIT_WEIGHT / 2).map((articles, index) => ({
    weight: articles.length + change.cluster.articles.length,
    addTo(batch) {
      if (index === 0) writeCluster(db, batch, change, now);
      for (const article of articles) batch.set(db.doc(`articles/${article.id}`), article);
    },
  }));
}

function writeCluster(db: Firestore, batch: WriteBatch, change: ClusterChange, now: Date): void {
  const { cluster, before, alert } = change;
  const ref = db.doc(`clusters/${cluster.id}`);
  if (!before) {
    batch.create(ref, cluster);
  } else if (!isDeepStrictEqual(cluster, before)) {
    // Fans' counts and staff's flag may change at any moment, so they are never written back.
    const { leadArticleId, articleIds, articles, topicIds, searchTerms, breaking } = cluster;
    const ours = { leadArticleId, articleIds, articles, topicIds, searchTerms };
    batch.update(ref, breaking ? { ...ours, breaking } : ours);
  }
  if (alert) {
    const document = alertDocument(db, { clusterId: cluster.id, ...alert }, now);
    // Staff may have flagged the story meanwhile; merging leaves that alert's fan-out alone.
    batch.set(document.ref, document.data, { merge: true });
  }
}
