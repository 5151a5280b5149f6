import { create } from 'zustand';
import type { Fault } from '@domain/faults';
import type { Video } from '@domain/videos/video';
import { fetchVideo, fetchVideos, fetchVideosStatus } from '@/services/videos/videos';
import { cacheVideos, readCachedVideos, type CachedVideos } from '@/services/videos/videosCache';
import { onReconnect } from './connectionStore';

/** Fills whole rows of two, three or four. */
const PAGE_SIZE = 24;

interface VideosState extends CachedVideos {
  /** How the server's last fetch from YouTube went. */
  fault: Fault;
  /** How our last request for the top of the list went. */
  check: 'pending' | 'done' | 'failed';
  paging: 'idle' | 'loading' | 'failed';
}

export const useVideosStore = create<VideosState>(() => ({
  videos: [],
  hasMore: false,
  changedAt: null,
  fault: null,
  check: 'pending',
  paging: 'idle',
}));

const { getState, setState } = useVideosStore;

export function areUnavailable({ fault, check }: VideosState): boolean {
  return fault !== null || check === 'failed';
}

let checking: Promise<void> | undefined;

/** Costs one read unless a video has changed. */
async function checkForChanges(): Promise<void> {
  if (getState().changedAt === null) setState({ ...(await readCachedVideos()) });
  const { changedAt, fault } = await fetchVideosStatus();
  if (changedAt === null || changedAt !== getState().changedAt) {
    // As many as are listed, so that a fan who has scrolled keeps their place.
    const { videos, hasMore } = await fetchVideos(Math.max(PAGE_SIZE, getState().videos.length));
    setState({ videos, hasMore, changedAt });
    const first = videos.slice(0, PAGE_SIZE);
    cacheVideos({ videos: first, hasMore: hasMore || first.length < videos.length, changedAt });
  }
  setState({ fault, check: 'done' });
  if (getState().paging === 'failed') await loadMoreVideos();
}

export function checkVideos(): Promise<void> {
  checking ??= checkForChanges()
    .catch(() => setState({ check: 'failed' }))
    .finally(() => (checking = undefined));
  return checking;
}

/** Checks now, and whenever the connection returns. */
export function followVideos(): () => void {
  void checkVideos();
  return onReconnect(() => void checkVideos());
}

export async function loadMoreVideos(): Promise<void> {
  const { videos, hasMore, paging } = getState();
  if (!hasMore || paging === 'loading') return;
  setState({ paging: 'loading' });
  const page = await fetchVideos(PAGE_SIZE, videos.at(-1)).catch(() => undefined);
  setState({ paging: page ? 'idle' : 'failed' });
  if (!page) return;
  // If the list was replaced meanwhile, this page no longer follows on from it.
  if (getState().videos !== videos) await loadMoreVideos();
  else setState({ videos: [...videos, ...page.videos], hasMore: page.hasMore });
}

export function listedVideo(id: string): Video | undefined {
  return getState().videos.find((video) => video.id === id);
}

export type VideoLookup = Video | 'gone' | 'failed';

export async function findVideo(id: string): Promise<VideoLookup> {
  try {
    return listedVideo(id) ?? (await fetchVideo(id)) ?? 'gone';
  } catch {
    return 'failed';
  }
}
