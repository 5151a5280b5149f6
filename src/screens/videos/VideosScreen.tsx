import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { PullToRefresh } from '@/components/feed/PullToRefresh';
import { MarkLoader } from '@/components/MarkLoader';
import { Masthead } from '@/components/Masthead';
import { MastheadScreen } from '@/components/MastheadScreen';
import { SkeletonCards } from '@/components/SkeletonCards';
import { RetryNotice } from '@/components/videos/RetryNotice';
import { VideoGrid } from '@/components/videos/VideoGrid';
import { YouTubeCredit } from '@/components/videos/YouTubeCredit';
import { commonStrings } from '@/i18n/en/common';
import { screenTitles } from '@/i18n/en/navigation';
import { videosStrings as strings } from '@/i18n/en/videos';
import type { ScreenProps } from '@/navigation/routes';
import { useCatalogueStore } from '@/store/catalogueStore';
import { showError } from '@/store/toastStore';
import {
  areUnavailable,
  checkVideos,
  followVideos,
  loadMoreVideos,
  useVideosStore,
} from '@/store/videosStore';
import { useWhileVisible } from '@/navigation/useWhileVisible';

/** A retry that changes nothing on screen must still be seen to have happened. */
async function retry(): Promise<void> {
  await checkVideos();
  if (areUnavailable(useVideosStore.getState())) showError(strings.stillUnavailable);
}

function NoVideos(): ReactNode {
  const state = useVideosStore();
  if (state.check === 'pending') return <SkeletonCards />;
  if (state.fault === 'unconfigured') {
    return (
      <EmptyState
        icon="videocam-outline"
        title={strings.unconfiguredTitle}
        hint={strings.unconfiguredHint}
      />
    );
  }
  return areUnavailable(state) ? (
    <EmptyState
      icon="videocam-off-outline"
      tone="warning"
      title={strings.unavailable}
      action={{ label: commonStrings.retry, onPress: retry }}
    />
  ) : (
    <EmptyState
      icon="videocam-outline"
      title={strings.emptyTitle}
      hint={strings.emptyHint}
      action={{ label: strings.checkAgain, onPress: retry }}
    />
  );
}

export function VideosScreen({ navigation }: ScreenProps<'Videos'>): ReactNode {
  useWhileVisible(followVideos);
  const team = useCatalogueStore((state) => state.catalogue?.team);
  const state = useVideosStore();
  const { videos, paging } = state;
  const [refreshing, setRefreshing] = useState(false);
  const listed = videos.length > 0;

  const refreshVideos = (): void => {
    setRefreshing(true);
    void checkVideos().then(() => setRefreshing(false));
  };

  return (
    <MastheadScreen>
      <VideoGrid
        data={videos}
        onPlay={(videoId) => navigation.navigate('VideoPlayer', { videoId })}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refreshVideos} />}
        onEndReached={loadMoreVideos}
        onEndReachedThreshold={0.5}
        ListHeaderComponent={
          <>
            <Masthead title={screenTitles.Videos} subtitle={strings.subtitle(team?.nickname)} />
            {listed && areUnavailable(state) && <RetryNotice onRetry={retry} />}
          </>
        }
        ListEmptyComponent={NoVideos}
        ListFooterComponent={
          <>
            {paging === 'loading' && <MarkLoader size={28} />}
            {paging === 'failed' && <RetryNotice onRetry={loadMoreVideos} />}
            {listed && <YouTubeCredit />}
          </>
        }
      />
    </MastheadScreen>
  );
}
