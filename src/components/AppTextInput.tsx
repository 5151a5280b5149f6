import type { ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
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
      // On a phone, blurring closes the keyboard. On the web, it only loses the keyboard focus.
      blurOnSubmit={Platform.select({ web: false })}
      {...props}
    />
  );
}
