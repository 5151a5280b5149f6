import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { screenTitles } from '@/i18n/en/navigation';

export function SignInScreen(): ReactNode {
  return <Screen title={screenTitles.SignIn}>{null}</Screen>;
}
