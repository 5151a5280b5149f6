import { useEffect } from 'react';
import { create } from 'zustand';
import {
  lastSavedFirst,
  nextSavedAt,
  toSavedStory,
  type SavedStory,
  type StoryToSave,
} from '@domain/library/savedStory';
import { libraryStrings } from '@/i18n/en/library';
import { library } from './library';
import { offerUndo } from './offerUndo';
import { showToast } from './toastStore';

const shelf = library.savedStories;

// The stories stay on their shelf, since copying 10,000 at each save would show. The store only
// tells screens when to look again.
const useSavedStore = create<{ loaded: boolean }>(() => ({ loaded: false }));

let latestSavedAt = '';
let listed: SavedStory[] = [];
const changedSinceListed = new Set<string>();

shelf.subscribe((clusterIds) => {
  for (const clusterId of clusterIds) {
    changedSinceListed.add(clusterId);
    const savedAt = shelf.entries.get(clusterId)?.savedAt ?? '';
    if (savedAt > latestSavedAt) latestSavedAt = savedAt;
  }
  useSavedStore.setState({ loaded: true });
});

/** The last saved first. */
export function listSaved(): readonly SavedStory[] {
  if (changedSinceListed.size > 0) {
    listed = [
      ...[...changedSinceListed].flatMap((clusterId) => shelf.entries.get(clusterId) ?? []),
      ...listed.filter(({ clusterId }) => !changedSinceListed.has(clusterId)),
    ].sort(lastSavedFirst);
    changedSinceListed.clear();
  }
  return listed;
}

/** Undefined until the stories have been read from the device. */
function useSaved<T>(select: () => T): T | undefined {
  useEffect(() => void shelf.load(), []);
  return useSavedStore(({ loaded }) => (loaded ? select() : undefined));
}

export function useSavedStories(): readonly SavedStory[] | undefined {
  return useSaved(listSaved);
}

/** Null if it is not saved, and undefined until that is known. */
export function useSavedStory(clusterId: string): SavedStory | null | undefined {
  return useSaved(() => shelf.entries.get(clusterId) ?? null);
}

export function useIsSaved(clusterId: string): boolean {
  return Boolean(useSavedStory(clusterId));
}

export function useSavedCount(): number {
  return useSaved(() => shelf.entries.size) ?? 0;
}

export async function saveStory(story: StoryToSave): Promise<void> {
  await shelf.load();
  if (shelf.entries.has(story.clusterId)) return showToast(libraryStrings.alreadySaved);
  const stored = await shelf.add(toSavedStory(story, nextSavedAt(new Date(), latestSavedAt)));
  if (stored) showToast(libraryStrings.saved);
}

/** Undo puts the story back in its place. */
export function removeSaved(clusterId: string): void {
  const story = shelf.entries.get(clusterId);
  if (story) offerUndo(shelf.remove(clusterId), libraryStrings.removed, () => shelf.add(story));
}
