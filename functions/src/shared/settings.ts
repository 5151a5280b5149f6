import type { defineSecret } from 'firebase-functions/params';
import * as v from 'valibot';

/** Services that need secrets list them, so that their functions can be granted those alone. */
export interface UsesSecrets {
  secrets?: ReturnType<typeof defineSecret>[];
}

/** Names a setting that is missing or malformed. It never holds the value. */
export class SettingError extends Error {}

/** Reads one setting or granted secret. Call it while a function runs, never at import. */
export function readSetting<T>(name: string, schema: v.GenericSchema<string | undefined, T>): T {
  const value = process.env[name]?.trim() || undefined;
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  const fault = value === undefined ? 'is missing' : 'is not valid';
  throw new SettingError(`The setting ${name} ${fault}; see .env.example.`);
}
