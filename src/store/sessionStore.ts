import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { User } from '@domain/accounts/user';
import { accountStrings } from '@/i18n/en/accounts';
import { openSignIn } from '@/navigation/rootNavigation';
import {
  dropCredentials,
  storedUser,
  watchAccount,
  type Account,
  type SessionEndReason,
} from '@/services/accountService';
import { showToast } from './toastStore';

interface SessionState {
  /** A newcomer counts as signed out until they have chosen a name. */
  status: 'loading' | 'signedOut' | 'signedIn';
  user: User | null;
  needsName: boolean;
  /** Why the last session ended. Undefined while a user is signed in. */
  endReason?: SessionEndReason;
  /** The action that is waiting for the Sign-in screen to close. */
  waiting: { reason: string; resume: (signedIn: boolean) => void } | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'loading',
  user: null,
  needsName: false,
  waiting: null,
}));

let isDroppingCredentials = false;

/**
 * Resolves once the stored user is restored, and then subscribes to the account. On a slow
 * connection Firebase Auth takes up to a minute to report its user, so startup does not await it.
 */
export async function startSession(): Promise<void> {
  const user = await storedUser.read();
  if (user) {
    useSessionStore.setState({ status: 'signedIn', user });
  } else if (user === null) {
    // The process may have been killed before its last sign-out reached Firebase Auth.
    startDroppingCredentials();
    useSessionStore.setState({ status: 'signedOut', endReason: 'requested' });
  }
  watchAccount(handleAccountChange);
}

function handleAccountChange(account: Account): void {
  if (isDroppingCredentials) return;
  if (account === 'unauthenticated') expireSession();
  else if (account === 'deleted') void signOut('deleted');
  else if (account === 'newcomer') setSignedOut({ needsName: true });
  else setSignedIn(account);
}

function startDroppingCredentials(): void {
  isDroppingCredentials = true;
  const resumeAccountUpdates = (): void => void (isDroppingCredentials = false);
  dropCredentials().then(resumeAccountUpdates, resumeAccountUpdates);
}

function persistUser(user: User | null): void {
  // A stale record would restore the wrong session at the next launch.
  void storedUser.write(user).then((isWritten) => isWritten || storedUser.remove());
}

function setSignedIn(user: User): void {
  if (shallow(user, useSessionStore.getState().user)) return;
  persistUser(user);
  useSessionStore.setState({ status: 'signedIn', user, needsName: false, endReason: undefined });
}

function setSignedOut(details: Partial<Pick<SessionState, 'needsName' | 'endReason'>>): void {
  const hasExpired = details.endReason === 'expired' && useSessionStore.getState().user !== null;
  // If the process is killed here, a stored null would make the next launch discard unsent data.
  if (hasExpired) void storedUser.remove();
  else persistUser(null);
  useSessionStore.setState({ status: 'signedOut', user: null, needsName: false, ...details });
}

/** Handles Firebase Auth having no user although no sign-out was requested. */
function expireSession(): void {
  const { status, needsName } = useSessionStore.getState();
  if (status === 'signedOut' && !needsName) return;
  setSignedOut({ endReason: 'expired' });
  if (status !== 'signedIn') return;
  showToast(accountStrings.sessionExpired, {
    kind: 'error',
    action: { label: accountStrings.signIn, onPress: openSignIn },
  });
}

/**
 * Resolves to whether the fan is signed in, first opening Sign-in if they are not.
 * `reason` is the sentence that tells them why.
 */
export async function requireSignIn(reason: string): Promise<boolean> {
  const { user, waiting } = useSessionStore.getState();
  if (user) return true;
  // Only the latest request goes ahead, so a double tap doesn't act twice.
  waiting?.resume(false);
  return new Promise((resume) => {
    useSessionStore.setState({ waiting: { reason, resume } });
    openSignIn();
  });
}

/** The Sign-in screen has closed, by success or otherwise. */
export function leaveSignIn(): void {
  const { user, needsName, waiting } = useSessionStore.getState();
  useSessionStore.setState({ waiting: null });
  if (needsName) void signOut();
  waiting?.resume(user !== null);
}

/** Ends the session and discards its data. It does not await Firebase Auth, so it works offline. */
export async function signOut(
  endReason: Exclude<SessionEndReason, 'expired'> = 'requested',
): Promise<void> {
  startDroppingCredentials();
  setSignedOut({ endReason });
}
