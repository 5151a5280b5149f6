export { darkColors, lightColors, type Colors } from './colors';
export { radius, sizes, spacing } from './metrics';
export { tones, type Ink, type Tone } from './tones';
export { MAX_FONT_SCALE, typography, type TextVariant } from './typography';
export { ColorsContext, themedStyles, useColors } from './useColors';
export { useIsCramped, useIsTablet, useLayout } from './useLayout';
