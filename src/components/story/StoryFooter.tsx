import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Story } from '@domain/news/story';
import { storyStrings } from '@/i18n/en/story';
import { sizes, spacing } from '@/theme';
import { AfterFirstRender } from '../AfterFirstRender';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { TagCounts } from '../tags/TagCounts';
import { Touchable } from '../Touchable';
import { ActionsButton } from './ActionsButton';
import { useStoryHandlers } from './StoryHandlers';

const PILL_INSET = 11;

interface StoryFooterProps {
  story: Story;
  /** Top stories carry no current tag or comment counts. */
  counts?: boolean;
}

export function StoryFooter({ story, counts = false }: StoryFooterProps): ReactNode {
  const { openComments, showActions } = useStoryHandlers();
  const { cluster, sourceCount } = story;
  return (
    <View style={styles.footer}>
      <View style={styles.pills}>
        {sourceCount > 1 && (
          <Touchable onPress={() => showActions(story)} style={[styles.target, styles.sources]}>
            <Pill tone="brand" label={storyStrings.moreSources(sourceCount - 1)} />
          </Touchable>
        )}
        {counts && <TagCounts cluster={cluster} />}
      </View>
      <AfterFirstRender>
        {counts && (
          <Touchable
            aria-label={storyStrings.comments(cluster.commentCount)}
            onPress={() => openComments(story)}
            style={styles.target}
          >
            <Icon name="chatbubble-outline" size={17} ink="muted" />
            {cluster.commentCount > 0 && (
              <AppText variant="detailStrong" ink="muted">
                {cluster.commentCount}
              </AppText>
            )}
          </Touchable>
        )}
        <ActionsButton story={story} />
      </AfterFirstRender>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: sizes.target + 2 * spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: PILL_INSET,
  },
  // Its target reaches into the row's padding, so that wrapped lines stay close.
  sources: { marginVertical: -PILL_INSET },
  target: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
