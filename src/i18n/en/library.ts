import { MAX_MUTED_WORD_LENGTH, MAX_MUTED_WORDS, type MutedWordFault } from '@domain/library/mutes';
import { counted, formatCount } from './common';

const day = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export const libraryStrings = {
  saved: 'Saved for later',
  alreadySaved: 'Already in Saved',
  removed: 'Removed from Saved',
  blocked: (name: string): string => `Blocked ${name}`,
  unblocked: (name: string): string => `Unblocked ${name}`,
  muted: (name: string): string => `Muted ${name}`,
  unmuted: (name: string): string => `Unmuted ${name}`,
  paused: (until: string): string => `Posting paused until ${day.format(new Date(until))}`,
  refused: 'The server didn’t accept it.',
  undone: (reason: string): string => `Your change was undone. ${reason}`,
  storageFailed: {
    write: 'Couldn’t store that on this device. Free up some space and try again.',
    read: 'Some of your data on this device couldn’t be read. Try restarting the app.',
  },
};

export const topicStrings = {
  search: 'Search players and subjects',
  following: (count: number): string => `Following ${formatCount(count)}`,
  filters: { following: 'Following', player: 'Players', subject: 'Subjects' },
  follow: 'Follow',
  notify: 'Notify',
  followTopic: (name: string): string => `Follow ${name}`,
  notifyTopic: (name: string): string => `Notify me about ${name}`,
  opensStories: 'Opens its stories',
  retired: 'No longer covered',
  noMatch: (query: string): string => `No topics match “${query}”`,
  noMatchHint: 'Try part of a name, or a subject such as injuries.',
  noneFollowed: 'You don’t follow any topics yet',
  noneFollowedHint: 'Stories about the topics you follow gather in My Feed.',
  showAll: 'Show all topics',
  none: 'No topics yet',
  noneHint: 'Players and subjects appear here once the team is set up.',
  offline: 'Topics need a connection',
  offlineHint: 'They load by themselves when you’re back online, and then stay on this device.',
};

export const savedStrings = {
  count: (count: number): string => counted(count, 'story', 'stories'),
  remove: 'Remove',
  removeStory: (title: string): string => `Remove from Saved: ${title}`,
  empty: 'No saved stories yet',
  emptyHint: 'Press and hold any story, then tap Save. It stays here, even offline.',
  browse: 'Browse the Feed',
};

export const blockStrings = {
  unblock: 'Unblock',
  unblockName: (name: string): string => `Unblock ${name}`,
  sources: {
    effect: 'These sources’ stories stay out of your feeds and alerts.',
    empty: 'No blocked sources',
    emptyHint:
      'To stop seeing an outlet, press and hold one of its stories and choose “Block this source”.',
  },
  users: {
    effect: 'You don’t see these fans’ comments. They aren’t told.',
    empty: 'No blocked users',
    emptyHint: 'To stop seeing someone’s comments, choose “Block user” from the menu beside one.',
  },
  signInTitle: 'Sign in to see who you’ve blocked',
  signInHint: 'Blocked users are kept with your account.',
  signIn: 'Sign in',
  signInReason: 'Sign in to manage the users you’ve blocked.',
};

export const muteStrings = {
  effect: 'Muted stories stay out of your feeds, searches and alerts.',
  sets: {
    betting: { label: 'Betting', detail: 'Odds, parlays, prop bets and sportsbook offers' },
  },
  mute: 'Mute',
  muteName: (name: string): string => `Mute ${name}`,
  unmute: 'Unmute',
  unmuteName: (name: string): string => `Unmute ${name}`,
  words: 'Words',
  wordLabel: 'Word or phrase',
  wordExample: 'For example, mock draft',
  wordHint: 'Matches whole words in headlines, and their plurals.',
  wordFaults: {
    empty: 'Type a word with at least one letter or number.',
    tooLong: `Use at most ${MAX_MUTED_WORD_LENGTH} characters.`,
    duplicate: 'That’s already muted.',
    tooMany: `You can mute up to ${MAX_MUTED_WORDS} words. Unmute one first.`,
  } satisfies Record<MutedWordFault, string>,
  topics: 'Topics',
  findTopic: 'Find a topic to mute',
};
