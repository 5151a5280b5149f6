import { useEffect, type ReactNode } from 'react';
import type { ClusterQuery } from '@domain/news/clusterQuery';
import { feedStrings as strings } from '@/i18n/en/feed';
import { markShown, useVisitStore } from '@/store/visitStore';
import { EmptyState } from '../EmptyState';
import { AllStoriesHidden } from './AllStoriesHidden';
import { FeedMasthead } from './FeedMasthead';
import { QueriedStories } from './QueriedStories';
import { useListControl } from './useListControl';

const LATEST: ClusterQuery = { kind: 'latest' };

export function LatestStories(): ReactNode {
  const control = useListControl(LATEST);
  const lastVisitNewest = useVisitStore((state) => state.lastVisitNewest);

  const newest = control.loaded?.[0]?.startedAt;
  useEffect(() => {
    if (newest) markShown(newest);
  }, [newest]);

  return (
    <QueriedStories
      control={control}
      lastVisitNewest={lastVisitNewest}
      header={<FeedMasthead onRefresh={control.refreshNow} />}
      empty={
        newest ? (
          <AllStoriesHidden />
        ) : (
          <EmptyState icon="newspaper-outline" title={strings.empty} />
        )
      }
    />
  );
}
