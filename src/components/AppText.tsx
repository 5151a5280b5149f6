import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, useColors, type Ink, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  ink = 'text',
  centered,
  style,
  ...text
}: AppTextProps): ReactNode {
  const color = useColors()[ink];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...text}
      style={[styles[variant], { color }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
