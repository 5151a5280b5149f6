import * as v from 'valibot';
import type { StorageKind } from './LineStorage';

const FORMAT_VERSION = 1;

export interface StoredSpec<T> {
  /** Part of the stored format: a later release must keep it. */
  name: string;
  schema: v.GenericSchema<unknown, T>;
  kind: StorageKind;
}

/** Each record is a line of JSON of its own, so damage to one costs no other. */
export function encodeRecord(id: string, value: unknown): string {
  return JSON.stringify({ id, version: FORMAT_VERSION, value });
}

/** A line's opening, up to the end of its id, by which it is found without being parsed. */
export function headOf(line: string): string {
  return line.slice(0, line.indexOf(',"version":'));
}

/** Reads lines, giving undefined for one that is damaged or from a later release. */
export function recordDecoder<T>(
  schema: StoredSpec<T>['schema'],
): (line: string) => { id: string; value: T } | undefined {
  const record = v.object({ id: v.string(), version: v.literal(FORMAT_VERSION), value: schema });
  return (line) => {
    try {
      return v.parse(record, JSON.parse(line));
    } catch {
      return undefined;
    }
  };
}
