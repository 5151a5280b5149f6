import type * as v from 'valibot';
import { watchDocument } from './documents';
import { storedValue } from './storage/storedValue';

/**
 * Makes a watcher of one public document. It reports the device's copy first, then what the server
 * says. A document that has gone is reported as null, but never wipes the copy.
 */
export function cachedDocument<T>(
  name: string,
  path: string,
  schema: v.GenericSchema<unknown, T>,
): (onValue: (value: T | null) => void) => () => void {
  const stored = storedValue({ name, schema, kind: 'cache' });
  return (onValue) => {
    const copyShown = stored.read().then((copy) => copy && onValue(copy));
    return watchDocument(path, schema, (value) => {
      void copyShown.then(() => onValue(value));
      if (value) void stored.write(value);
    });
  };
}
