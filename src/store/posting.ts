import { suspensionEnd, type User } from '@domain/accounts/user';
import { libraryStrings } from '@/i18n/en/library';
import { requireSignIn, useSessionStore } from './sessionStore';
import { showError } from './toastStore';

/** The fan, after signing in if need be. Null if they back out, or are told of their suspension. */
export async function requirePoster(signInReason: string): Promise<User | null> {
  if (!(await requireSignIn(signInReason))) return null;
  const { user } = useSessionStore.getState();
  const pausedUntil = suspensionEnd(user, new Date());
  if (pausedUntil) showError(libraryStrings.paused(pausedUntil));
  return pausedUntil ? null : user;
}
