import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, themedStyles } from '@/theme';

const QUARTERS = [0, 1, 2, 3];

interface QuarterTrackProps {
  /** From 0 to 4. */
  quartersPlayed: number;
}

/** Four bars that fill as a game runs. */
export function QuarterTrack({ quartersPlayed }: QuarterTrackProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {QUARTERS.map((quarter) => {
        const share = Math.min(1, Math.max(0, quartersPlayed - quarter));
        return (
          <View key={quarter} style={styles.quarter}>
            <View style={[styles.played, { width: `${share * 100}%` }]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', gap: spacing.xs },
  quarter: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.mastheadGlass },
  played: { height: 4, borderRadius: radius.pill, backgroundColor: colors.onMasthead },
}));
