import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Story } from '@domain/news/story';
import { radius, spacing, themedStyles } from '@/theme';
import { Touchable } from '../Touchable';
import { Byline } from './Byline';
import { Headline } from './Headline';
import { useStoryPresses } from './StoryHandlers';

interface StorySummaryProps {
  story: Story;
}

/** The pressable top of a card. Without a picture, or with one that fails, text fills the width. */
export function StorySummary({ story }: StorySummaryProps): ReactNode {
  const styles = useStyles();
  const presses = useStoryPresses(story);
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  const { imageUrl } = story;
  return (
    <Touchable {...presses} style={styles.summary}>
      <View style={styles.words}>
        <Byline article={story.lead} />
        <Headline story={story} />
      </View>
      {imageUrl !== null && imageUrl !== brokenUrl && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          onError={() => setBrokenUrl(imageUrl)}
          style={styles.picture}
        />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: spacing.xs },
  picture: { width: 84, height: 84, borderRadius: radius.field, backgroundColor: colors.sunken },
}));
