import type { OutboxKind } from '@/services/outbox/Outbox';

/** Every kind of queued write besides the library's, known at launch so that it can replay. */
export const OUTBOX_KINDS: readonly OutboxKind<unknown>[] = [];
