import type { ReactNode } from 'react';
import type { Cluster } from '@domain/news/cluster';
import type { CloseSheet } from '../Sheet';

interface FlagBreakingRowProps {
  cluster: Cluster;
  closeSheet: CloseSheet;
}

export function FlagBreakingRow(_props: FlagBreakingRowProps): ReactNode {
  return null;
}
