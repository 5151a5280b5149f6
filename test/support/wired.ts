// The one project in which the emulated functions run and to which the app connects.
import { getAuth, type Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { functionUrl, runScheduledFunction } from '../../dev/backend/scheduled';
import { PROJECT_ID } from '../../dev/ports';
import { adminApp, database } from '../../functions/src/shared/db';
import { isRunning, ports, send, standIn, urlOf } from './backend';

const PROJECT_PATH = `/emulator/v1/projects/${PROJECT_ID}`;
const LOCK_TIMEOUT_MS = 120_000;

export function wiredDb(): Firestore {
  // Without the emulators, firebase-admin would turn to the real service.
  ports();
  return database();
}

export function wiredAuth(): Auth {
  ports();
  return getAuth(adminApp());
}

/** Waits until no Firestore trigger is waiting or running, to show that nothing more happens. */
export async function triggersSettled(): Promise<void> {
  await standIn('POST', '/harness/settled');
}

/** Retries on HTTP 409, which the emulator returns while a trigger's transaction holds a lock. */
async function deleteAllDocuments(): Promise<void> {
  const deadline = Date.now() + LOCK_TIMEOUT_MS;
  for (;;) {
    try {
      await send('DELETE', urlOf('firestore', `${PROJECT_PATH}/databases/(default)/documents`));
      return;
    } catch (error) {
      if ((error as { status?: number }).status !== 409 || Date.now() > deadline) throw error;
    }
  }
}

/** Empties Firestore, Auth and the stand-in web, and leaves no trigger running. */
export async function wipe(): Promise<void> {
  await triggersSettled();
  // The emulator fires a trigger for each document that it removes, and a trigger may write.
  do {
    await deleteAllDocuments();
    await triggersSettled();
  } while ((await wiredDb().listCollections()).length > 0);
  if (isRunning('auth')) await send('DELETE', urlOf('auth', `${PROJECT_PATH}/accounts`));
  await standIn('POST', '/harness/reset');
}

/** Runs a scheduled function, such as `pollNews`, to its end. */
export function runScheduled(name: string): Promise<void> {
  return runScheduledFunction(ports(), name);
}

export interface Caller {
  /** Left out for a signed-out caller. */
  uid?: string;
  claims?: Record<string, unknown>;
  /** The network address that the call seems to come from. */
  address?: string;
}

/** The emulators take a token without a signature. */
function unsignedToken(uid: string, claims: Caller['claims']): string {
  const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encode({ alg: 'none', typ: 'JWT' })}.${encode({ sub: uid, aud: PROJECT_ID, ...claims })}.`;
}

/** Calls a callable. A refusal rejects with its `code`, such as `permission-denied`, and `details`. */
export async function call<Result = unknown>(
  name: string,
  data: unknown = {},
  { uid, claims, address }: Caller = {},
): Promise<Result> {
  const response = await fetch(functionUrl(ports(), name), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      connection: 'close',
      ...(uid && { authorization: `Bearer ${unsignedToken(uid, claims)}` }),
      ...(address && { 'x-forwarded-for': address }),
    },
    body: JSON.stringify({ data }),
  });
  if (!response.headers.get('content-type')?.includes('json')) {
    throw new Error(`${name} answered ${response.status}. ${await response.text()}`);
  }
  const { result, error } = await response.json();
  if (!error) return result;
  const code = error.status.toLowerCase().replaceAll('_', '-');
  throw Object.assign(new Error(error.message), { code, details: error.details });
}
