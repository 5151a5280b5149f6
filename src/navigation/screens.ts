import type { ComponentType } from 'react';
import { ArticleScreen } from '@/screens/article/ArticleScreen';
import { BlockedSourcesScreen } from '@/screens/blocks/BlockedSourcesScreen';
import { BlockedUsersScreen } from '@/screens/blocks/BlockedUsersScreen';
import { CommentsScreen } from '@/screens/comments/CommentsScreen';
import { FeedScreen } from '@/screens/feed/FeedScreen';
import { MyFeedScreen } from '@/screens/feed/MyFeedScreen';
import { SearchScreen } from '@/screens/feed/SearchScreen';
import { StorylineScreen } from '@/screens/feed/StorylineScreen';
import { TopicStoriesScreen } from '@/screens/feed/TopicStoriesScreen';
import { FeedbackInboxScreen } from '@/screens/feedback/FeedbackInboxScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { ModerationScreen } from '@/screens/moderation/ModerationScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { MutedScreen } from '@/screens/mutes/MutedScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { RemoveAdsScreen } from '@/screens/purchases/RemoveAdsScreen';
import { SavedScreen } from '@/screens/saved/SavedScreen';
import { ScoresScreen } from '@/screens/scores/ScoresScreen';
import { JobsScreen } from '@/screens/staff/JobsScreen';
import { SourceHealthScreen } from '@/screens/staff/SourceHealthScreen';
import { TopicsScreen } from '@/screens/topics/TopicsScreen';
import { VideoPlayerScreen } from '@/screens/videos/VideoPlayerScreen';
import { VideosScreen } from '@/screens/videos/VideosScreen';
import type { ScreenName, ScreenProps } from './routes';

interface ScreenEntry<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its link, below its tab's. */
  path: string;
  /** On a tablet it takes the list's pane, and what it opens shows beside it. */
  isList?: true;
}

export const SCREENS: { [Name in ScreenName]: ScreenEntry<Name> } = {
  Feed: { component: FeedScreen, path: '', isList: true },
  MyFeed: { component: MyFeedScreen, path: '', isList: true },
  Scores: { component: ScoresScreen, path: '', isList: true },
  Videos: { component: VideosScreen, path: '', isList: true },
  More: { component: MoreScreen, path: '', isList: true },
  Article: { component: ArticleScreen, path: 'story/:clusterId' },
  Comments: { component: CommentsScreen, path: 'story/:clusterId/comments' },
  Topics: { component: TopicsScreen, path: 'topics' },
  TopicStories: { component: TopicStoriesScreen, path: 'topics/:topicId', isList: true },
  Storyline: { component: StorylineScreen, path: 'top/:storylineId', isList: true },
  Search: { component: SearchScreen, path: 'search', isList: true },
  VideoPlayer: { component: VideoPlayerScreen, path: ':videoId' },
  Saved: { component: SavedScreen, path: 'saved', isList: true },
  BlockedSources: { component: BlockedSourcesScreen, path: 'blocked-sources' },
  BlockedUsers: { component: BlockedUsersScreen, path: 'blocked-users' },
  Muted: { component: MutedScreen, path: 'muted' },
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  RemoveAds: { component: RemoveAdsScreen, path: 'remove-ads' },
  Feedback: { component: FeedbackScreen, path: 'feedback' },
  Moderation: { component: ModerationScreen, path: 'moderation' },
  SourceHealth: { component: SourceHealthScreen, path: 'source-health' },
  Jobs: { component: JobsScreen, path: 'jobs' },
  FeedbackInbox: { component: FeedbackInboxScreen, path: 'feedback-inbox' },
};
