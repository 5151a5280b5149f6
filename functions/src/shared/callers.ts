import { createHash } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';

export function parseRequest<T>(schema: v.GenericSchema<unknown, T>, request: CallableRequest): T {
  const result = v.safeParse(schema, request.data);
  if (result.success) return result.output;
  const field = v.getDotPath(result.issues[0]) ?? 'request';
  throw new HttpsError('invalid-argument', `The ${field} is not valid.`, { field });
}

export function requireUid(request: CallableRequest): string {
  if (!request.auth) throw new HttpsError('unauthenticated', 'Sign in first.');
  return request.auth.uid;
}

/** Reads the role from the user document, since a claim lags by up to an hour. */
export async function requireModerator(db: Firestore, request: CallableRequest): Promise<string> {
  const uid = requireUid(request);
  const user = await db.doc(`users/${uid}`).get();
  if (user.get('role') !== 'moderator') {
    throw new HttpsError('permission-denied', 'Only moderators can do this.');
  }
  return uid;
}

/** Returns the caller's IPv4 address or IPv6 /64 prefix, as the subject of a rate limit. */
export function getCallerAddress({ rawRequest }: CallableRequest): string {
  // A caller can forge every entry except the last, which Google appends.
  const forwarded = String(rawRequest.headers['x-forwarded-for'] ?? '');
  const lastEntry = forwarded.split(',').at(-1)?.trim() || 'direct';
  if (!ipaddr.isValid(lastEntry)) return lastEntry;

  const address = ipaddr.process(lastEntry);
  if (address.kind() === 'ipv4') return address.toString();
  // One IPv6 subscriber can use any address in its /64.
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

/** The random secret that the app makes on install, by which a signed-out fan is known. */
export const InstallSecretSchema = v.pipe(v.string(), v.minLength(32), v.maxLength(128));

/** A document id that stands for a value without revealing it. */
export function digestId(value: string): string {
  return createHash('sha256').update(value).digest('hex').slice(0, 40);
}

/** A fan who may be signed out. */
export interface DeviceCaller {
  uid: string | null;
  deviceId: string;
  address: string;
}

export function deviceCaller(request: CallableRequest, installSecret: string): DeviceCaller {
  return {
    uid: request.auth?.uid ?? null,
    deviceId: digestId(installSecret),
    address: getCallerAddress(request),
  };
}
