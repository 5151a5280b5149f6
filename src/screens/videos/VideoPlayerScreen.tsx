import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Video } from '@domain/videos/video';
import { watchUrl } from '@domain/videos/youTubeLinks';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ScrollingEmptyState } from '@/components/EmptyState';
import { MarkLoader } from '@/components/MarkLoader';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { TimeAgo } from '@/components/TimeAgo';
import { PlayerStage } from '@/components/videos/PlayerStage';
import { VideoGrid } from '@/components/videos/VideoGrid';
import { YouTubeCredit } from '@/components/videos/YouTubeCredit';
import { commonStrings } from '@/i18n/en/common';
import { screenTitles } from '@/i18n/en/navigation';
import { videosStrings as strings } from '@/i18n/en/videos';
import type { ScreenProps } from '@/navigation/routes';
import { findVideo, listedVideo, useVideosStore, type VideoLookup } from '@/store/videosStore';
import { spacing } from '@/theme';
import { openExternally } from '@/utils/links';

const SUGGESTIONS = 12;

interface NowPlayingProps {
  video: Video;
  onPlay: (videoId: string) => void;
}

function NowPlaying({ video, onPlay }: NowPlayingProps): ReactNode {
  const videos = useVideosStore((state) => state.videos);
  const others = videos.filter(({ id }) => id !== video.id).slice(0, SUGGESTIONS);
  const header = (
    <>
      <PlayerStage video={video} />
      <View style={styles.below}>
        <View style={styles.words}>
          <AppText variant="heading">{video.title}</AppText>
          <AppText variant="detail" ink="muted">
            {video.channelName} · <TimeAgo time={video.publishedAt} />
          </AppText>
        </View>
        <Button
          compact
          variant="tinted"
          icon="logo-youtube"
          label={strings.watchOnYouTube}
          onPress={() => openExternally(watchUrl(video.id))}
        />
        {others.length > 0 && <SectionHeading title={strings.moreVideos} />}
      </View>
    </>
  );
  return (
    <VideoGrid
      data={others}
      onPlay={onPlay}
      ListHeaderComponent={header}
      ListFooterComponent={YouTubeCredit}
    />
  );
}

export function VideoPlayerScreen({ navigation, route }: ScreenProps<'VideoPlayer'>): ReactNode {
  const { videoId } = route.params;
  const [found, setFound] = useState<VideoLookup | undefined>(() => listedVideo(videoId));
  const lookUp = useCallback(() => void findVideo(videoId).then(setFound), [videoId]);
  useEffect(lookUp, [lookUp]);

  return (
    <Screen title={screenTitles.VideoPlayer}>
      {found === undefined && <MarkLoader />}
      {found === 'failed' && (
        <ScrollingEmptyState
          icon="videocam-off-outline"
          tone="warning"
          title={strings.unavailable}
          action={{ label: commonStrings.retry, onPress: lookUp }}
        />
      )}
      {found === 'gone' && (
        <ScrollingEmptyState
          icon="videocam-off-outline"
          title={strings.goneTitle}
          action={{ label: strings.allVideos, onPress: () => navigation.popTo('Videos') }}
        />
      )}
      {typeof found === 'object' && (
        <NowPlaying
          video={found}
          onPlay={(id) => navigation.replace('VideoPlayer', { videoId: id })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  below: { alignItems: 'flex-start', gap: spacing.lg, padding: spacing.lg },
  words: { alignSelf: 'stretch', gap: spacing.xs },
});
