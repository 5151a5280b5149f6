import { setForegroundTimeout } from './foreground';

class TimeoutError extends Error {
  readonly code = 'deadline-exceeded';
}

/** Rejects with code `deadline-exceeded` if `request` is pending after `timeoutMs` in the foreground. */
export function withTimeout<T>(request: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = setForegroundTimeout(
      () => reject(new TimeoutError(`No response within ${timeoutMs} ms.`)),
      timeoutMs,
    );
    request.finally(cancelTimeout).then(resolve, reject);
  });
}
