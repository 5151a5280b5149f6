import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { screenTitles } from '@/i18n/en/navigation';

export function JobsScreen(): ReactNode {
  return <Screen title={screenTitles.Jobs}>{null}</Screen>;
}
