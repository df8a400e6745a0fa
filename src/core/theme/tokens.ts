export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { chip: 8, control: 12, card: 16, sheet: 24 } as const;

export const sizes = {
  touchTarget: 48,
  primaryAction: 56,
  input: 52,
  chip: 40,
  listRow: 56,
  listRowInset: 14,
  floatingButton: 64,
  formMaxWidth: 640,
} as const;

export const breakpoints = {
  narrow: 375,
  tablet: 768,
  wide: 1000,
  short: 480,
  largeFontScale: 1.5,
} as const;

export const motion = { shortMs: 200, longMs: 300 } as const;
