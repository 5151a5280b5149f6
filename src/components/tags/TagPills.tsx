import type { ReactNode } from 'react';
import type { Cluster } from '@domain/news/cluster';
import { TAG_TYPES } from '@domain/tags';
import { tagStrings } from '@/i18n/en/community';
import { tagStory, useLiveOwnTag, useTags } from '@/store/tagStore';
import { Chip } from '../Chip';
import { tagIcon } from './tagIcons';

interface TagPillsProps {
  cluster: Cluster;
}

/** The five tags with their counts, for a row that the caller lays out. */
export function TagPills({ cluster }: TagPillsProps): ReactNode {
  useLiveOwnTag(cluster.id);
  const { type: own, counts } = useTags(cluster);
  return TAG_TYPES.map((type) => (
    <Chip
      key={type}
      label={tagStrings.withCount(type, counts[type] ?? 0)}
      icon={tagIcon(type, type === own)}
      selected={type === own}
      onPress={() => void tagStory(cluster, type === own ? null : type)}
    />
  ));
}
