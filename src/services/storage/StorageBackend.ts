export type Entry = [key: string, text: string];

/** The platform's store of texts by key. */
export interface StorageBackend {
  get(key: string): Promise<string | null | undefined>;
  /** The keys of one call belong to one value or collection. */
  setMany(entries: Entry[]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}
