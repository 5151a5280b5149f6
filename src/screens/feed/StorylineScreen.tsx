import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailure } from '@/components/feed/LoadFailure';
import { NewsList } from '@/components/feed/NewsList';
import { storyRows } from '@/components/feed/rows';
import { Screen } from '@/components/Screen';
import { SkeletonCards } from '@/components/SkeletonCards';
import { feedStrings as strings } from '@/i18n/en/feed';
import { screenTitles } from '@/i18n/en/navigation';
import type { ScreenProps } from '@/navigation/routes';
import { useIsShown } from '@/navigation/useIsShown';
import { useConnectionStore } from '@/store/connectionStore';
import { useTopStories } from '@/store/topStoriesStore';
import { spacing } from '@/theme';

export function StorylineScreen({ route, navigation }: ScreenProps<'Storyline'>): ReactNode {
  const online = useConnectionStore((state) => state.online);
  const topStories = useTopStories(useIsShown());
  const storyline = topStories?.find(({ id }) => id === route.params.storylineId);
  const rows = useMemo(() => storyRows(storyline?.timeline ?? [], 'moment'), [storyline]);

  const waiting = online ? <SkeletonCards /> : <LoadFailure />;
  const gone = (
    <EmptyState
      icon="time-outline"
      title={strings.storylineGone}
      hint={strings.storylineGoneHint}
      action={{ label: strings.search, onPress: () => navigation.replace('Search') }}
    />
  );
  return (
    <Screen
      title={storyline ? strings.storylineName(storyline) : screenTitles.Storyline}
      subtitle={storyline && strings.coverage(storyline.timeline.length, storyline.sourceCount)}
    >
      <NewsList
        rows={rows}
        contentContainerStyle={styles.list}
        ListEmptyComponent={topStories ? gone : waiting}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: spacing.lg } });
