import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, themedStyles, useColors } from '@/theme';
import { YardLines } from '../YardLines';
import { isLight } from './isLight';

/** A team's colour with as much opacity as leaves white text readable on it. */
function glow(color: string): string {
  return color + (isLight(color) ? '70' : 'CC');
}

interface FloodlitCardProps {
  left: string;
  right?: string;
  children: ReactNode;
}

/** A night-blue field, lit from each side in a team's colour. */
export function FloodlitCard({ left, right, children }: FloodlitCardProps): ReactNode {
  const styles = useStyles();
  const [night] = useColors().masthead;
  return (
    <View style={styles.card}>
      <LinearGradient
        colors={[glow(left), night, night, glow(right ?? night)]}
        locations={[0, 0.46, 0.54, 1]}
        start={{ x: 0, y: 0.35 }}
        end={{ x: 1, y: 0.65 }}
        style={[StyleSheet.absoluteFill, styles.lights]}
      >
        <View style={styles.markings}>
          <YardLines />
        </View>
      </LinearGradient>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.masthead[0],
    boxShadow: colors.raisedEdge,
  },
  lights: { borderRadius: radius.sheet, overflow: 'hidden' },
  markings: { flex: 1, opacity: 0.55 },
}));
