import { AppState } from 'react-native';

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
