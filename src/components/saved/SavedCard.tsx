import { useNavigation } from '@react-navigation/native';
import { memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SavedStory } from '@domain/library/savedStory';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/components/story/Thumbnail';
import { cardStyle, getSelectedCardStyle } from '@/components/Surface';
import { SwipeRow } from '@/components/SwipeRow';
import { TimeAgo } from '@/components/TimeAgo';
import { Touchable } from '@/components/Touchable';
import { savedStrings } from '@/i18n/en/library';
import { OpenClusterContext } from '@/navigation/paneContexts';
import { removeSaved } from '@/store/savedStore';
import { useThumbnailUrl } from '@/store/thumbnailStore';
import { radius, sizes, spacing, themedStyles } from '@/theme';

interface SavedCardProps {
  story: SavedStory;
}

export const SavedCard = memo(function SavedCard({ story }: SavedCardProps): ReactNode {
  const { clusterId, articleId, cachedTitle, sourceName, summary, publishedAt } = story;
  const styles = useStyles();
  const navigation = useNavigation();
  const isOpen = useContext(OpenClusterContext) === clusterId;
  const pictureUrl = useThumbnailUrl(story);
  const remove = (): void => removeSaved(clusterId);
  const swipe = {
    icon: 'trash',
    label: savedStrings.remove,
    ground: 'danger',
    onTrigger: remove,
  } as const;

  return (
    <View style={styles.slot}>
      <SwipeRow onLeft={swipe} onRight={swipe} rounded={radius.card}>
        <View role="article" style={[styles.card, isOpen && styles.open]}>
          <Touchable
            onPress={() => navigation.navigate('Article', { clusterId, articleId })}
            style={styles.story}
          >
            <AppText variant="detail" ink="muted" numberOfLines={1} style={styles.byline}>
              <AppText variant="detailStrong" ink="muted">
                {sourceName}
              </AppText>
              {' · '}
              <TimeAgo time={publishedAt} />
            </AppText>
            <View style={styles.body}>
              <View style={styles.words}>
                <AppText variant="headline" numberOfLines={3}>
                  {cachedTitle}
                </AppText>
                {summary ? (
                  <AppText variant="detail" ink="muted" numberOfLines={2}>
                    {summary}
                  </AppText>
                ) : null}
              </View>
              <Thumbnail url={pictureUrl} size={68} />
            </View>
          </Touchable>
          <IconButton
            icon="bookmark"
            ink="brand"
            label={savedStrings.removeStory(cachedTitle)}
            onPress={remove}
            style={styles.remove}
          />
        </View>
      </SwipeRow>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  slot: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: cardStyle(colors),
  open: getSelectedCardStyle(colors),
  story: { gap: 10, padding: spacing.lg, paddingTop: 14 },
  byline: { marginRight: sizes.target - spacing.sm },
  body: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
  remove: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
}));
