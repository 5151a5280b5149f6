import type { Page } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';
import type { SavedStory } from '@domain/library/savedStory';
import { SAVED_STORIES } from '@domain/library/shelves';
import { SAVED_STORY_SHARDS } from '@/services/library/createLibrary';
import { DeviceEntries } from '@/services/library/DeviceEntries';
import { LineStorage } from '@/services/storage/LineStorage';
import { wiredDb } from '../wired';
import { MemoryBackend } from './memoryBackend';

/** All that a device's storage holds, after adding some texts to its IndexedDB. */
export function deviceTexts(
  page: Page,
  added: [string, string][] = [],
): Promise<Record<string, string>> {
  return page.evaluate(async (texts) => {
    const resultOf = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const opening = indexedDB.open('hashmark');
    opening.onupgradeneeded = () => opening.result.createObjectStore('storage');
    const database = await resultOf(opening);
    const store = database.transaction('storage', 'readwrite').objectStore('storage');
    for (const [key, text] of texts) store.put(text, key);
    const [keys, values] = await Promise.all([
      resultOf(store.getAllKeys()),
      resultOf(store.getAll()),
    ]);
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    return {
      ...Object.fromEntries(keys.map((key, index) => [key, values[index]])),
      ...localStorage,
    };
  }, added);
}

/** Leaves a device as if its fan had saved these while signed out. They show from its next start. */
export async function saveOnDevice(page: Page, stories: SavedStory[]): Promise<void> {
  const disk = new MemoryBackend();
  const entries = new DeviceEntries(
    SAVED_STORIES,
    SAVED_STORY_SHARDS,
    new LineStorage(disk),
    () => {},
  );
  for (const value of stories) {
    const entryId = value.clusterId;
    await entries.apply({
      type: 'add',
      value,
      entryId,
      id: entryId,
      madeAt: Date.now(),
      basedOn: null,
    });
  }
  await deviceTexts(page, [...disk.texts]);
}

/** Leaves an account as if its fan had saved these on another device. */
export async function saveInAccount(uid: string, stories: SavedStory[]): Promise<void> {
  const batch = wiredDb().batch();
  for (const story of stories) {
    batch.set(wiredDb().doc(`users/${uid}/savedStories/${story.clusterId}`), {
      ...story,
      userId: uid,
      removed: false,
      revision: 1,
      changeIds: [story.clusterId],
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}
