import * as v from 'valibot';
import { DAY, MINUTE } from '../time';
import type { CommentStatus } from './comments';

const REPORTS_TO_HIDE = 3;
export const SUSPENSION_DAYS = 7;

/** A fan's comments past this many in the window are held. A replayed offline queue fits. */
export const FLOOD_LIMIT = 10;
export const FLOOD_WINDOW_MS = MINUTE;

export const REPORT_REASONS = ['spam', 'abuse', 'offtopic', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportOutcome = 'actioned' | 'dismissed';

/** Why the server hid a comment that nobody had reported. */
export type HoldReason = 'language' | 'flood';

export const DecisionSchema = v.object({
  commentId: v.pipe(v.string(), v.regex(/^[^/]{1,1500}$/)),
  action: v.picklist(['hide', 'dismiss', 'suspend']),
});
export type Decision = v.InferOutput<typeof DecisionSchema>;
export type ModerationAction = Decision['action'];

/** `moderationQueue/{commentId}`: a comment that awaits a moderator. */
export interface QueueEntry {
  commentId: string;
  clusterId: string;
  authorId: string;
  authorName: string;
  /** A copy, so that deleting a comment is no way round its review. */
  body: string;
  status: CommentStatus;
  reportCount: number;
  reasons: Partial<Record<ReportReason, number>>;
  heldFor: HoldReason | null;
  postedAt: string;
  queuedAt: string;
}

export function tallyReasons(reasons: ReportReason[]): QueueEntry['reasons'] {
  const tally: QueueEntry['reasons'] = {};
  for (const reason of reasons) tally[reason] = (tally[reason] ?? 0) + 1;
  return tally;
}

/** Reports only ever hide a comment: bringing it back takes a moderator. */
export function statusAfterReports(status: CommentStatus, openReports: number): CommentStatus {
  return status === 'visible' && openReports >= REPORTS_TO_HIDE ? 'hidden' : status;
}

export function statusAfterAction(status: CommentStatus, action: ModerationAction): CommentStatus {
  if (status === 'deleted') return status;
  return action === 'dismiss' ? 'visible' : 'hidden';
}

export function endOfNewSuspension(now: Date): Date {
  return new Date(now.getTime() + SUSPENSION_DAYS * DAY);
}
