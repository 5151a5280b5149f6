import type { OutboxKind } from '@/services/outbox/Outbox';
import { commentKind } from './commentStore';
import { tagKind } from './tagStore';

/** Every kind of queued write besides the library's, known at launch so that it can replay. */
export const OUTBOX_KINDS: readonly OutboxKind<unknown>[] = [commentKind, tagKind];
