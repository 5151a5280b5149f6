import { doc, getDocFromServer, serverTimestamp } from 'firebase/firestore';
import * as v from 'valibot';
import type { TagChange } from '@domain/community/tagChange';
import type { Cluster } from '@domain/news/cluster';
import { TagTypeSchema, type TagType } from '@domain/tags';
import { MINUTE } from '@domain/time';
import { appServices } from '@/platform/appServices';
import { reachBackend } from '../connection';
import { parseDocuments, watchDocument } from '../documents';
import { watchCluster } from '../newsDocuments';
import { writeNow } from './writeNow';

/** A tag is never counted if another of the fan's devices replaces it first. */
const LONGEST_WAIT_MS = 2 * MINUTE;

const TagSchema = v.object({ type: TagTypeSchema });

const tagId = (clusterId: string, uid: string): string => `${clusterId}_${uid}`;

export async function sendTag({ clusterId, type }: TagChange, userId: string): Promise<void> {
  await writeNow(`tags/${tagId(clusterId, userId)}`, (transaction, ref) =>
    type
      ? transaction.set(ref, { userId, clusterId, type, createdAt: serverTimestamp() })
      : transaction.delete(ref),
  );
}

export async function fetchOwnTag(clusterId: string, uid: string): Promise<TagType | null> {
  const ref = doc(appServices().firebase.db, 'tags', tagId(clusterId, uid));
  const [tag] = parseDocuments(TagSchema, [await reachBackend(getDocFromServer(ref))]);
  return tag?.type ?? null;
}

export function watchOwnTag(
  clusterId: string,
  uid: string,
  onValue: (type: TagType | null) => void,
): () => void {
  return watchDocument(`tags/${tagId(clusterId, uid)}`, TagSchema, (tag) =>
    onValue(tag?.type ?? null),
  );
}

/** Waits for the server to count a tag that was sent, then gives the cluster that includes it. */
export function whenCounted(
  { clusterId, type }: TagChange,
  uid: string,
  onCounted: (cluster: Cluster | null) => void,
): () => void {
  const giveUp = setTimeout(readCluster, LONGEST_WAIT_MS);
  let stopWatching = watchDocument(`countedTags/${tagId(clusterId, uid)}`, TagSchema, (counted) => {
    if ((counted?.type ?? null) === type) readCluster();
  });

  function readCluster(): void {
    stop();
    stopWatching = watchCluster(clusterId, (cluster) => {
      stop();
      onCounted(cluster);
    });
  }

  function stop(): void {
    clearTimeout(giveUp);
    stopWatching();
  }

  return stop;
}
