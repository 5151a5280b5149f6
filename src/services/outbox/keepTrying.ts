import { SECOND } from '@domain/time';

const FIRST_DELAY = SECOND;
const LONGEST_DELAY = 30 * SECOND;

/**
 * Returns a function that has `work` run as soon as it can, never twice at once. Work that throws
 * runs again after a growing delay.
 */
export function keepTrying(work: () => Promise<void>): () => void {
  let running = false;
  let wanted = false;
  let delay = FIRST_DELAY;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    running = true;
    while (wanted) {
      wanted = false;
      clearTimeout(timer);
      try {
        await work();
        delay = FIRST_DELAY;
      } catch {
        timer = setTimeout(request, delay);
        delay = Math.min(delay * 2, LONGEST_DELAY);
      }
    }
    running = false;
  }

  function request(): void {
    wanted = true;
    if (!running) void run();
  }

  return request;
}
