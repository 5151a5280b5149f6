import type { ComponentType } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { commonStrings } from '@/i18n/en/common';

/** What a build without its settings shows in place of the app. */
export function missingSettingsScreen(names: string[]): ComponentType {
  return function MissingSettingsScreen() {
    return (
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={commonStrings.notSetUp}
        hint={commonStrings.missingSettings(names)}
      />
    );
  };
}
