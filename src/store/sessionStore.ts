import { create } from 'zustand';
import type { User } from '@domain/accounts/user';

interface SessionState {
  /** A newcomer counts as signed out until they have chosen a name. */
  status: 'loading' | 'signedOut' | 'signedIn';
  user: User | null;
}

type SignOutTask = () => Promise<void> | void;

export const useSessionStore = create<SessionState>(() => ({ status: 'loading', user: null }));

const signOutTasks = new Set<SignOutTask>();

export function startSession(): () => void {
  useSessionStore.setState({ status: 'signedOut' });
  return () => signOutTasks.clear();
}

export async function requireSignIn(_reason: string): Promise<boolean> {
  return useSessionStore.getState().status === 'signedIn';
}

export function beforeSignOut(task: SignOutTask): () => void {
  signOutTasks.add(task);
  return () => signOutTasks.delete(task);
}
