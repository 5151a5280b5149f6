import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { Video } from '@domain/videos/video';
import { watchUrl } from '@domain/videos/youTubeLinks';
import { videosStrings as strings } from '@/i18n/en/videos';
import { radius, spacing, themedStyles, typography } from '@/theme';
import { openExternally } from '@/utils/links';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { cardStyle } from '../Surface';
import { TimeAgo } from '../TimeAgo';
import { Touchable } from '../Touchable';
import { videoLength } from './videoLength';

const TITLE_LINES = 2;

interface VideoCardProps {
  video: Video;
  onPlay: (videoId: string) => void;
}

export function VideoCard({ video, onPlay }: VideoCardProps): ReactNode {
  const styles = useStyles();
  const { id, title, channelName, thumbnailUrl, embeddable } = video;
  const length = videoLength(video);
  const live = video.broadcast === 'live';
  const minHeight = TITLE_LINES * typography.control.lineHeight * useWindowDimensions().fontScale;

  return (
    <Touchable
      onPress={() => (embeddable ? onPlay(id) : openExternally(watchUrl(id)))}
      style={styles.card}
    >
      <View style={styles.picture}>
        <Icon name="play-circle" size={32} ink="outline" />
        {thumbnailUrl ? (
          <Image
            source={thumbnailUrl}
            recyclingKey={id}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        {!embeddable && (
          <View role="img" aria-label={strings.opensElsewhere} style={styles.outward}>
            <Icon name="arrow-up" size={14} ink="onMasthead" />
          </View>
        )}
        {length ? (
          <View style={[styles.length, live && styles.live]}>
            <AppText variant="pill" ink={live ? 'onDanger' : 'onMasthead'}>
              {length}
            </AppText>
          </View>
        ) : null}
      </View>
      <View style={styles.words}>
        <AppText
          variant="control"
          numberOfLines={TITLE_LINES}
          style={[styles.title, { minHeight }]}
        >
          {title}
        </AppText>
        <AppText variant="detail" ink="muted" numberOfLines={1}>
          {channelName}
        </AppText>
        <AppText variant="detail" ink="muted" numberOfLines={1}>
          <TimeAgo time={video.publishedAt} />
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => {
  const badge = {
    position: 'absolute',
    right: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.stage,
  } as const;
  return {
    card: { ...cardStyle(colors), flexGrow: 1 },
    picture: {
      aspectRatio: 16 / 9,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: colors.sunken,
    },
    outward: { ...badge, top: spacing.sm, padding: 5, transform: [{ rotate: '45deg' }] },
    length: { ...badge, bottom: spacing.sm, paddingHorizontal: 7, paddingVertical: spacing.xxs },
    live: { backgroundColor: colors.danger },
    words: { padding: spacing.md, paddingTop: spacing.sm },
    title: { marginBottom: spacing.xs },
  };
});
