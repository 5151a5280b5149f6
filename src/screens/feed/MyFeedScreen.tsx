import { useMemo, type ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';
import type { ClusterQuery } from '@domain/news/clusterQuery';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { FollowingStrip } from '@/components/feed/FollowingStrip';
import { MastheadEdge } from '@/components/feed/MastheadEdge';
import { QueriedStories } from '@/components/feed/QueriedStories';
import { useListControl } from '@/components/feed/useListControl';
import { IconButton } from '@/components/IconButton';
import { Masthead } from '@/components/Masthead';
import { MastheadScreen } from '@/components/MastheadScreen';
import { FollowChips } from '@/components/story/FollowChips';
import { feedStrings as strings } from '@/i18n/en/feed';
import { screenTitles } from '@/i18n/en/navigation';
import type { ScreenProps } from '@/navigation/routes';
import { useFollowStore } from '@/store/followStore';
import { useTopicsInTheNews } from '@/store/useOfferedTopics';

export function MyFeedScreen({ navigation }: ScreenProps<'MyFeed'>): ReactNode {
  const topicIds = useFollowStore(useShallow(({ follows }) => [...follows.keys()].sort()));
  const control = useListControl(
    useMemo<ClusterQuery>(() => ({ kind: 'topics', topicIds }), [topicIds]),
  );
  const following = topicIds.length > 0;
  const openTopics = { label: strings.openTopics, onPress: () => navigation.navigate('Topics') };

  const header = (
    <Masthead
      title={screenTitles.MyFeed}
      subtitle={strings.myFeedTagline}
      actions={
        following && (
          <IconButton
            variant="glass"
            icon="refresh"
            label={strings.refresh}
            onPress={control.refreshNow}
          />
        )
      }
    >
      {following && (
        <MastheadEdge collapsible>
          <FollowingStrip count={topicIds.length} onPress={openTopics.onPress} />
        </MastheadEdge>
      )}
    </Masthead>
  );
  const empty = (
    <EmptyState
      icon="star-outline"
      title={following ? strings.myFeedQuiet : strings.myFeedEmpty}
      hint={following ? strings.myFeedQuietHint : strings.myFeedEmptyHint}
      action={openTopics}
    >
      <Suggestions />
    </EmptyState>
  );

  return (
    <MastheadScreen>
      <QueriedStories
        control={control}
        header={header}
        empty={empty}
        unreachable={following ? undefined : empty}
      />
    </MastheadScreen>
  );
}

function Suggestions(): ReactNode {
  const topics = useTopicsInTheNews();
  if (topics.length === 0) return null;
  return (
    <>
      <AppText variant="control" ink="muted">
        {strings.inTheNews}
      </AppText>
      <FollowChips centered topics={topics} />
    </>
  );
}
