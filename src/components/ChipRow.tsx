import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';

interface ChipRowProps {
  centered?: boolean;
  children: ReactNode;
}

/** Chips that wrap onto as many lines as they need. */
export function ChipRow({ centered = false, children }: ChipRowProps): ReactNode {
  return <View style={[styles.row, centered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  centered: { justifyContent: 'center' },
});
