export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  chip: 8,
  tile: 10,
  field: 12,
  button: 14,
  card: 16,
  navyCard: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

/** Animation durations in milliseconds. */
export const durations = { short: 220, long: 600 } as const;

export const shadows = {
  raised: '0 1px 3px rgba(7, 14, 26, 0.16)',
  floating: '0 6px 20px rgba(7, 14, 26, 0.28)',
} as const;
