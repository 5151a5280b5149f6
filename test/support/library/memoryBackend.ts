import type { StorageBackend } from '@/services/storage/StorageBackend';

/** Device storage in memory, which refuses a write that would take it past `capacity` characters. */
export class MemoryBackend implements StorageBackend {
  texts: Map<string, string>;
  capacity = Infinity;

  constructor(texts: Record<string, string> = {}) {
    this.texts = new Map(Object.entries(texts));
  }

  get size() {
    return [...this.texts.values()].reduce((sum, text) => sum + text.length, 0);
  }

  async get(key: string) {
    return this.texts.get(key);
  }

  async setMany(entries: [string, string][]) {
    const growth = entries.reduce(
      (sum, [key, text]) => sum + text.length - (this.texts.get(key)?.length ?? 0),
      0,
    );
    if (growth > 0 && this.size + growth > this.capacity) throw new Error('disk is full');
    for (const [key, text] of entries) this.texts.set(key, text);
  }

  async removeMany(keys: string[]) {
    for (const key of keys) this.texts.delete(key);
  }

  async keys() {
    return [...this.texts.keys()];
  }
}
