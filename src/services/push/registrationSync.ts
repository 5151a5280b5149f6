import * as v from 'valibot';
import type { Registration } from '@domain/push/registration';
import { DAY } from '@domain/time';
import type { StoredValue } from '../storage/storedValue';

/** The server may have dropped the device, which the app has no other way to find out. */
const RENEW_AFTER_MS = 7 * DAY;

/** What the server was last told, as JSON. It is null while that is in doubt. */
export const ToldSchema = v.object({ json: v.nullable(v.string()), at: v.number() });
type Told = v.InferOutput<typeof ToldSchema>;

const NEVER_REGISTERED: Told = { json: JSON.stringify(null), at: 0 };

interface SyncDeps {
  told: Pick<StoredValue<Told>, 'read' | 'write'>;
  send(registration: Registration | null): Promise<void>;
  now(): number;
}

/** Tells the server what `wanted` gives, unless it knows. Resolves to whether it now does. */
export type RegistrationSync = (wanted: () => Registration | null) => Promise<boolean>;

/** Calls take turns, and each sends the latest state, so a burst of changes makes few requests. */
export function createRegistrationSync({ told, send, now }: SyncDeps): RegistrationSync {
  let lastTurn = Promise.resolve(true);

  async function bringInStep(wanted: () => Registration | null): Promise<boolean> {
    const last = (await told.read()) ?? NEVER_REGISTERED;
    const registration = wanted();
    const json = JSON.stringify(registration);
    const due = registration !== null && Math.abs(now() - last.at) > RENEW_AFTER_MS;
    if (json === last.json && !due) return true;

    // A request can arrive though its reply is lost, so from here the old record proves nothing.
    await told.write({ json: null, at: now() });
    await send(registration);
    await told.write({ json, at: now() });
    return true;
  }

  return (wanted) => (lastTurn = lastTurn.then(() => bringInStep(wanted)).catch(() => false));
}
