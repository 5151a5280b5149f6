import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cluster } from '@domain/news/cluster';
import { rankTags } from '@domain/tags';
import { formatCount } from '@/i18n/en/common';
import { tagStrings } from '@/i18n/en/community';
import { useTags } from '@/store/tagStore';
import { spacing, useIsCramped } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { tagIcon } from './tagIcons';

const MAX_VISIBLE_TAGS = 2;

interface TagCountsProps {
  cluster: Cluster;
}

/** A cluster's most used tags. To fit one line, only the first shows its name, if width allows. */
export function TagCounts({ cluster }: TagCountsProps): ReactNode {
  const { type: selectedType, counts } = useTags(cluster);
  const isCramped = useIsCramped();
  return rankTags(counts)
    .slice(0, MAX_VISIBLE_TAGS)
    .map(({ type, count }, index) => {
      const isSelected = type === selectedType;
      const ink = isSelected ? 'brand' : 'muted';
      const label = tagStrings.withCount(type, count);
      return (
        <View key={type} accessible role="img" aria-label={label} style={styles.tag}>
          <Icon name={tagIcon(type, isSelected)} size={15} ink={ink} />
          <AppText variant="detailStrong" ink={ink}>
            {index === 0 && !isCramped ? label : formatCount(count)}
          </AppText>
        </View>
      );
    });
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: spacing.xs },
});
