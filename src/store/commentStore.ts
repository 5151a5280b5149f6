import * as v from 'valibot';
import { create } from 'zustand';
import type { User } from '@domain/accounts/user';
import { commentBody, commentFault, type Comment } from '@domain/community/comments';
import type { ReportReason } from '@domain/community/moderation';
import { IsoTimeSchema, SECOND } from '@domain/time';
import { commentStrings } from '@/i18n/en/community';
import { sendComment, sendDeletion, sendReport } from '@/services/community/comments';
import type { OutboxKind } from '@/services/outbox/Outbox';
import { randomId } from '@/services/randomId';
import { blockUser } from './blockStore';
import { askToConfirm } from './confirmStore';
import { appendToDraft, getDraft, submitDraft } from './draftStore';
import { outbox } from './outboxStore';
import { requirePoster } from './posting';
import { useSessionStore } from './sessionStore';
import { showFailure } from './showFailure';
import { showError, showToast } from './toastStore';

const LISTENER_LAG_MS = 15 * SECOND;

const QueuedCommentSchema = v.object({
  id: v.string(),
  clusterId: v.string(),
  body: v.string(),
  createdAt: IsoTimeSchema,
});
type QueuedComment = v.InferOutput<typeof QueuedCommentSchema>;

interface CommentState {
  /** They have left the queue, and stay on screen while the thread's listener catches up. */
  justSent: readonly Comment[];
}

export const useCommentStore = create<CommentState>(() => ({ justSent: [] }));

function forgetSent(commentId: string): void {
  useCommentStore.setState(({ justSent }) => ({
    justSent: justSent.filter(({ id }) => id !== commentId),
  }));
}

/** The name is the author's present one, which is the only one that the rules accept. */
export function signedBy(author: User, queued: QueuedComment): Comment {
  return {
    ...queued,
    authorId: author.id,
    authorName: author.displayName,
    status: 'visible',
    reportCount: 0,
  };
}

export const commentKind: OutboxKind<QueuedComment> = {
  name: 'comment',
  schema: QueuedCommentSchema,
  async send(queued, uid) {
    const { user } = useSessionStore.getState();
    if (user?.id !== uid) throw new Error('The author is not signed in.');
    const comment = signedBy(user, queued);
    if (!(await sendComment(comment))) return;
    useCommentStore.setState(({ justSent }) => ({ justSent: [...justSent, comment] }));
    setTimeout(() => forgetSent(comment.id), LISTENER_LAG_MS);
  },
  onRefused({ clusterId, body }, reason) {
    showError(commentStrings.refused(reason));
    return appendToDraft(clusterId, body);
  },
};

/** Queues the story's draft as a comment, after sign-in if need be. */
export async function postDraft(clusterId: string): Promise<void> {
  if (!(await requirePoster(commentStrings.signInToPost))) return;
  const body = commentBody(getDraft(clusterId));
  if (commentFault(body)) return;
  const queued = { id: randomId(), clusterId, body, createdAt: new Date().toISOString() };
  await submitDraft(clusterId, () => outbox.enqueue(commentKind, queued));
}

export async function deleteComment({ id }: Comment): Promise<void> {
  if (!(await requirePoster(commentStrings.signInToPost))) return;
  if (!(await askToConfirm({ ...commentStrings.confirmDelete, destructive: true }))) return;
  try {
    await sendDeletion(id);
    forgetSent(id);
    showToast(commentStrings.deleted);
  } catch (error) {
    showFailure(error);
  }
}

/** A fan who was signed out may turn out to be the comment's author. */
async function requireOtherFan(comment: Comment, signInReason: string): Promise<User | null> {
  const user = await requirePoster(signInReason);
  if (user?.id !== comment.authorId) return user;
  showError(commentStrings.ownComment);
  return null;
}

export async function reportComment(comment: Comment, reason: ReportReason): Promise<void> {
  const user = await requireOtherFan(comment, commentStrings.signInToReport);
  if (!user) return;
  try {
    const isFirst = await sendReport(comment.id, user.id, reason);
    showToast(isFirst ? commentStrings.reported : commentStrings.alreadyReported);
  } catch (error) {
    showFailure(error);
  }
}

export async function blockAuthor(comment: Comment): Promise<void> {
  if (await requireOtherFan(comment, commentStrings.signInToBlock)) {
    blockUser(comment.authorId, comment.authorName);
  }
}
