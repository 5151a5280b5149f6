import { libraryStrings } from '@/i18n/en/library';
import { createLibrary } from '@/services/library/createLibrary';
import { firestoreServer } from '@/services/library/firestoreServer';
import { randomId } from '@/services/randomId';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { outbox } from './outboxStore';
import { showError } from './toastStore';

/** What the follow, saved, block and mute stores are views of. */
export const library = createLibrary(outbox, {
  storage: deviceStorage,
  server: firestoreServer,
  now: () => Date.now(),
  newId: randomId,
  onRefused: (reason) => showError(libraryStrings.undone(reason)),
});
