import type { Colors } from './colors';

/** The name of one colour, for text and icons. */
export type Ink = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

/** A ground with the ink that reads on it. */
export const tones = {
  neutral: { ground: 'sunken', ink: 'muted' },
  brand: { ground: 'brandTint', ink: 'brand' },
  danger: { ground: 'dangerTint', ink: 'danger' },
  warning: { ground: 'warningTint', ink: 'warning' },
  success: { ground: 'successTint', ink: 'success' },
  solid: { ground: 'brand', ink: 'onBrand' },
  alarm: { ground: 'danger', ink: 'onDanger' },
  glass: { ground: 'mastheadGlass', ink: 'onMasthead' },
} as const satisfies Record<string, { ground: Ink; ink: Ink }>;

export type Tone = keyof typeof tones;
