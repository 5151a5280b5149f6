import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { libraryStrings } from '@/i18n/en/library';
import { Outbox, payloadsOf, type OutboxKind } from '@/services/outbox/Outbox';
import { readSuspension } from '@/services/outbox/readSuspension';
import { randomId } from '@/services/randomId';
import { deviceStorage } from '@/services/storage/deviceStorage';

export const outbox = new Outbox({
  storage: deviceStorage,
  newId: randomId,
  async explainRefusal(uid) {
    const until = await readSuspension(uid);
    return until ? libraryStrings.paused(until) : libraryStrings.refused;
  },
});

/** The unsent items of one kind, oldest first. */
export function usePending<T>(kind: OutboxKind<T>): readonly T[] {
  return useStore(
    outbox.state,
    useShallow(({ items }) => payloadsOf(items, kind)),
  );
}

/** How many items a sign-out would discard. */
export function unsentCount(): number {
  return outbox.state.getState().items.length;
}
