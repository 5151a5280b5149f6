import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { sizes, spacing } from '@/theme';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

/** A centred column with the page's margins, as a list's `contentContainerStyle`. */
export const formColumn: ViewStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: sizes.form,
  alignSelf: 'center',
  padding: spacing.lg,
  gap: spacing.md,
};

interface FormScrollProps {
  children: ReactNode;
}

/** A scrolling column for forms and settings. */
export function FormScroll({ children }: FormScrollProps): ReactNode {
  return <KeyboardAwareScrollView contentStyle={formColumn}>{children}</KeyboardAwareScrollView>;
}
