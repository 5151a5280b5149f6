import { useSessionStore } from './sessionStore';

/** Runs `task` once a fan has gone, when no reply meant for them can refill what it clears. */
export function afterSignOut(task: () => void): void {
  useSessionStore.subscribe(({ user }, before) => {
    if (before.user && before.user.id !== user?.id) task();
  });
}
