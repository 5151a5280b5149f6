import * as v from 'valibot';

/** With these, the most that one request can hold still fits in a document. */
const MAX_LIST_LENGTH = 500;
const MAX_ENTRY_LENGTH = 120;
const MAX_TOKEN_LENGTH = 4096;

const ListSchema = v.pipe(
  v.array(v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ENTRY_LENGTH))),
  v.maxLength(MAX_LIST_LENGTH),
);

/** What a fan wants to hear of, and what they never want to. */
const InterestsSchema = v.object({
  notifyTopicIds: ListSchema,
  blockedSourceIds: ListSchema,
  mutedTopicIds: ListSchema,
  mutedWords: ListSchema,
});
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
