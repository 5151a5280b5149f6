import { useSyncExternalStore } from 'react';
import { SECOND } from '@domain/time';

const TICK_MS = 20 * SECOND;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function onTick(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tick) => tick()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

const roundedNow = (): number => Math.ceil(Date.now() / TICK_MS) * TICK_MS;

/** The time to within a tick, so that ages on screen keep moving. One timer serves every caller. */
export function useNow(): number {
  return useSyncExternalStore(onTick, roundedNow);
}
