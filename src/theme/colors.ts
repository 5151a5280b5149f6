export interface Colors {
  page: string;
  surface: string;
  /** Fields, quiet pills and loading outlines. */
  sunken: string;
  hairline: string;
  /** The edge of a field or the track of a switch: 3:1 against a surface. */
  outline: string;
  /** A card's edge: a shadow in light mode, a hairline in dark. */
  cardEdge: string;
  raisedEdge: string;
  scrim: string;

  text: string;
  muted: string;

  /** Links, icons and filled buttons. */
  brand: string;
  brandTint: string;
  onBrand: string;
  /** Breaking, live and destructive. */
  danger: string;
  dangerTint: string;
  onDanger: string;
  /** Waiting. */
  warning: string;
  warningTint: string;
  success: string;
  successTint: string;

  offline: string;
  onOffline: string;
  toast: string;
  onToast: string;
  toastAction: string;
  switchThumb: string;

  masthead: readonly [string, string, string];
  onMasthead: string;
  onMastheadMuted: string;
  /** Yard lines, and discs that sit on the masthead. */
  mastheadGlass: string;
  /** Behind video. */
  stage: string;
  /** Grounds for white initials. */
  discs: readonly [string, ...string[]];
}

const constant = {
  offline: '#FCD34D',
  onOffline: '#422006',
  onToast: '#F8FAFC',
  toastAction: '#A5CBFF',
  switchThumb: '#FFFFFF',
  onMasthead: '#FFFFFF',
  onMastheadMuted: '#DBE7FF',
  mastheadGlass: 'rgba(255, 255, 255, 0.14)',
  stage: '#000000',
  discs: ['#1D4ED8', '#0F766E', '#7E22CE', '#B45309', '#BE185D', '#0369A1', '#4D7C0F', '#475569'],
} as const;

export const lightColors: Colors = {
  ...constant,
  page: '#F6F8FB',
  surface: '#FFFFFF',
  sunken: '#EEF2F7',
  hairline: '#E2E8F0',
  outline: '#8492A6',
  cardEdge: '0 3px 12px rgba(15, 23, 42, 0.06)',
  raisedEdge: '0 6px 18px rgba(15, 23, 42, 0.13)',
  scrim: 'rgba(15, 23, 42, 0.5)',
  text: '#0F172A',
  muted: '#566378',
  brand: '#1E40AF',
  brandTint: '#E3EDFF',
  onBrand: '#FFFFFF',
  danger: '#C01D1D',
  dangerTint: '#FEE8E8',
  onDanger: '#FFFFFF',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#166534',
  successTint: '#DCFCE7',
  toast: '#172033',
  masthead: ['#0C1745', '#1B3AA0', '#2159D6'],
};

export const darkColors: Colors = {
  ...constant,
  page: '#0A0F18',
  surface: '#141B27',
  sunken: '#1F2938',
  hairline: '#273346',
  outline: '#66758C',
  cardEdge: '0 0 0 1px #222D3E',
  raisedEdge: '0 0 0 1px #2F3D54',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#F1F5F9',
  muted: '#9FADC1',
  brand: '#7FB0FF',
  brandTint: '#182B50',
  onBrand: '#0A1630',
  danger: '#FB8B8B',
  dangerTint: '#3E1A1F',
  onDanger: '#2B0A0A',
  warning: '#FCD34D',
  warningTint: '#3A2C0C',
  success: '#6EE7A0',
  successTint: '#11321F',
  toast: '#2B374B',
  masthead: ['#0A1233', '#142C78', '#1B46AD'],
};
