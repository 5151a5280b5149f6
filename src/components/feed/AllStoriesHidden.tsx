import type { ReactNode } from 'react';
import { feedStrings as strings } from '@/i18n/en/feed';
import { EmptyState } from '../EmptyState';

/** The empty state of a list whose stories are all blocked or muted. */
export function AllStoriesHidden(): ReactNode {
  return (
    <EmptyState icon="eye-off-outline" title={strings.allHidden} hint={strings.allHiddenHint} />
  );
}
