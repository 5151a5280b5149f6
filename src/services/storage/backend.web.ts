import { createStore, delMany, get, keys, setMany } from 'idb-keyval';
import { SAVED_STORIES } from '@domain/library/shelves';
import { asyncStorageBackend as local } from './asyncStorageBackend';
import type { StorageBackend } from './StorageBackend';

const database = createStore('hashmark', 'storage');

const isBulky = (key: string): boolean => key.includes(`/${SAVED_STORIES.name}/`);

/**
 * In a browser AsyncStorage is localStorage, which has written before a tab can close. Its 5 MB
 * would cap the number of saved stories, so those alone go to IndexedDB.
 */
export const backend: StorageBackend = {
  get: (key) => (isBulky(key) ? get<string>(key, database) : local.get(key)),
  setMany: (entries) =>
    entries.some(([key]) => isBulky(key)) ? setMany(entries, database) : local.setMany(entries),
  async removeMany(names) {
    // These go first, so that a wipe cut short leaves the owner's name, and is done again.
    if (names.some(isBulky)) await delMany(names, database);
    await local.removeMany(names);
  },
  keys: async () => [...(await keys<string>(database)), ...(await local.keys())],
};
