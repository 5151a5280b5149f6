import { createStore, del, get, set } from 'idb-keyval';
import type { MediaStore } from '@/platform/MediaStore';
import { randomId } from '@/services/randomId';

const files = createStore('hashmark-media', 'files');

/** A browser has no document folder, so its files are kept in IndexedDB. */
export const localMediaStore: MediaStore = {
  async put({ uri }) {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`The file could not be read (${response.status}).`);
    const id = randomId();
    await set(id, await response.blob(), files);
    return id;
  },
  async urlFor(id) {
    const file = await get<Blob>(id, files);
    if (!file) throw new Error('This device has no such file.');
    return URL.createObjectURL(file);
  },
  remove: (id) => del(id, files),
};
