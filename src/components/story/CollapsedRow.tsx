import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Story } from '@domain/news/story';
import { storyStrings } from '@/i18n/en/story';
import { spacing, themedStyles } from '@/theme';
import { Icon } from '../Icon';
import { SwipeRow } from '../SwipeRow';
import { Touchable } from '../Touchable';
import { ActionsButton } from './ActionsButton';
import { Headline } from './Headline';
import { useStoryPresses } from './StoryHandlers';
import { useArticleActions } from './useArticleActions';

interface CollapsedRowProps {
  story: Story;
}

export const CollapsedRow = memo(function CollapsedRow({ story }: CollapsedRowProps): ReactNode {
  const styles = useStyles();
  const presses = useStoryPresses(story);
  const { saved, save, share } = useArticleActions(story);
  return (
    <SwipeRow
      onRight={{ icon: 'bookmark', label: storyStrings.save, ground: 'brand', onTrigger: save }}
      onLeft={{
        icon: 'share-outline',
        label: storyStrings.share,
        ground: 'muted',
        onTrigger: share,
      }}
    >
      <View role="article" style={styles.row}>
        <Touchable {...presses} style={styles.words}>
          <Headline story={story} variant="strong" />
        </Touchable>
        {saved && <Icon name="bookmark" size={16} ink="brand" />}
        <ActionsButton story={story} />
      </View>
    </SwipeRow>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  words: {
    flex: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
