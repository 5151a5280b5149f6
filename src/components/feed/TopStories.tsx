import { useMemo, type ReactNode } from 'react';
import { feedStrings as strings } from '@/i18n/en/feed';
import { useIsShown } from '@/navigation/useIsShown';
import { useConnectionStore } from '@/store/connectionStore';
import { setFeedView } from '@/store/feedViewStore';
import { useHasStorylines, useTopStories } from '@/store/topStoriesStore';
import { EmptyState } from '../EmptyState';
import { SkeletonCards } from '../SkeletonCards';
import { AllStoriesHidden } from './AllStoriesHidden';
import { FeedMasthead } from './FeedMasthead';
import { LoadFailure } from './LoadFailure';
import { NewsList } from './NewsList';
import type { Row } from './rows';

export function TopStories(): ReactNode {
  const topStories = useTopStories(useIsShown());
  const hasStorylines = useHasStorylines();
  const online = useConnectionStore((state) => state.online);
  const rows = useMemo(
    () =>
      (topStories ?? []).map((topStory): Row => ({
        key: topStory.id,
        type: 'storyline',
        topStory,
      })),
    [topStories],
  );

  const waiting = online ? <SkeletonCards /> : <LoadFailure />;
  const empty = hasStorylines ? (
    <AllStoriesHidden />
  ) : (
    <EmptyState
      icon="flame-outline"
      title={strings.topEmpty}
      hint={strings.topEmptyHint}
      action={{ label: strings.showLatest, onPress: () => setFeedView({ order: 'latest' }) }}
    />
  );
  return (
    <NewsList
      rows={rows}
      ListHeaderComponent={<FeedMasthead />}
      ListEmptyComponent={topStories ? empty : waiting}
    />
  );
}
