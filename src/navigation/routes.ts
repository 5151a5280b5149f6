import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type ScreenParams = {
  Feed: undefined;
  MyFeed: undefined;
  Scores: undefined;
  Videos: undefined;
  More: undefined;
  Article: { clusterId: string; articleId?: string };
  Comments: { clusterId: string };
  Topics: undefined;
  TopicStories: { topicId: string };
  Storyline: { storylineId: string };
  Search: undefined;
  VideoPlayer: { videoId: string };
  Saved: undefined;
  BlockedSources: undefined;
  BlockedUsers: undefined;
  Muted: undefined;
  Notifications: undefined;
  RemoveAds: undefined;
  Feedback: { about?: 'ad' } | undefined;
  Moderation: undefined;
  SourceHealth: undefined;
  Jobs: undefined;
  FeedbackInbox: undefined;
};

export type ScreenName = keyof ScreenParams;
/** The screens that open without being told what to show. */
export type PlainScreenName = {
  [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export type TabName = 'FeedTab' | 'MyFeedTab' | 'ScoresTab' | 'VideosTab' | 'MoreTab';
export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;

type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams, TabParams, ScreenParams {}
  }
}
