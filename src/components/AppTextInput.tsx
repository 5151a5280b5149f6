import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, useColors } from '@/theme';

export function AppTextInput(props: TextInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      selectionHandleColor={colors.brand}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // In landscape, Android's full-screen editor would hide errors and search results.
      disableFullscreenUI
      {...props}
    />
  );
}
