export interface MediaFile {
  /** A local file, a data address or a web address. */
  uri: string;
  mimeType?: string;
}

export interface MediaStore {
  /** Keeps a copy of the file and gives its id. */
  put(file: MediaFile): Promise<string>;
  /** An address from which the copy can be shown. Rejects if there is no such copy. */
  urlFor(id: string): Promise<string>;
  /** Frees the copy. */
  remove(id: string): Promise<void>;
}
