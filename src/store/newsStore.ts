import { create } from 'zustand';
import { offlineCopyOf } from '@domain/news/offlineCopy';
import type { Arrival } from '@domain/news/status';
import { watchNewsStatus } from '@/services/newsDocuments';
import { storedClusters } from '@/services/readerStorage';
import { recallClusters, useClusterStore } from './clusterStore';
import { useFollowStore } from './followStore';

/** Gathers a burst of changes, such as a busy story's counts, into one write. */
const COPY_DELAY_MS = 200;

interface NewsState {
  /** The newest clusters on the server. */
  arrivals: Arrival[];
}

export const useNewsStore = create<NewsState>(() => ({ arrivals: [] }));

/** Resolves once the device's copy of the news is ready to draw, and keeps that copy current. */
export async function startNews(): Promise<void> {
  watchNewsStatus((status) => useNewsStore.setState({ arrivals: status?.latest ?? [] }));

  let copy = (await storedClusters.read()) ?? [];
  recallClusters(copy);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const storeCopy = (): void => {
    timer = undefined;
    const followedIds = [...useFollowStore.getState().follows.keys()];
    const next = offlineCopyOf(useClusterStore.getState().clusters.values(), followedIds);
    if (next.some((cluster, index) => cluster !== copy[index])) void storedClusters.write(next);
    copy = next;
  };
  useClusterStore.subscribe(() => (timer ??= setTimeout(storeCopy, COPY_DELAY_MS)));
}
