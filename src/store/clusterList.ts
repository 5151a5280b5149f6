import { createStore, type StoreApi } from 'zustand';
import { newestFirst, type Cluster, type ListPosition } from '@domain/news/cluster';
import { nextPage, PAGE_SIZE, type Lane } from '@domain/news/paging';

/** A step that shows fewer stories than this takes another page. */
export const ENOUGH_STORIES = PAGE_SIZE / 2;

export interface ClusterSource {
  lanes(): Promise<Lane[]>;
  isShown(cluster: Cluster): boolean;
  onLoaded(clusters: readonly Cluster[]): void;
  /** Bounds the reads of one step. */
  maxPages: number;
}

export interface ClusterList {
  /** Fetched clusters, newest first. Null before the first response and after a failed refresh. */
  loaded: ListPosition[] | null;
  /** `sparse`: a step spent its pages on hidden stories, so the next waits to be asked for. */
  status: 'idle' | 'refreshing' | 'extending' | 'sparse' | 'failed' | 'ended';
  /** Starts again from the newest, down to `through` at least. Resolves to false if that failed. */
  refresh(through?: ListPosition): Promise<boolean>;
  loadMore(): Promise<boolean>;
}

/** One list's progress through the server's clusters. */
export function createClusterList(source: ClusterSource): StoreApi<ClusterList> {
  let lanes: Lane[] = [];
  let latestRequestId = 0;

  async function fetchPages(
    requestId: number,
    from: Lane[],
    through?: ListPosition,
  ): Promise<{ clusters: Cluster[]; lanes: Lane[]; enough: boolean }> {
    const found = { clusters: [] as Cluster[], lanes: from, enough: false };
    for (let pages = 0; pages < source.maxPages && found.lanes.length > 0; pages++) {
      if (requestId !== latestRequestId) break;
      const page = await nextPage(found.lanes);
      found.clusters.push(...page.clusters);
      found.lanes = page.lanes;
      found.enough = found.clusters.filter(source.isShown).length >= ENOUGH_STORIES;
      const oldest = page.clusters.at(-1);
      if (found.enough && !(through && oldest && newestFirst(oldest, through) < 0)) break;
    }
    return found;
  }

  return createStore<ClusterList>((set, get) => {
    async function loadClusters(
      status: 'refreshing' | 'extending',
      through?: ListPosition,
    ): Promise<boolean> {
      const requestId = ++latestRequestId;
      const isRefresh = status === 'refreshing';
      set({ status });
      try {
        const found = await fetchPages(
          requestId,
          isRefresh ? await source.lanes() : lanes,
          through,
        );
        if (requestId !== latestRequestId) return true;
        lanes = found.lanes;
        source.onLoaded(found.clusters);
        set({
          loaded: [...(isRefresh ? [] : (get().loaded ?? [])), ...found.clusters],
          status: lanes.length === 0 ? 'ended' : found.enough ? 'idle' : 'sparse',
        });
        return true;
      } catch {
        if (requestId !== latestRequestId) return true;
        // With `loaded` null the list shows cached clusters, and its retry is another refresh.
        set({ status: 'failed', loaded: isRefresh ? null : get().loaded });
        return false;
      }
    }

    return {
      loaded: null,
      status: 'idle',
      refresh: (through) => loadClusters('refreshing', through),
      loadMore: async () => {
        const { loaded, status } = get();
        if (status === 'refreshing' || status === 'extending' || status === 'ended') return true;
        return loadClusters(loaded ? 'extending' : 'refreshing');
      },
    };
  });
}
