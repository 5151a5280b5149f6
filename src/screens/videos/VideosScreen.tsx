import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { screenTitles } from '@/i18n/en/navigation';

export function VideosScreen(): ReactNode {
  return <Screen title={screenTitles.Videos}>{null}</Screen>;
}
