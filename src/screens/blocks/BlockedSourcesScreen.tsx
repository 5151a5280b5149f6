import type { ReactNode } from 'react';
import { BlockList } from '@/components/blocks/BlockList';
import { Screen } from '@/components/Screen';
import { blockStrings } from '@/i18n/en/library';
import { screenTitles } from '@/i18n/en/navigation';
import { unblockSource, useBlockStore } from '@/store/blockStore';

export function BlockedSourcesScreen(): ReactNode {
  const sources = useBlockStore((state) => state.sources);
  return (
    <Screen title={screenTitles.BlockedSources}>
      <BlockList
        blocked={sources}
        strings={blockStrings.sources}
        emptyIcon="ban-outline"
        onUnblock={unblockSource}
      />
    </Screen>
  );
}
