import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { screenTitles } from '@/i18n/en/navigation';

export function MutedScreen(): ReactNode {
  return <Screen title={screenTitles.Muted}>{null}</Screen>;
}
