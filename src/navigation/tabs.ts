import type { IconName } from '@/components/Icon';
import type { ScreenName, TabName } from './routes';

export interface Tab {
  name: TabName;
  path: string;
  icon: IconName;
  activeIcon: IconName;
  /** The screens of its stack, starting with its first. */
  screens: readonly [ScreenName, ...ScreenName[]];
  /** On a tablet, what it opens shows beside its list. Other tabs take the full width. */
  twoPanes?: true;
}

const READING = ['Article', 'Comments', 'Topics', 'TopicStories', 'RemoveAds', 'Feedback'] as const;

export const TABS: readonly Tab[] = [
  {
    name: 'FeedTab',
    path: '',
    icon: 'newspaper-outline',
    activeIcon: 'newspaper',
    screens: ['Feed', 'Search', 'Storyline', ...READING],
    twoPanes: true,
  },
  {
    name: 'MyFeedTab',
    path: 'my-feed',
    icon: 'star-outline',
    activeIcon: 'star',
    screens: ['MyFeed', ...READING],
    twoPanes: true,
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
    twoPanes: true,
  },
];
