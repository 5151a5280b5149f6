import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radius, useColors } from '@/theme';

interface InitialsDiscProps {
  /** Chooses the colour, and the letters unless they are given. */
  name: string;
  letters?: string;
  size?: number;
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([first = '']) => first.toUpperCase()).join('');
}

export function InitialsDisc({
  name,
  letters = initialsOf(name),
  size = 36,
}: InitialsDiscProps): ReactNode {
  const { discs, onMasthead } = useColors();
  const seed = [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  const backgroundColor = discs[seed % discs.length];
  const fontSize = size * (letters.length > 2 ? 0.31 : 0.38);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.letters, { fontSize, color: onMasthead }]}>
        {letters}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  letters: { fontWeight: '800' },
});
