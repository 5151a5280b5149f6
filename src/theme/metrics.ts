export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 10, field: 14, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  /** Forms and sheets stop here. */
  form: 560,
  listPane: 380,
  narrowListPane: 340,
  sidebar: 208,
  narrowSidebar: 84,
} as const;
