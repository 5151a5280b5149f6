import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { DAY } from '@domain/time';
import { fromRoot } from '../../dev/backend/paths';
import { isolatedApp } from './database';

/** Each but the first is signed in with its name as its uid. */
export const EVERYONE = ['signedOut', 'owner', 'other', 'suspended', 'moderator'];

const ACCOUNTS = {
  owner: {},
  other: {},
  suspended: { suspendedUntil: new Date(Date.now() + DAY) },
  moderator: { role: 'moderator' },
  released: { suspendedUntil: new Date(Date.now() - DAY) },
  newcomer: { displayName: null },
  // Still carries the moderator's claim. A caller named `deleted` has a token and no account.
  demoted: {},
};

type Attempt = (db: Firestore, uid: string) => Promise<unknown>;

export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/** A database of its own under firestore.rules, with an account for each kind of caller. */
export async function openRules() {
  setLogLevel('silent');
  const app = isolatedApp();
  const server = getFirestore(app);
  const environment = await initializeTestEnvironment({
    projectId: app.options.projectId,
    firestore: { rules: readFileSync(fromRoot('firestore.rules'), 'utf8') },
  });
  afterAll(() => environment.cleanup());

  const seed = (path: string, data: object) => server.doc(path).set(data);
  const fan = { role: 'fan', suspendedUntil: null, adsRemoved: false, createdAt: new Date() };
  await Promise.all(
    Object.entries(ACCOUNTS).map(([id, fields]) =>
      seed(`users/${id}`, { ...fan, id, displayName: id, ...fields }),
    ),
  );

  const clients: Record<string, unknown> = {};
  function as(caller: string): Firestore {
    const claims = ['moderator', 'demoted'].includes(caller) ? { role: 'moderator' } : {};
    clients[caller] ??= (
      caller === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(caller, claims)
    ).firestore();
    return clients[caller] as Firestore;
  }

  /** The callers for whom the attempt succeeds. The rules refused it to all the others. */
  async function whoMay(attempt: Attempt, callers = EVERYONE): Promise<string[]> {
    const allowed = [];
    for (const caller of callers) {
      if (await isAllowed(attempt(as(caller), caller))) allowed.push(caller);
    }
    return allowed;
  }

  return { seed, as, whoMay };
}

/**
 * Writes a valid document with each forgery in turn, with an extra field and without each field,
 * and resolves to those that got through. The valid one comes last and must be accepted.
 */
export async function acceptedForgeries(
  write: (data: object) => Promise<unknown>,
  valid: Record<string, unknown>,
  forgeries: object[],
): Promise<object[]> {
  const documents = [
    ...[...forgeries, { extra: true }].map((forgery) => ({ ...valid, ...forgery })),
    ...Object.keys(valid).map((omitted) =>
      Object.fromEntries(Object.entries(valid).filter(([field]) => field !== omitted)),
    ),
  ];
  const accepted = [];
  for (const document of documents) if (await isAllowed(write(document))) accepted.push(document);
  await write(valid);
  return accepted;
}
