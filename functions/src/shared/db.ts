import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, Timestamp, type Firestore } from 'firebase-admin/firestore';

export function adminApp(): App {
  return getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();
}

export function database(): Firestore {
  return getFirestore(adminApp());
}

/** The value of a short-lived document's `expiresAt`, on which its TTL policy deletes it. */
export function expiryAfter(now: Date, lifetimeMs: number): Timestamp {
  return Timestamp.fromMillis(now.getTime() + lifetimeMs);
}
