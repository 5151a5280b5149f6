import { deviceStorage } from './deviceStorage';
import type { LineStorage } from './LineStorage';
import { encodeRecord, recordDecoder, type StoredSpec } from './records';

/** No call rejects. A write resolves to whether it was stored; the fan is told if theirs was not. */
export interface StoredValue<T> {
  read(): Promise<T | undefined>;
  write(value: T): Promise<boolean>;
  remove(): Promise<boolean>;
}

/** One JSON value on the device. Android can't read back more than about 2 MB. */
export function storedValue<T>(
  { name, schema, kind }: StoredSpec<T>,
  storage: LineStorage = deviceStorage,
): StoredValue<T> {
  const decode = recordDecoder(schema);
  const store = (records: string[]): Promise<boolean> =>
    kind === 'cache'
      ? storage.replace(kind, name, records)
      : storage.edit(kind, [name], (lines) => [
          ...lines.filter((line) => !decode(line)),
          ...records,
        ]);

  return {
    read: async () => (await storage.read(kind, name)).map(decode).findLast(Boolean)?.value,
    write: (value) => store([encodeRecord(name, value)]),
    remove: () => store([]),
  };
}
