import { deviceStorage } from './deviceStorage';
import type { LineStorage } from './LineStorage';
import { encodeRecord, headOf, recordDecoder, type StoredSpec } from './records';

/** A large collection is read in parts, which leaves room to draw in between. */
const SHARDS_AT_ONCE = 16;

interface CollectionSpec<T> extends StoredSpec<T> {
  /**
   * How many keys the entries are spread over; part of the stored format. One key for all would
   * pass what Android can read back. A key for each would fill the index that iOS reads at every
   * launch and rewrites at every change.
   */
  shards?: number;
}

export interface StoredCollection<T> {
  read(id: string): Promise<T | undefined>;
  readAll(): Promise<Map<string, T>>;
  /** Sets each entry, or removes it if its value is undefined. Resolves to whether that was stored. */
  write(entries: Iterable<readonly [id: string, value: T | undefined]>): Promise<boolean>;
}

/** FNV-1a. Part of the stored format. */
function hash(text: string): number {
  let sum = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) sum = Math.imul(sum ^ text.charCodeAt(i), 0x01000193);
  return sum >>> 0;
}

/** Entries by id on the device. A write costs one shard, however many entries there are. */
export function storedCollection<T>(
  { name, schema, kind, shards = 1 }: CollectionSpec<T>,
  storage: LineStorage = deviceStorage,
): StoredCollection<T> {
  const decode = recordDecoder(schema);
  const shardOf = (id: string): string => `${name}/${hash(id) % shards}`;

  return {
    async read(id) {
      const lines = await storage.read(kind, shardOf(id));
      return lines.map(decode).findLast((record) => record?.id === id)?.value;
    },

    async readAll() {
      const entries = new Map<string, T>();
      const unread =
        shards > SHARDS_AT_ONCE
          ? await storage.names(kind, `${name}/`)
          : Array.from({ length: shards }, (_, index) => `${name}/${index}`);
      const readShard = async (shard: string): Promise<void> => {
        for (const record of (await storage.read(kind, shard)).map(decode)) {
          if (record) entries.set(record.id, record.value);
        }
      };
      while (unread.length > 0) await Promise.all(unread.splice(0, SHARDS_AT_ONCE).map(readShard));
      return entries;
    },

    write(entries) {
      const replaced = new Set<string>();
      const added = new Map<string, string[]>();
      for (const [id, value] of entries) {
        const line = encodeRecord(id, value);
        const shard = shardOf(id);
        const lines = added.get(shard) ?? [];
        if (value !== undefined) lines.push(line);
        added.set(shard, lines);
        replaced.add(headOf(line));
      }
      return storage.edit(kind, [...added.keys()], (lines, shard) => [
        ...lines.filter((line) => !(replaced.has(headOf(line)) && decode(line))),
        ...(added.get(shard) ?? []),
      ]);
    },
  };
}
