import type { ReactNode } from 'react';
import type { Cluster } from '@domain/news/cluster';

interface TagPillsProps {
  cluster: Cluster;
}

export function TagPills(_props: TagPillsProps): ReactNode {
  return null;
}
