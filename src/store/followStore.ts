import { create } from 'zustand';
import type { Follow } from '@domain/library/entries';
import { library } from './library';

interface FollowState {
  follows: ReadonlyMap<string, Follow>;
}

const shelf = library.follows;

export const useFollowStore = create<FollowState>(() => ({ follows: new Map() }));

shelf.subscribe(() => useFollowStore.setState({ follows: new Map(shelf.entries) }));

function follow(topicId: string, notify: boolean): void {
  void shelf.add({ topicId, notify, createdAt: new Date().toISOString() });
}

export function toggleFollow(topicId: string): void {
  if (shelf.entries.has(topicId)) void shelf.remove(topicId);
  else follow(topicId, false);
}

/** Turning alerts on for a topic also follows it. */
export function setTopicNotify(topicId: string, notify: boolean): void {
  const followed = shelf.entries.get(topicId);
  if (followed) void shelf.edit({ ...followed, notify });
  else if (notify) follow(topicId, true);
}
