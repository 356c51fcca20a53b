// Spacing, shape, size and motion tokens.

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const radii = { sm: 8, md: 12, lg: 16, sheet: 22, pill: 999 };

export const borderWidths = { thin: 1, thick: 2 };

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 28, xl: 36 };

export const sizes = {
  touchTarget: 44,
  driveTouchTarget: 56,
  button: 54,
  row: 56,
  chip: 38,
  badgeSmall: 30,
  badgeMedium: 40,
  badgeLarge: 54,
  sheetHandleWidth: 44,
  dialogWidth: 340,
  /** Widest that a column of content grows, as in landscape. */
  contentWidth: 480,
};

export const shadows = {
  floating: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)' },
  sheet: { boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.14)' },
  raised: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
};

export const opacities = { pressed: 0.6, disabled: 0.4 };

export const durationsMs = { fast: 150, slow: 700 };
