import { createStore, delMany, get, keys, setMany } from 'idb-keyval';
import type { StorageBackend } from './StorageBackend';

// In a browser AsyncStorage is localStorage, whose 5 MB would cap the number of saved stories.
const store = createStore('hashmark', 'storage');

export const backend: StorageBackend = {
  get: (key) => get<string>(key, store),
  setMany: (entries) => setMany(entries, store),
  removeMany: (names) => delMany(names, store),
  keys: () => keys<string>(store),
};
