import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { screenTitles } from '@/i18n/en/navigation';

export function SavedScreen(): ReactNode {
  return <Screen title={screenTitles.Saved}>{null}</Screen>;
}
