import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Story } from '@domain/news/story';
import { radius, spacing } from '@/theme';
import { Touchable } from '../Touchable';
import { Byline } from './Byline';
import { Headline } from './Headline';
import { useStoryPresses } from './StoryHandlers';
import { Thumbnail } from './Thumbnail';

interface StorySummaryProps {
  story: Story;
}

/** The pressable top of a card. Without a picture, text fills the width. */
export function StorySummary({ story }: StorySummaryProps): ReactNode {
  const presses = useStoryPresses(story);
  return (
    <Touchable {...presses} style={styles.summary}>
      <View style={styles.words}>
        <Byline article={story.lead} />
        <Headline story={story} />
      </View>
      <Thumbnail url={story.imageUrl} size={84} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: spacing.xs },
});
