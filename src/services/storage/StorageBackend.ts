/** The platform's store of texts by key. */
export interface StorageBackend {
  get(key: string): Promise<string | null | undefined>;
  setMany(entries: [key: string, text: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}
