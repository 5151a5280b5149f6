import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** The large disc of an empty state. */
  disc?: boolean;
}

export function IconTile({ icon, tone = 'brand', disc = false }: IconTileProps): ReactNode {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View style={[styles.tile, disc && styles.disc, { backgroundColor }]}>
      <Icon name={icon} size={disc ? 36 : 19} ink={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  disc: { width: 80, height: 80, borderRadius: radius.pill },
});
