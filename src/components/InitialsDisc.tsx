import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radius, useColors } from '@/theme';
import { discColor } from '@/theme/discColor';

interface InitialsDiscProps {
  name: string;
  size?: number;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([first = '']) => first.toUpperCase()).join('');
}

export function InitialsDisc({ name, size = 36 }: InitialsDiscProps): ReactNode {
  const colors = useColors();
  const backgroundColor = discColor(name, colors);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text
        allowFontScaling={false}
        style={[styles.letters, { fontSize: size * 0.38, color: colors.onMasthead }]}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  letters: { fontWeight: '800' },
});
