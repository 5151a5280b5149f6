import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { ModerationAction } from '@domain/community/moderation';

export interface LoggedAction {
  action: ModerationAction | 'grantModerator' | 'revokeModerator' | 'liftSuspension';
  /** The fan it concerns. */
  userId: string;
  /** Null for the operator's commands. */
  moderatorId: string | null;
  commentId: string | null;
}

/** A new `moderationLog` document. Commit it together with the change that it records. */
export function logDocument(
  db: Firestore,
  logged: LoggedAction,
  now: Date,
): { ref: DocumentReference; data: LoggedAction & { createdAt: string } } {
  return {
    ref: db.collection('moderationLog').doc(),
    data: { ...logged, createdAt: now.toISOString() },
  };
}
