import { randomUUID } from 'node:crypto';
import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { ports } from './backend';

/** A project id that nothing else uses, so it starts empty and no trigger fires in it. */
export function isolatedProjectId(): string {
  // Without the emulators, firebase-admin would turn to the real service.
  ports();
  return `demo-${randomUUID().slice(0, 13)}`;
}

/** An admin app in a project of its own, for `getFirestore(app)` and `getAuth(app)`. */
export function isolatedApp(): App {
  const projectId = isolatedProjectId();
  return initializeApp({ projectId }, projectId);
}

/** An empty database of its own, for calling a feature's logic directly. */
export function isolatedDb(): Firestore {
  return getFirestore(isolatedApp());
}
