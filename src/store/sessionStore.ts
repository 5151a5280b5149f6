import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { User } from '@domain/accounts/user';
import { SECOND } from '@domain/time';
import { openSignIn } from '@/navigation/rootNavigation';
import { dropCredentials, storedUser, watchAccount, type Account } from '@/services/accountService';

/** Signing out must work without a connection, so it waits no longer than this for its tasks. */
const SIGN_OUT_TASKS_MS = 4 * SECOND;

interface SessionState {
  /** A newcomer counts as signed out until they have chosen a name. */
  status: 'loading' | 'signedOut' | 'signedIn';
  user: User | null;
  needsName: boolean;
  /** The action that is waiting for the Sign-in screen to close. */
  waiting: { reason: string; resume: (signedIn: boolean) => void } | null;
}

type SignOutTask = () => Promise<void> | void;

export const useSessionStore = create<SessionState>(() => ({
  status: 'loading',
  user: null,
  needsName: false,
  waiting: null,
}));

const signOutTasks = new Set<SignOutTask>();
let signingOut = false;

/**
 * Starts from the device's copy of the user, since on a bad connection Firebase takes up to a
 * minute to say who is signed in, and then follows the server.
 */
export function startSession(): () => void {
  const watching = storedUser.read().then((user) => {
    if (user) useSessionStore.setState({ status: 'signedIn', user });
    // The app may have been closed before its last sign-out reached Firebase.
    else if (user === null) void signOut();
    return watchAccount(follow);
  });
  return () => void watching.then((stop) => stop());
}

function follow(account: Account): void {
  if (signingOut) return;
  if (account === 'none') void signOut();
  else show(account);
}

function show(account: Account): void {
  const user = typeof account === 'string' ? null : account;
  if (user && shallow(user, useSessionStore.getState().user)) return;
  // A stale copy would sign the wrong fan in or out at the next start.
  void storedUser.write(user).then((written) => written || storedUser.remove());
  useSessionStore.setState({
    status: user ? 'signedIn' : 'signedOut',
    user,
    needsName: account === 'newcomer',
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

/**
 * Runs `task` as each session ends: with the account still in hand if the fan chose to sign out,
 * and without it if it was deleted. A task that fails or hangs does not stop the sign-out.
 */
export function beforeSignOut(task: SignOutTask): () => void {
  signOutTasks.add(task);
  return () => signOutTasks.delete(task);
}

export async function signOut(): Promise<void> {
  if (signingOut) return;
  signingOut = true;
  if (useSessionStore.getState().user) await runSignOutTasks();
  const finish = (): void => void (signingOut = false);
  dropCredentials().then(finish, finish);
  show('none');
}

function runSignOutTasks(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SIGN_OUT_TASKS_MS);
    void Promise.allSettled([...signOutTasks].map(async (task) => task())).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
