import { File, Paths } from 'expo-file-system';
import { isWebUrl } from '@domain/urls';
import type { MediaStore } from '@/platform/MediaStore';
import { randomId } from '@/services/randomId';

const fileOf = (id: string): File => new File(Paths.document, `media-${id}`);

/** Keeps files in the app's document folder. */
export const localMediaStore: MediaStore = {
  async put({ uri }) {
    const id = randomId();
    if (isWebUrl(uri)) await File.downloadFileAsync(uri, fileOf(id));
    else await new File(uri).copy(fileOf(id));
    return id;
  },
  async urlFor(id) {
    if (!fileOf(id).exists) throw new Error('This device has no such file.');
    return fileOf(id).uri;
  },
  async remove(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
