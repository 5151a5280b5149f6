import { counted } from './common';

export const storyStrings = {
  breaking: 'Breaking',
  moreSources: (count: number): string => `+${counted(count, 'source')}`,
  sources: (count: number): string => counted(count, 'source'),
  comments: (count: number): string => counted(count, 'comment'),
  actions: 'Story actions',
  save: 'Save',
  saved: 'Saved',
  unsave: 'Remove from Saved',
  share: 'Share',
  linkCopied: 'Link copied',
  shareFailed: 'Couldn’t share this story.',
  followTopics: 'Follow topics',
  follow: (topic: string): string => `Follow ${topic}`,
  storiesOn: (topic: string): string => `Stories on ${topic}`,
  noTopics: 'No player or subject is named in this story.',
  allTopics: 'Browse all topics',
  blockSource: 'Block this source',

  openOriginal: 'Open original',
  pageFailed: 'Couldn’t load this page',
  pageFailedHint: 'The site didn’t answer. Try again, or open it in your browser.',
  pageOffline: 'The full story needs a connection',
  pageOfflineHint: 'It will load when you’re back online.',
  missing: 'This story is no longer available',
  missingHint: 'The link may be old or mistyped.',
};
