import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClusterArticle } from '@domain/news/cluster';
import type { Story } from '@domain/news/story';
import { storyStrings as strings } from '@/i18n/en/story';
import { blockSource } from '@/store/blockStore';
import { useOfferedTopics } from '@/store/useOfferedTopics';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Hairline } from '../Hairline';
import { ListRow } from '../ListRow';
import { FlagBreakingRow } from '../push/FlagBreakingRow';
import { SectionHeading } from '../SectionHeading';
import { Sheet } from '../Sheet';
import { FollowChips } from './FollowChips';
import { SourceRow } from './SourceRow';
import { useArticleActions } from './useArticleActions';

interface StoryActionsSheetProps {
  story: Story;
  /** The version that Save, Share and Block act on. */
  article?: ClusterArticle;
  onOpen: (article: ClusterArticle) => void;
  onClosed: () => void;
}

export function StoryActionsSheet({
  story,
  article = story.lead,
  onOpen,
  onClosed,
}: StoryActionsSheetProps): ReactNode {
  const { sourceName, saved, toggleSaved, share } = useArticleActions(story, article);
  const topics = useOfferedTopics(story.cluster.topicIds);
  return (
    <Sheet label={strings.actions} onClosed={onClosed}>
      {(close) => (
        <>
          <View style={styles.section}>
            <AppText role="heading" variant="heading" numberOfLines={4}>
              {article.title}
            </AppText>
            <View style={styles.buttons}>
              <Button
                compact
                variant={saved ? 'filled' : 'tinted'}
                icon={saved ? 'bookmark' : 'bookmark-outline'}
                label={saved ? strings.saved : strings.save}
                onPress={() => close(toggleSaved)}
                style={styles.button}
              />
              <Button
                compact
                variant="tinted"
                icon="share-outline"
                label={strings.share}
                onPress={() => close(share)}
                style={styles.button}
              />
            </View>
          </View>
          <View style={styles.section}>
            <SectionHeading title={strings.sources(story.sourceCount)} />
            <View role="list">
              {story.articles.map((version) => (
                <SourceRow
                  key={version.id}
                  article={version}
                  onPress={() => close(() => onOpen(version))}
                />
              ))}
            </View>
          </View>
          {topics.length > 0 && (
            <View style={styles.section}>
              <SectionHeading title={strings.followTopics} />
              <FollowChips topics={topics} />
            </View>
          )}
          <Hairline />
          <FlagBreakingRow cluster={story.cluster} closeSheet={close} />
          <ListRow
            icon="ban"
            tone="danger"
            label={strings.blockSource}
            detail={sourceName}
            onPress={() => close(() => void blockSource(article.sourceId, sourceName))}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.sm },
  button: { flexGrow: 1, flexBasis: 120 },
});
