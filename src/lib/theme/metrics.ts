export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
  sheetGutter: 20,
} as const;

export const radii = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  drivingTarget: 56,
  button: 48,
  search: 52,
  contentMaxWidth: 640,
} as const;

/** Animation durations in milliseconds. */
export const durations = { fast: 120, normal: 200, slow: 280 } as const;

/** The `boxShadow` of controls that float over the map. Cards have a border and no shadow. */
export const floatingShadow = '0px 2px 12px rgba(12, 14, 13, 0.18)';
