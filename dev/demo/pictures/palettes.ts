export interface Palette {
  /** The backdrop runs from `deep` at the top to `glow` at the foot. */
  deep: string;
  glow: string;
  /** The subject's colour and its trim, which stand out from the backdrop. */
  body: string;
  trim: string;
}

export const NAVY = '#12305F';
export const GOLD = '#F6BE3E';
export const WHITE = '#F8FAFD';
export const INK = '#081226';

export const PALETTES = {
  night: { deep: '#071433', glow: '#2563C9', body: WHITE, trim: NAVY },
  gold: { deep: '#EE9B1C', glow: '#FFDD7A', body: NAVY, trim: WHITE },
  sunset: { deep: '#3A1C71', glow: '#FF8A55', body: WHITE, trim: NAVY },
  sea: { deep: '#05414D', glow: '#22B8AA', body: GOLD, trim: NAVY },
  sky: { deep: '#4A9BEA', glow: '#D5EDFF', body: NAVY, trim: GOLD },
  ember: { deep: '#611022', glow: '#EF5647', body: WHITE, trim: NAVY },
  pine: { deep: '#0B2C22', glow: '#237A50', body: WHITE, trim: NAVY },
  violet: { deep: '#1F1350', glow: '#7B55E6', body: GOLD, trim: NAVY },
} satisfies Record<string, Palette>;
