import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonCards } from '@/components/SkeletonCards';
import { topicStrings as strings } from '@/i18n/en/library';
import { useCatalogueStore } from '@/store/catalogueStore';
import { useConnectionStore } from '@/store/connectionStore';

interface NoTopicsProps {
  query: string;
  onlyFollowed: boolean;
  onShowAll: () => void;
}

/** Why the list of topics is empty. */
export function NoTopics({ query, onlyFollowed, onShowAll }: NoTopicsProps): ReactNode {
  const loading = useCatalogueStore(({ catalogue }) => catalogue === undefined);
  const online = useConnectionStore((state) => state.online);
  const action = { label: strings.showAll, onPress: onShowAll };

  if (loading && online) return <SkeletonCards />;
  if (loading) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={strings.offline}
        hint={strings.offlineHint}
      />
    );
  }
  if (query) {
    return (
      <EmptyState
        icon="search"
        title={strings.noMatch(query)}
        hint={strings.noMatchHint}
        action={action}
      />
    );
  }
  if (onlyFollowed) {
    return (
      <EmptyState
        icon="star-outline"
        title={strings.noneFollowed}
        hint={strings.noneFollowedHint}
        action={action}
      />
    );
  }
  return <EmptyState icon="people-outline" title={strings.none} hint={strings.noneHint} />;
}
