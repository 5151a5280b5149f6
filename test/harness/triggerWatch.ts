import { setTimeout as delay } from 'node:timers/promises';

// Firestore delivers a write's event a moment after it commits, so an empty queue must stay empty.
const QUIET_MS = 150;
const QUEUE_STATE = /work-queue.*"runningWork"/;

export interface TriggerWatch {
  readLine: (line: string) => void;
  /** Resolves once no Firestore trigger is waiting or running. */
  settled: () => Promise<void>;
}

/** Follows the Functions emulator's queue, which it reports only in its debug output. */
export function watchTriggers(): TriggerWatch {
  let busy = false;
  let lastBusyAt = 0;
  return {
    readLine(line) {
      if (!QUEUE_STATE.test(line)) return;
      if (busy) lastBusyAt = Date.now();
      busy = line.includes('/triggers/');
    },
    async settled() {
      do await delay(QUIET_MS);
      while (busy || Date.now() - lastBusyAt < QUIET_MS);
    },
  };
}
