import type { ReactNode } from 'react';
import { commonStrings } from '@/i18n/en/common';
import { feedStrings } from '@/i18n/en/feed';
import { EmptyState } from '../EmptyState';

interface LoadFailureProps {
  onRetry?: () => void;
}

export function LoadFailure({ onRetry }: LoadFailureProps): ReactNode {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={feedStrings.loadFailed}
      hint={feedStrings.loadFailedHint}
      action={onRetry && { label: commonStrings.retry, onPress: onRetry }}
    />
  );
}
