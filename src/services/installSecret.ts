import * as v from 'valibot';
import { randomId } from './randomId';
import { storedValue } from './storage/storedValue';

const stored = storedValue({ name: 'installSecret', schema: v.string(), kind: 'device' });

async function readOrMake(): Promise<string> {
  const existing = await stored.read();
  if (existing) return existing;
  const made = randomId(32);
  await stored.write(made);
  return made;
}

let secret: Promise<string> | undefined;

/** The secret by which the server knows this install, signed in or not. */
export function installSecret(): Promise<string> {
  return (secret ??= readOrMake());
}
