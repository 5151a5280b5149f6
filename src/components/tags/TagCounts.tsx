import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cluster } from '@domain/news/cluster';
import { rankTags } from '@domain/tags';
import { tagStrings } from '@/i18n/en/community';
import { useTags } from '@/store/tagStore';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { tagIcon } from './tagIcons';

const TAGS_ON_A_CARD = 2;

interface TagCountsProps {
  cluster: Cluster;
}

/** A story's most used tags, for a row that the caller lays out. */
export function TagCounts({ cluster }: TagCountsProps): ReactNode {
  const { type: own, counts } = useTags(cluster);
  return rankTags(counts)
    .slice(0, TAGS_ON_A_CARD)
    .map(({ type, count }) => {
      const ink = type === own ? 'brand' : 'muted';
      return (
        <View key={type} style={styles.tag}>
          <Icon name={tagIcon(type, type === own)} size={15} ink={ink} />
          <AppText variant="detailStrong" ink={ink}>
            {tagStrings.withCount(type, count)}
          </AppText>
        </View>
      );
    });
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: spacing.xs },
});
