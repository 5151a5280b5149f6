import { useEffect } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';
import { retag, TagChangeSchema, type TagChange } from '@domain/community/tagChange';
import type { Cluster } from '@domain/news/cluster';
import { TagTypeSchema, type TagType } from '@domain/tags';
import { tagStrings } from '@/i18n/en/community';
import { fetchOwnTag, sendTag, watchOwnTag, whenCounted } from '@/services/community/tags';
import { payloadsOf, type OutboxKind } from '@/services/outbox/Outbox';
import { storedValue } from '@/services/storage/storedValue';
import { rememberClusters, useClusterStore } from './clusterStore';
import { useConnectionStore } from './connectionStore';
import { outbox, usePending } from './outboxStore';
import { requirePoster } from './posting';
import { afterSignOut } from './sessionEvents';
import { useSessionStore } from './sessionStore';
import { showError } from './toastStore';

// A cluster's counts don't say whether they include this fan's latest tag yet. So from the tap
// until the server has counted it, the story shows the counts worked out at the tap.

const TAGS_KEPT_ON_DEVICE = 300;

interface TagState {
  /** The fan's tag as the server has it, by cluster. Absent if not known. */
  own: ReadonlyMap<string, TagType | null>;
  /** Sent, and not yet counted. */
  uncounted: ReadonlyMap<string, TagChange | undefined>;
}

const useTagStore = create<TagState>(() => ({ own: new Map(), uncounted: new Map() }));
const stopWaiting = new Map<string, () => void>();
const stored = storedValue({
  name: 'ownTags',
  schema: v.array(v.tuple([v.string(), v.nullable(TagTypeSchema)])),
  kind: 'personal',
});

export async function startTags(): Promise<void> {
  afterSignOut(() => {
    stopWaiting.forEach((stop) => stop());
    useTagStore.setState(useTagStore.getInitialState());
  });
  const kept = (await stored.read()) ?? [];
  useTagStore.setState(({ own }) => ({ own: new Map([...kept, ...own]) }));
}

const isSignedInAs = (uid: string): boolean => useSessionStore.getState().user?.id === uid;

function rememberOwn(clusterId: string, type: TagType | null): void {
  const before = useTagStore.getState().own;
  if (before.get(clusterId) === type) return;
  const own = new Map(before).set(clusterId, type);
  useTagStore.setState({ own });
  if (type || before.has(clusterId)) {
    void stored.write([...own].filter(([, tag]) => tag).slice(-TAGS_KEPT_ON_DEVICE));
  }
}

function setUncounted(clusterId: string, change: TagChange | undefined): void {
  useTagStore.setState(({ uncounted }) => ({
    uncounted: new Map(uncounted).set(clusterId, change),
  }));
}

function showUntilCounted(change: TagChange, uid: string): void {
  const { clusterId } = change;
  setUncounted(clusterId, change);
  rememberOwn(clusterId, change.type);
  stopWaiting.get(clusterId)?.();
  const stop = whenCounted(change, uid, (cluster) => {
    if (cluster) rememberClusters([cluster]);
    setUncounted(clusterId, undefined);
  });
  stopWaiting.set(clusterId, stop);
}

export const tagKind: OutboxKind<TagChange> = {
  name: 'tag',
  schema: TagChangeSchema,
  async send(change, uid) {
    await sendTag(change, uid);
    if (isSignedInAs(uid)) showUntilCounted(change, uid);
  },
  onRefused: (_change, reason) => showError(tagStrings.refused(reason)),
};

function shownTags(cluster: Cluster, queued: readonly TagChange[], state: TagState): TagChange {
  const { id: clusterId, tagCounts: counts } = cluster;
  return (
    queued.findLast((change) => change.clusterId === clusterId) ??
    state.uncounted.get(clusterId) ?? { clusterId, counts, type: state.own.get(clusterId) ?? null }
  );
}

/** A story's tag counts with this fan's latest tap in them, and which tag is theirs. No reads. */
export function useTags(cluster: Cluster): TagChange {
  return shownTags(cluster, usePending(tagKind), useTagStore());
}

/** Keeps the fan's tag on a story current, whichever of their devices set it. */
export function useLiveOwnTag(clusterId: string): void {
  const uid = useSessionStore(({ user }) => user?.id);
  useEffect(() => {
    if (!uid) return;
    return watchOwnTag(clusterId, uid, (type) => isSignedInAs(uid) && rememberOwn(clusterId, type));
  }, [clusterId, uid]);
}

/** Fetches the tag that `uid` has on `clusterId`, unless it is cached or the app is offline. */
async function loadOwnTag(clusterId: string, uid: string): Promise<void> {
  if (useTagStore.getState().own.has(clusterId) || !useConnectionStore.getState().online) return;
  const type = await fetchOwnTag(clusterId, uid).catch(() => null);
  if (isSignedInAs(uid)) rememberOwn(clusterId, type);
}

/** Sets the fan's tag on a story, or removes it with null, after sign-in if need be. */
export async function tagStory(tapped: Cluster, type: TagType | null): Promise<void> {
  const user = await requirePoster(tagStrings.signInToTag);
  if (!user) return;
  await loadOwnTag(tapped.id, user.id);
  if (!isSignedInAs(user.id)) return;

  const cluster = useClusterStore.getState().clusters.get(tapped.id) ?? tapped;
  const queued = payloadsOf(outbox.state.getState().items, tagKind);
  const before = shownTags(cluster, queued, useTagStore.getState());
  if (before.type !== type) await outbox.enqueue(tagKind, retag(before, type));
}
