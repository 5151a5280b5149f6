import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Story } from '@domain/news/story';
import { radius, spacing, themedStyles } from '@/theme';
import { StoryCard } from '../story/StoryCard';

const DOT = 12;

interface TimelineMomentProps {
  story: Story;
}

/** A story on a storyline's rail. */
export function TimelineMoment({ story }: TimelineMomentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.moment}>
      <View style={styles.rail} />
      <View style={[styles.dot, story.cluster.breaking && styles.breaking]} />
      <StoryCard story={story} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  moment: { paddingLeft: spacing.xl },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg + DOT / 2 - 1,
    width: 2,
    backgroundColor: colors.hairline,
  },
  dot: {
    position: 'absolute',
    top: spacing.lg + 3,
    left: spacing.lg,
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  breaking: { backgroundColor: colors.danger },
}));
