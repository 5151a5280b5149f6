import { create } from 'zustand';
import { storedFeedView, type FeedView } from '@/services/readerStorage';

export const useFeedViewStore = create<FeedView>(() => ({ order: 'latest', collapsed: false }));

export async function startFeedView(): Promise<void> {
  useFeedViewStore.setState((await storedFeedView.read()) ?? {});
}

export function setFeedView(change: Partial<FeedView>): void {
  useFeedViewStore.setState(change);
  void storedFeedView.write(useFeedViewStore.getState());
}
