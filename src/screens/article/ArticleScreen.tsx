import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { screenTitles } from '@/i18n/en/navigation';

export function ArticleScreen(): ReactNode {
  return <Screen title={screenTitles.Article}>{null}</Screen>;
}
