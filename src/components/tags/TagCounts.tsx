import type { ReactNode } from 'react';
import type { Cluster } from '@domain/news/cluster';

interface TagCountsProps {
  cluster: Cluster;
}

export function TagCounts(_props: TagCountsProps): ReactNode {
  return null;
}
