import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Story } from '@domain/news/story';
import { storyStrings } from '@/i18n/en/story';
import { radius, spacing, useIsCramped } from '@/theme';
import { Pill } from '../Pill';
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
  const cramped = useIsCramped();
  return (
    <Touchable {...presses} style={styles.summary}>
      <View style={styles.words}>
        {story.cluster.breaking && (
          <View style={styles.flag}>
            <Pill tone="alarm" label={storyStrings.breaking} />
          </View>
        )}
        <Byline article={story.lead} />
        <Headline story={story} />
      </View>
      <Thumbnail url={story.imageUrl} size={cramped ? 60 : 84} />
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
  flag: { alignItems: 'flex-start' },
  words: { flex: 1, gap: spacing.xs },
});
