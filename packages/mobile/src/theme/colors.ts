// Color tokens for the light and dark themes.

/** Colors that are the same in both themes. */
export const palette = {
  white: '#FFFFFF',
  ink: '#1C1C1E',
  blue: '#0761E0',
  green: '#0B8F6B',
  teal: '#0E8FB3',
  yellow: '#FFC21A',
  orange: '#F07800',
  red: '#E5322D',
  deepRed: '#C9251F',
  pink: '#C2185B',
  violet: '#6B4EE6',
  slate: '#546072',
  gray: '#8E8E93',
  transparent: 'transparent',
};

export const trafficColors = {
  free: '#34C759',
  slow: '#F59B00',
  heavy: '#E5322D',
  standstill: '#8E1414',
  closed: '#B3261E',
};

export const reportColors = {
  traffic_jam: palette.red,
  police: '#1769E8',
  accident: palette.pink,
  hazard: palette.yellow,
  roadworks: palette.orange,
  closure: '#B3261E',
  camera_speed: palette.violet,
  camera_redlight: '#8E3BC7',
  weather: palette.teal,
  emergency_vehicle: palette.green,
  railway_crossing: palette.slate,
};

export const lightColors = {
  primary: '#0761E0',
  /** Background of `onPrimary` text, with a contrast of at least 4.5. */
  primaryFill: '#0761E0',
  primaryText: '#0761E0',
  primaryTint: '#E6F0FD',
  onPrimary: '#FFFFFF',
  background: '#FCFCFC',
  /** Background of screens that hold cards. */
  groupedBackground: '#F2F2F7',
  surface: '#F2F2F7',
  card: '#FFFFFF',
  /** Background of a control that lies on a card or on a surface. */
  control: '#E9E9EF',
  /** Lighter than `control` in both themes, so that it looks raised. */
  selectedSegment: '#FFFFFF',
  text: '#1C1C1E',
  secondaryText: '#66666C',
  border: '#E5E5E5',
  strongBorder: '#C9C9CF',
  success: '#15803D',
  successTint: '#E9F9EE',
  warning: '#A85800',
  warningTint: '#FFF3DF',
  error: '#C9251F',
  errorTint: '#FDE9E8',
  maneuverBanner: '#0B2A5B',
  route: '#1A73F5',
  routeCasing: '#0444A3',
  routeAlternative: '#BCD0F0',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  primary: '#0A84FF',
  primaryFill: '#0A6FE8',
  primaryText: '#5AA9FF',
  primaryTint: '#16304F',
  onPrimary: '#FFFFFF',
  background: '#1C1C1E',
  groupedBackground: '#1C1C1E',
  surface: '#2C2C2E',
  card: '#2C2C2E',
  control: '#3A3A3C',
  selectedSegment: '#636366',
  text: '#FFFFFF',
  secondaryText: '#A6A6AD',
  border: '#48484A',
  strongBorder: '#636366',
  success: '#30D158',
  successTint: '#173823',
  warning: '#FFB340',
  warningTint: '#41300F',
  error: '#FF6961',
  errorTint: '#45201E',
  maneuverBanner: '#123C80',
  route: '#2F95FF',
  routeCasing: '#0444A3',
  routeAlternative: '#5E7BA8',
  scrim: 'rgba(0, 0, 0, 0.6)',
};
