import { MAX_COMMENT_LENGTH, type CommentStatus } from '@domain/community/comments';
import {
  SUSPENSION_DAYS,
  type HoldReason,
  type ModerationAction,
  type ReportReason,
} from '@domain/community/moderation';
import type { TagType } from '@domain/tags';
import { counted, formatCount } from './common';

const day = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

const tagNames: Record<TagType, string> = {
  like: 'Like',
  must_read: 'Must read',
  rumor: 'Rumor',
  biased: 'Biased',
  outdated: 'Outdated',
};

const reportReasons: Record<ReportReason, { label: string; detail: string }> = {
  spam: { label: 'Spam', detail: 'Ads, scams or the same thing over and over' },
  abuse: { label: 'Abuse', detail: 'Insults, hate or threats' },
  offtopic: { label: 'Off topic', detail: 'Nothing to do with the story or the team' },
  other: { label: 'Other', detail: 'Something else that breaks the community terms' },
};

export const tagStrings = {
  withCount: (type: TagType, count: number): string =>
    count > 0 ? `${tagNames[type]} ${formatCount(count)}` : tagNames[type],
  signInToTag: 'Sign in to tag this story.',
  refused: (reason: string): string => `Your tag was undone. ${reason}`,
};

export const commentStrings = {
  openStory: (headline: string): string => `Open the story: ${headline}`,
  showEarlier: 'Show earlier comments',
  jumpToLatest: 'Jump to the latest comment',
  emptyTitle: 'No comments yet',
  emptyHint: 'Be the first to say what you think.',
  offlineTitle: 'Comments need a connection',
  offlineHint: 'They’ll load when you’re back. You can still write yours now.',
  failedTitle: 'Comments didn’t load',
  missingTitle: 'This story isn’t available',
  missingHint: 'Check the link, or go back for the latest.',

  field: 'Your comment',
  placeholder: 'Add a comment',
  post: 'Post',
  length: (length: number): string => `${length}/${MAX_COMMENT_LENGTH}`,
  faults: {
    tooLong: `A comment can have up to ${MAX_COMMENT_LENGTH} characters.`,
    slur: 'Slurs aren’t allowed here. Reword your comment to post it.',
  },
  signInToPost: 'Sign in to post your comment.',
  sending: 'Sending',
  waiting: 'Will send when online',
  hidden: 'Hidden from other fans',
  refused: (reason: string): string =>
    `Your comment wasn’t posted, and is kept as a draft. ${reason}`,
  pausedHint: 'A moderator found that a comment broke the community terms. You can still read.',
  keptDraft: (text: string): string => `Your draft: ${text}`,

  menu: (author: string): string => `Options for ${author}’s comment`,
  report: 'Report',
  reportDetail: 'Ask a moderator to look at it',
  reportTitle: 'Why are you reporting this?',
  reportHint: 'Its author won’t see who reported it.',
  reportReasons,
  reported: 'Reported. A moderator will take a look.',
  alreadyReported: 'You’ve already reported this comment.',
  signInToReport: 'Sign in to report this comment.',
  block: 'Block user',
  blockDetail: (author: string): string => `Stop seeing comments from ${author}`,
  signInToBlock: 'Sign in to block this user.',
  ownComment: 'That comment is your own.',
  delete: 'Delete comment',
  confirmDelete: {
    title: 'Delete your comment?',
    message: 'It goes for everyone, and can’t be brought back.',
    confirmLabel: 'Delete',
  },
  deleted: 'Comment deleted',
};

export const moderationStrings = {
  waiting: (count: number, hasMore: boolean): string =>
    `${count}${hasMore ? '+' : ''} waiting, oldest first`,
  emptyTitle: 'Nothing to review',
  emptyHint: 'Reported and held comments appear here as they come in.',
  offlineTitle: 'The queue needs a connection',
  offlineHint: 'It will load when you’re back.',
  failedTitle: 'The queue didn’t load',
  card: (author: string): string => `Comment by ${author}`,
  reports: (count: number): string => counted(count, 'report'),
  reason: (reason: ReportReason, count: number): string =>
    count > 1 ? `${reportReasons[reason].label} ×${count}` : reportReasons[reason].label,
  held: { language: 'Held for language', flood: 'Held for flooding' } satisfies Record<
    HoldReason,
    string
  >,
  status: { visible: 'Visible', hidden: 'Hidden', deleted: 'Deleted by author' } satisfies Record<
    CommentStatus,
    string
  >,
  openThread: 'Open the thread',
  actions: { dismiss: 'Dismiss', hide: 'Hide', suspend: 'Suspend' } satisfies Record<
    ModerationAction,
    string
  >,
  done: {
    dismiss: 'Dismissed',
    hide: 'Comment hidden',
    suspend: `Author suspended for ${SUSPENSION_DAYS} days`,
  } satisfies Record<ModerationAction, string>,
  confirmSuspend: (
    author: string,
    until: Date,
  ): Record<'title' | 'message' | 'confirmLabel', string> => ({
    title: `Suspend ${author} for ${SUSPENSION_DAYS} days?`,
    message: `They can’t comment or tag until ${day.format(until)}, and this comment is hidden.`,
    confirmLabel: 'Suspend',
  }),
  alreadyReviewed: 'This comment has already been reviewed.',
};
