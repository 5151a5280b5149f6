import { AppState, type AppStateStatus } from 'react-native';

/** Calls `task` with the time spent away, each time the app comes back to the front. */
export function onForeground(task: (awayMs: number) => void): void {
  let leftAt: number | undefined;
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      leftAt ??= Date.now();
    } else if (leftAt !== undefined) {
      task(Date.now() - leftAt);
      leftAt = undefined;
    }
  });
}

/**
 * Calls `callback` after `delayMs` of uninterrupted foreground time, and returns a cancel function.
 * A plain timer that expires while the app is suspended fires on resume, ahead of any response.
 */
export function setForegroundTimeout(callback: () => void, delayMs: number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleStateChange(state: AppStateStatus): void {
    if (state === 'background') {
      clearTimeout(timer);
      timer = undefined;
    } else {
      timer ??= setTimeout(() => {
        cancelTimeout();
        callback();
      }, delayMs);
    }
  }

  function cancelTimeout(): void {
    clearTimeout(timer);
    subscription.remove();
  }

  const subscription = AppState.addEventListener('change', handleStateChange);
  handleStateChange(AppState.currentState);
  return cancelTimeout;
}
