import * as v from 'valibot';
import { IsoTimeSchema } from '../time';

export const UserSchema = v.object({
  id: v.string(),
  displayName: v.string(),
  role: v.picklist(['fan', 'moderator']),
  suspendedUntil: v.nullable(IsoTimeSchema),
  adsRemoved: v.boolean(),
});
export type User = v.InferOutput<typeof UserSchema>;

/** When the fan's suspension ends, or null if none is in force. */
export function suspensionEnd(user: Pick<User, 'suspendedUntil'> | null, now: Date): string | null {
  return user?.suspendedUntil && user.suspendedUntil > now.toISOString()
    ? user.suspendedUntil
    : null;
}
