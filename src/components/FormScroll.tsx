import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { sizes, spacing } from '@/theme';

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
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ column: formColumn });
