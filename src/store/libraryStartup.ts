import { SECOND } from '@domain/time';
import { libraryStrings } from '@/i18n/en/library';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { useConnectionStore } from './connectionStore';
import { library } from './library';
import { OUTBOX_KINDS } from './outboxKinds';
import { useSessionStore } from './sessionStore';
import { startThumbnails } from './thumbnailStore';
import { showError } from './toastStore';

/** Unless a screen asks sooner, saved stories are read once the Feed has had time to draw. */
const SAVED_STORIES_DELAY = 2 * SECOND;

function syncLibrarySession(): void {
  const { status, user, endReason } = useSessionStore.getState();
  if (status === 'loading') return;
  library.setSession(user?.id ?? null, useConnectionStore.getState().online, endReason);
}

/** Resolves once follows, blocks and mutes are read from the device. It needs no network. */
export async function startLibrary(): Promise<void> {
  deviceStorage.onFailure = (failure) => showError(libraryStrings.storageFailed[failure]);
  await library.open(OUTBOX_KINDS);
  useSessionStore.subscribe(syncLibrarySession);
  useConnectionStore.subscribe(syncLibrarySession);
  syncLibrarySession();
  startThumbnails();
  setTimeout(() => void library.savedStories.load(), SAVED_STORIES_DELAY);
}
