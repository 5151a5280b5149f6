import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type Ink } from '@/theme';

/** Two yard lines crossed by two rows of hash marks, as left, top, width and height out of 100. */
const STROKES = [
  [27, 6, 13, 88],
  [60, 6, 13, 88],
  [4, 29, 17, 12],
  [45, 29, 10, 12],
  [79, 29, 17, 12],
  [4, 59, 17, 12],
  [45, 59, 10, 12],
  [79, 59, 17, 12],
] as const;

interface BrandMarkProps {
  size: number;
  ink?: Ink;
}

export function BrandMark({ size, ink = 'brand' }: BrandMarkProps): ReactNode {
  const backgroundColor = useColors()[ink];
  const unit = size / 100;
  return (
    <View aria-hidden style={[styles.mark, { width: size, height: size }]}>
      {STROKES.map(([left, top, width, height]) => (
        <View
          key={`${left} ${top}`}
          style={{
            position: 'absolute',
            left: left * unit,
            top: top * unit,
            width: width * unit,
            height: height * unit,
            borderRadius: 3 * unit,
            backgroundColor,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { transform: [{ rotate: '8deg' }] } });
