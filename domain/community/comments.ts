import { compareText } from '../text';
import { containsSlur } from './language';

export const MAX_COMMENT_LENGTH = 1000;
export const THREAD_PAGE_SIZE = 100;

export type CommentStatus = 'visible' | 'hidden' | 'deleted';

/** `comments/{id}`. Firestore holds `createdAt` as a Timestamp, and the app as ISO text. */
export interface CommentFields<Time> {
  clusterId: string;
  authorId: string;
  authorName: string;
  body: string;
  createdAt: Time;
  status: CommentStatus;
  /** Its open reports. */
  reportCount: number;
}

export interface Comment extends CommentFields<string> {
  id: string;
}

/** Deleting leaves the document, so that a replayed post finds it and cannot bring the text back. */
export const DELETED_COMMENT = { status: 'deleted', body: '' } as const;

export type CommentFault = 'empty' | 'tooLong' | 'slur';

/** A draft as it is posted: without outer space, and with no run of blank lines to fill a screen. */
export function commentBody(draft: string): string {
  return draft
    .replace(/\r\n?/g, '\n')
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
}

export function commentFault(body: string): CommentFault | null {
  if (!/[^\s\p{Cf}\p{Cc}]/u.test(body)) return 'empty';
  if (body.length > MAX_COMMENT_LENGTH) return 'tooLong';
  return containsSlur(body) ? 'slur' : null;
}

export function oldestFirst(a: Comment, b: Comment): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

/** A comment as one fan sees it. `unsent` is theirs, and still in the queue. */
export interface ThreadRow {
  comment: Comment;
  unsent: boolean;
}

/**
 * The posted comments in order and then the unsent, each once, without those of blocked users.
 * Of two posted copies the later in the list is the truer.
 */
export function threadRows(
  posted: readonly Comment[],
  unsent: readonly Comment[],
  blockedUsers: Pick<ReadonlySet<string>, 'has'>,
): ThreadRow[] {
  const byId = new Map(posted.map((comment) => [comment.id, comment]));
  return [...[...byId.values()].sort(oldestFirst), ...unsent.filter(({ id }) => !byId.has(id))]
    .filter(({ authorId }) => !blockedUsers.has(authorId))
    .map((comment) => ({ comment, unsent: !byId.has(comment.id) }));
}
