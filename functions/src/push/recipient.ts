import type { DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import type { PushLedger } from '@domain/push/cap';
import type { Interests } from '@domain/push/registration';
import { DAY } from '@domain/time';
import { digestId } from '../shared/callers';
import { expiryAfter } from '../shared/db';

export interface Device {
  /** The digest of its install secret. */
  installId: string;
  token: string;
  breaking: boolean;
}

/**
 * One user as push sees them: an account, or a signed-out install. Everything is in one document,
 * so a push costs one read and one write however many devices they have.
 */
export interface Recipient {
  devices: Device[];
  interests: Interests;
  ledger: PushLedger;
}

interface StoredRecipient extends Recipient {
  /** What a fan-out finds it by. */
  audiences: string[];
  /** What a registration finds it by. */
  deviceKeys: string[];
  expiresAt: Timestamp | null;
}

// Ids are digests, which spread evenly: a fan-out divides them into pages without reading them.
export function accountRecipient(db: Firestore, uid: string): DocumentReference {
  return db.doc(`recipients/${digestId(`account:${uid}`)}`);
}

export function installRecipient(db: Firestore, installId: string): DocumentReference {
  return db.doc(`recipients/${digestId(`install:${installId}`)}`);
}

export function audiencesOf(breaking: boolean, topicIds: readonly string[]): string[] {
  return [...(breaking ? ['breaking'] : []), ...topicIds.map((id) => `topic:${id}`)];
}

/** `recipients/{id}`, with the fields that follow from the others. */
export function storedRecipient(recipient: Recipient, now: Date): StoredRecipient {
  const { devices, interests, ledger } = recipient;
  const reachable = devices.length > 0;
  const breaking = devices.some((device) => device.breaking);
  return {
    devices,
    interests,
    ledger,
    audiences: reachable ? audiencesOf(breaking, interests.notifyTopicIds) : [],
    deviceKeys: devices.flatMap(({ installId, token }) => [installId, digestId(token)]),
    // The ledger outlasts the last device, or switching off and on again would lift the cap.
    expiresAt: reachable ? null : expiryAfter(now, DAY),
  };
}
