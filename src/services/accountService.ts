import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import {
  doc,
  getDocFromServer,
  onSnapshot,
  runTransaction,
  type DocumentSnapshot,
} from 'firebase/firestore';
import * as v from 'valibot';
import { UserSchema, type User } from '@domain/accounts/user';
import { SECOND } from '@domain/time';
import { appServices } from '@/platform/appServices';
import { callFunction } from './callFunction';
import { reachBackend } from './connection';
import { storedValue } from './storage/storedValue';

const LISTEN_AGAIN_MS = 10 * SECOND;

/** A newcomer has proved their address and has yet to choose a name. */
export type Account = User | 'newcomer' | 'unauthenticated' | 'deleted';

/** `expired`: Firebase Auth dropped the user, as after a revoked token or lost credentials. */
export type SessionEndReason = 'requested' | 'expired' | 'deleted';

/** The last signed-in user: null after a sign-out, and unset on a new install or after expiry. */
export const storedUser = storedValue({
  name: 'session',
  schema: v.nullable(UserSchema),
  kind: 'device',
});

export function requestCode(email: string): Promise<void> {
  return callFunction('requestCode', { email });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const { token } = await callFunction<{ token: string }>('verifyCode', { email, code });
  await signInWithCustomToken(appServices().firebase.auth, token);
}

export function completeProfile(displayName: string): Promise<void> {
  return callFunction('completeProfile', { displayName, acceptsTerms: true });
}

// Offline a transaction fails at once, where a plain write would hang and land later.
export function saveDisplayName(uid: string, displayName: string): Promise<void> {
  const { db } = appServices().firebase;
  return reachBackend(
    runTransaction(
      db,
      async (transaction) => {
        transaction.update(doc(db, 'users', uid), { displayName });
      },
      { maxAttempts: 1 },
    ),
  );
}

export function fetchUserDocument(uid: string): Promise<DocumentSnapshot> {
  return reachBackend(getDocFromServer(doc(appServices().firebase.db, 'users', uid)));
}

export function requestDeletion(): Promise<void> {
  return callFunction('deleteAccount');
}

export function dropCredentials(): Promise<void> {
  return signOut(appServices().firebase.auth);
}

/** Subscribes to the Firebase Auth user and to the server's version of their user document. */
export function watchAccount(onAccount: (account: Account) => void): void {
  let unsubscribeFromUser: (() => void) | undefined;
  onAuthStateChanged(appServices().firebase.auth, (credentials) => {
    unsubscribeFromUser?.();
    if (credentials) unsubscribeFromUser = watchUser(credentials.uid, onAccount);
    else onAccount('unauthenticated');
  });
}

// Only the server's word that the document is gone ends a session, never a failure to read it.
function watchUser(uid: string, onAccount: (account: Account) => void): () => void {
  let stop = onSnapshot(
    doc(appServices().firebase.db, 'users', uid),
    { includeMetadataChanges: true },
    (snapshot) => {
      const account = !snapshot.metadata.fromCache && parseAccount(snapshot);
      if (account) onAccount(account);
    },
    () => {
      const timer = setTimeout(() => (stop = watchUser(uid, onAccount)), LISTEN_AGAIN_MS);
      stop = () => clearTimeout(timer);
    },
  );
  return () => stop();
}

function parseAccount(snapshot: DocumentSnapshot): Account | null {
  const data = snapshot.data();
  if (!data) return 'deleted';
  if (!data.displayName) return 'newcomer';
  const suspendedUntil = data.suspendedUntil?.toDate().toISOString() ?? null;
  const user = v.safeParse(UserSchema, { ...data, id: snapshot.id, suspendedUntil });
  return user.success ? user.output : null;
}
