import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '@/i18n/en/common';
import { radius, spacing, themedStyles } from '@/theme';
import { Surface } from './Surface';

const CARDS = [0, 1, 2, 3];
const LINES = ['40%', '100%', '90%', '55%'] as const;

/** Grey outlines that stand in for a list while its first page loads. */
export function SkeletonCards(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} style={styles.list}>
      {CARDS.map((card) => (
        <Surface key={card} style={styles.card}>
          <View style={styles.lines}>
            {LINES.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
          <View style={styles.picture} />
        </Surface>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { flexDirection: 'row', gap: spacing.lg },
  lines: { flex: 1, gap: spacing.md },
  line: { height: 14, borderRadius: radius.pill, backgroundColor: colors.sunken },
  picture: { width: 88, height: 88, borderRadius: radius.field, backgroundColor: colors.sunken },
}));
