import { create } from 'zustand';
import { watchConnection } from '@/services/connection';

interface ConnectionState {
  online: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ online: true }));

export function startConnection(): void {
  watchConnection((online) => useConnectionStore.setState({ online }));
}

/** Calls `task` each time the connection returns. Returns a function that stops doing so. */
export function onReconnect(task: () => void): () => void {
  return useConnectionStore.subscribe(({ online }) => {
    if (online) task();
  });
}
