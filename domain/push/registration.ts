import * as v from 'valibot';
import { MutesSchema } from '../library/mutes';

/** Several times what following a whole roster takes, and far below a document's limit. */
const MAX_INTERESTS_LENGTH = 50_000;
const MAX_TOKEN_LENGTH = 4096;

/** What a fan wants to hear of, and what they never want to. */
const InterestsSchema = v.pipe(
  v.object({
    notifyTopicIds: v.array(v.string()),
    blockedSourceIds: v.array(v.string()),
    mutes: MutesSchema,
  }),
  v.check((interests) => JSON.stringify(interests).length <= MAX_INTERESTS_LENGTH),
);
export type Interests = v.InferOutput<typeof InterestsSchema>;

/** An account's interests are read from the account; a signed-out fan's are only on the device. */
const OwnerSchema = v.union([
  v.object({ uid: v.string() }),
  v.object({ interests: InterestsSchema }),
]);
export type DeviceOwner = v.InferOutput<typeof OwnerSchema>;

/** All that the server is told about a device with notifications on. */
export const RegistrationSchema = v.object({
  token: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TOKEN_LENGTH)),
  breaking: v.boolean(),
  owner: OwnerSchema,
});
export type Registration = v.InferOutput<typeof RegistrationSchema>;
