import type { IconName } from '@/components/Icon';
import type { ScreenName, TabName } from './routes';

export interface Tab {
  name: TabName;
  path: string;
  icon: IconName;
  activeIcon: IconName;
  /** The screens of its stack, starting with its first. */
  screens: readonly [ScreenName, ...ScreenName[]];
  /** What opens beside its list on a tablet. A tab without it takes the full width. */
  beside?: 'stories' | 'settings';
}

const READING = ['Article', 'Comments', 'Topics', 'TopicStories', 'RemoveAds', 'Feedback'] as const;

export const TABS: readonly Tab[] = [
  {
    name: 'FeedTab',
    path: '',
    icon: 'newspaper-outline',
    activeIcon: 'newspaper',
    screens: ['Feed', 'Search', 'Storyline', ...READING],
    beside: 'stories',
  },
  {
    name: 'MyFeedTab',
    path: 'my-feed',
    icon: 'star-outline',
    activeIcon: 'star',
    screens: ['MyFeed', ...READING],
    beside: 'stories',
  },
  {
    name: 'ScoresTab',
    path: 'scores',
    icon: 'american-football-outline',
    activeIcon: 'american-football',
    screens: ['Scores'],
  },
  {
    name: 'VideosTab',
    path: 'videos',
    icon: 'play-circle-outline',
    activeIcon: 'play-circle',
    screens: ['Videos', 'VideoPlayer'],
  },
  {
    name: 'MoreTab',
    path: 'more',
    icon: 'ellipsis-horizontal-circle-outline',
    activeIcon: 'ellipsis-horizontal-circle',
    screens: [
      'More',
      'Saved',
      'BlockedSources',
      'BlockedUsers',
      'Muted',
      'Notifications',
      'Moderation',
      'SourceHealth',
      'Jobs',
      'FeedbackInbox',
      ...READING,
    ],
    beside: 'settings',
  },
];
