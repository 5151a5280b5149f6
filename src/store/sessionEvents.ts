import type { SessionEndReason } from '@/services/accountService';
import { useSessionStore } from './sessionStore';

/** Runs `task` for the signed-in user, if any, and again whenever a user signs in. */
export function afterSignIn(task: (uid: string) => void): void {
  const currentUser = useSessionStore.getState().user;
  if (currentUser) task(currentUser.id);
  useSessionStore.subscribe(({ user }, previous) => {
    if (user && user.id !== previous.user?.id) task(user.id);
  });
}

/** Runs `task` whenever a user's session ends, including when another account replaces it. */
export function afterSignOut(task: (endReason?: SessionEndReason) => void): void {
  useSessionStore.subscribe(({ user, endReason }, previous) => {
    if (previous.user && previous.user.id !== user?.id) task(endReason);
  });
}
