import * as v from 'valibot';
import { callFunction } from '../callFunction';
import { installSecret } from '../installSecret';
import { storedValue } from '../storage/storedValue';
import { createRegistrationSync, ToldSchema } from './registrationSync';

const PushSettingsSchema = v.object({
  /** The master switch. */
  enabled: v.boolean(),
  breaking: v.boolean(),
  /** The system refused permission when it was last asked. */
  denied: v.boolean(),
  /** Null until notifications have first been on. */
  token: v.nullable(v.string()),
});
export type PushSettings = v.InferOutput<typeof PushSettingsSchema>;

export const storedPushSettings = storedValue({
  name: 'pushSettings',
  schema: PushSettingsSchema,
  kind: 'device',
});

// The record outlasts a sign-out, so one made offline still detaches the device afterwards.
export const syncRegistration = createRegistrationSync({
  told: storedValue({ name: 'pushRegistration', schema: ToldSchema, kind: 'device' }),
  send: async (registration) =>
    callFunction('updateDevice', { installSecret: await installSecret(), registration }),
  now: () => Date.now(),
});
