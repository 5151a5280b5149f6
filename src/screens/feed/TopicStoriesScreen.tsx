import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClusterQuery } from '@domain/news/clusterQuery';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { QueriedStories } from '@/components/feed/QueriedStories';
import { useListControl } from '@/components/feed/useListControl';
import { Screen } from '@/components/Screen';
import { feedStrings as strings } from '@/i18n/en/feed';
import { screenTitles } from '@/i18n/en/navigation';
import type { ScreenProps } from '@/navigation/routes';
import { useCatalogueStore } from '@/store/catalogueStore';
import { toggleFollow, useFollowStore } from '@/store/followStore';
import { toggleTopicMute, useMuteStore } from '@/store/muteStore';
import { spacing } from '@/theme';

export function TopicStoriesScreen({ route }: ScreenProps<'TopicStories'>): ReactNode {
  const { topicId } = route.params;
  const topic = useCatalogueStore(({ topics }) => topics.get(topicId));
  const followed = useFollowStore(({ follows }) => follows.has(topicId));
  const muted = useMuteStore(({ mutes }) => mutes.topicIds.includes(topicId));
  // A muted topic's stories would all be hidden, so none are read.
  const query = useMemo<ClusterQuery>(
    () => ({ kind: 'topics', topicIds: muted ? [] : [topicId] }),
    [topicId, muted],
  );
  const control = useListControl(query);

  const toolbar = topic && (
    <View style={styles.toolbar}>
      <ChipRow>
        <Chip
          label={followed ? strings.followed : strings.follow}
          icon={followed ? 'checkmark' : 'add'}
          selected={followed}
          onPress={() => toggleFollow(topicId)}
        />
        <Chip
          label={muted ? strings.muted : strings.mute}
          icon="volume-mute-outline"
          selected={muted}
          onPress={() => toggleTopicMute(topicId)}
        />
      </ChipRow>
    </View>
  );
  const empty = muted ? (
    <EmptyState
      icon="volume-mute-outline"
      title={strings.topicMuted}
      hint={strings.topicMutedHint}
    />
  ) : (
    <EmptyState icon="newspaper-outline" title={strings.topicQuiet} />
  );

  return (
    <Screen title={topic?.name ?? screenTitles.TopicStories} toolbar={toolbar}>
      <QueriedStories
        control={control}
        header={<View style={styles.gap} />}
        empty={empty}
        unreachable={muted ? empty : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  gap: { height: spacing.lg },
});
