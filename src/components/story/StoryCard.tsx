import { memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Story } from '@domain/news/story';
import { OpenClusterContext } from '@/navigation/paneContexts';
import { spacing, themedStyles } from '@/theme';
import { cardStyle, getSelectedCardStyle } from '../Surface';
import { StoryFooter } from './StoryFooter';
import { StorySummary } from './StorySummary';

interface StoryCardProps {
  story: Story;
  counts?: boolean;
  above?: ReactNode;
  below?: ReactNode;
}

export const StoryCard = memo(function StoryCard({
  story,
  counts,
  above,
  below,
}: StoryCardProps): ReactNode {
  const styles = useStyles();
  const open = useContext(OpenClusterContext) === story.cluster.id;
  return (
    <View role="article" style={[styles.card, open && styles.open]}>
      {above}
      <StorySummary story={story} />
      <StoryFooter story={story} counts={counts} />
      {below}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { ...cardStyle(colors), marginHorizontal: spacing.lg, marginBottom: spacing.md },
  open: getSelectedCardStyle(colors),
}));
