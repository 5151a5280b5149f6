import { isDeepStrictEqual } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import { alertDocument } from '../../shared/alerts';
import { chunks } from '../collections';
import type { ClusterChange } from '../ingest';
import type { Commit, Writer } from './fence';
import { MAX_COMMIT_WEIGHT } from './limits';

/** A cluster shares a commit with its alert and its articles, as many of them as one can hold. */
export function clusterCommits(db: Firestore, changes: ClusterChange[], now: Date): Commit[] {
  const commits: Commit[][] = [];
  let room = 0;
  for (const change of changes) {
    for (const [index, articles] of chunks(change.articles, MAX_COMMIT_WEIGHT / 2).entries()) {
      const weight = articles.length + change.cluster.articles.length;
      if (weight > room) {
        commits.push([]);
        room = MAX_COMMIT_WEIGHT;
      }
      room -= weight;
      commits.at(-1)?.push((writer) => {
        if (index === 0) writeCluster(db, writer, change, now);
        for (const article of articles) writer.set(db.doc(`articles/${article.id}`), article);
      });
    }
  }
  return commits.map((parts) => (writer) => parts.forEach((part) => part(writer)));
}

function writeCluster(db: Firestore, writer: Writer, change: ClusterChange, now: Date): void {
  const { cluster, before, alert } = change;
  const ref = db.doc(`clusters/${cluster.id}`);
  if (!before) {
    writer.create(ref, cluster);
  } else if (!isDeepStrictEqual(cluster, before)) {
    // Fans' counts and staff's flag may change at any moment, so they are never written back.
    const { leadArticleId, articleIds, articles, topicIds, searchTerms, breaking } = cluster;
    const ours = { leadArticleId, articleIds, articles, topicIds, searchTerms };
    writer.update(ref, breaking ? { ...ours, breaking } : ours);
  }
  if (alert) {
    const document = alertDocument(db, { clusterId: cluster.id, ...alert }, now);
    // Staff may have flagged the story meanwhile; merging leaves that alert's fan-out alone.
    writer.set(document.ref, document.data, { merge: true });
  }
}
