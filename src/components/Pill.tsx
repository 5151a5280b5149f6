import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  large?: boolean;
}

/** A small label. `Chip` is the one that can be pressed. */
export function Pill({ label, tone = 'neutral', icon, large = false }: PillProps): ReactNode {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View style={[styles.pill, large && styles.large, { backgroundColor }]}>
      {icon && <Icon name={icon} size={large ? 16 : 12} ink={ink} />}
      <AppText variant={large ? 'control' : 'pill'} ink={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  large: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 7 },
  label: { flexShrink: 1 },
});
