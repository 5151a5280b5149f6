import type { DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import { DAY, HOUR } from '@domain/time';
import { expiryAfter } from './db';

const ALERT_LIFETIME_MS = 30 * DAY;
const MAX_DELAY_MS = 6 * HOUR;

/** Why a cluster deserves a push. Both reasons in one alert make one push. */
export interface AlertCause {
  clusterId: string;
  /** It became breaking: for devices with breaking news on. */
  breaking: boolean;
  /** Its topics if it was just first seen, for devices that are notified of one; otherwise empty. */
  topicIds: string[];
}

export interface Alert extends AlertCause {
  createdAt: string;
  expiresAt: Timestamp;
}

/** The document whose creation starts a fan-out. Commit it together with its cluster's change. */
export function alertDocument(
  db: Firestore,
  cause: AlertCause,
  now: Date,
): { ref: DocumentReference; data: Alert } {
  return {
    ref: db.doc(`alerts/${cause.clusterId}_${cause.breaking ? 'breaking' : 'new'}`),
    data: {
      ...cause,
      createdAt: now.toISOString(),
      expiresAt: expiryAfter(now, ALERT_LIFETIME_MS),
    },
  };
}

/** After a long outage, what was an alert would only be old news. */
export function isTooLate({ createdAt }: Alert, now: Date): boolean {
  return now.getTime() - Date.parse(createdAt) > MAX_DELAY_MS;
}
