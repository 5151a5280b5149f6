import type { ReactNode } from 'react';
import type { Cluster } from '@domain/news/cluster';
import { pushStrings } from '@/i18n/en/push';
import { flagAsBreaking, useIsModerator } from '@/store/staffStore';
import { ListRow } from '../ListRow';
import type { CloseSheet } from '../Sheet';

interface FlagBreakingRowProps {
  cluster: Cluster;
  closeSheet: CloseSheet;
}

/** It stays for a story that is breaking already, since a first import pushes nothing. */
export function FlagBreakingRow({ cluster, closeSheet }: FlagBreakingRowProps): ReactNode {
  if (!useIsModerator()) return null;
  return (
    <ListRow
      icon="flash"
      tone="warning"
      label={cluster.breaking ? pushStrings.flagAgain : pushStrings.flag}
      detail={pushStrings.flagDetail}
      onPress={() => closeSheet(() => void flagAsBreaking(cluster))}
    />
  );
}
