import type { ReactNode } from 'react';
import type { Fault } from '@domain/faults';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { useConnectionStore } from '@/store/connectionStore';
import { EmptyState } from '../EmptyState';
import { SkeletonCards } from '../SkeletonCards';

const STATES = {
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: strings.failedTitle,
    hint: strings.offlineHint,
  },
  provider: {
    icon: 'time-outline',
    tone: 'warning',
    title: strings.failedTitle,
    hint: strings.failedHint,
  },
  unconfigured: {
    icon: 'american-football-outline',
    title: strings.unconfiguredTitle,
    hint: strings.unconfiguredHint,
  },
  empty: { icon: 'calendar-outline', title: strings.emptyTitle, hint: strings.emptyHint },
} as const;

interface NoScoresProps {
  loading: boolean;
  fault: Fault | undefined;
}

/** Why there is no week to show. It offers no retry, as the screen is already listening. */
export function NoScores({ loading, fault }: NoScoresProps): ReactNode {
  const online = useConnectionStore((state) => state.online);
  if (!online) return <EmptyState {...STATES.offline} />;
  return loading ? <SkeletonCards /> : <EmptyState {...STATES[fault ?? 'empty']} />;
}
