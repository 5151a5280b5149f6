import type { TextStyle } from 'react-native';

/** WCAG's 200%, and Android's maximum. iOS reaches 357%, at which single words overflow a card. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  detailStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
