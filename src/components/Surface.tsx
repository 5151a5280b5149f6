import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { radius, spacing, themedStyles, type Colors } from '@/theme';

/** The look of a card, for one that must be pressable. */
export function cardStyle(colors: Colors): ViewStyle {
  return { backgroundColor: colors.surface, borderRadius: radius.card, boxShadow: colors.cardEdge };
}

/** Overrides `cardStyle` for the card whose article is open in a tablet's second pane. */
export function getSelectedCardStyle(colors: Colors): ViewStyle {
  return { backgroundColor: colors.brandTint, boxShadow: `0 0 0 1.5px ${colors.brand}` };
}

interface SurfaceProps extends ViewProps {
  /** Without padding, for rows that run edge to edge. */
  flush?: boolean;
}

/** A card. */
export function Surface({ flush = false, style, ...view }: SurfaceProps): ReactNode {
  const styles = useStyles();
  return <View {...view} style={[styles.card, !flush && styles.padded, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: cardStyle(colors),
  padded: { padding: spacing.lg, gap: spacing.sm },
}));
