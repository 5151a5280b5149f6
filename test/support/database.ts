import { randomUUID } from 'node:crypto';
import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { ports } from './backend';

/** An admin app in a project of its own, which starts empty and in which no trigger fires. */
export function isolatedApp(): App {
  // Without the emulators, firebase-admin would turn to the real service.
  ports();
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  return initializeApp({ projectId }, projectId);
}

/** An empty database of its own, for calling a feature's logic directly. */
export function isolatedDb(): Firestore {
  return getFirestore(isolatedApp());
}
