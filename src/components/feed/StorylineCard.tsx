import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Story } from '@domain/news/story';
import type { TopStory } from '@domain/news/topStories';
import { feedStrings } from '@/i18n/en/feed';
import { sizes, spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SectionHeading } from '../SectionHeading';
import { Byline } from '../story/Byline';
import { Headline } from '../story/Headline';
import { StoryCard } from '../story/StoryCard';
import { useStoryPresses } from '../story/StoryHandlers';
import { Touchable } from '../Touchable';

const RELATED_SHOWN = 3;

interface StorylineCardProps {
  topStory: TopStory;
}

export function StorylineCard({ topStory }: StorylineCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, kind, lead, related, timeline, sourceCount } = topStory;
  const name = feedStrings.storylineName(topStory);
  const heading = kind !== 'story' && (
    <View style={styles.heading}>
      <SectionHeading title={name} />
    </View>
  );
  const more = related.length > 0 && (
    <>
      {related.slice(0, RELATED_SHOWN).map((story) => (
        <RelatedHeadline key={story.cluster.id} story={story} />
      ))}
      <Touchable
        onPress={() => navigation.navigate('Storyline', { storylineId: id })}
        style={[styles.row, styles.timeline]}
      >
        <AppText variant="detail" ink="muted" style={styles.coverage}>
          {feedStrings.coverage(timeline.length, sourceCount)}
        </AppText>
        <AppText variant="control" ink="brand">
          {feedStrings.timeline}
        </AppText>
        <Icon name="chevron-forward" size={16} ink="brand" />
      </Touchable>
    </>
  );
  return <StoryCard story={lead} above={heading} below={more} />;
}

interface RelatedHeadlineProps {
  story: Story;
}

function RelatedHeadline({ story }: RelatedHeadlineProps): ReactNode {
  const styles = useStyles();
  const presses = useStoryPresses(story);
  return (
    <Touchable {...presses} style={styles.row}>
      <Headline story={story} variant="body" />
      <Byline article={story.lead} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, marginBottom: -spacing.xs },
  row: {
    minHeight: sizes.target,
    gap: spacing.xxs,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  timeline: { flexDirection: 'row', alignItems: 'center' },
  coverage: { flex: 1 },
}));
