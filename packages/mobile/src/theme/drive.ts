// Tokens of the Drive screen.

import type { TextStyle } from 'react-native';
import { palette, trafficColors } from './colors';
import { fonts } from './typography';

export const driveColors = {
  onBanner: palette.white,
  /** Roads and lanes that the route does not take. */
  onBannerFaint: 'rgba(255, 255, 255, 0.34)',
  bannerStrip: 'rgba(255, 255, 255, 0.12)',
  speeding: palette.deepRed,
  signFace: palette.white,
  signRing: palette.red,
  signText: palette.ink,
  fasterRoute: trafficColors.free,
};

export const driveSizes = {
  maneuverIcon: 64,
  maneuverIconCompact: 48,
  laneIcon: 36,
  stepIcon: 30,
  hintIcon: 22,
  /** In the units of an arrow's view box. */
  exitNumberText: 14,
  limitSign: 52,
  limitSignCompact: 44,
  limitSignSmall: 34,
  gaugePadding: 6,
  tripBarHeight: 6,
  tripBarMarker: 14,
  artwork: 48,
  /** Width of the column of panels in landscape. */
  sidePanelWidth: 360,
  /** Below this screen height, the maneuver banner shrinks. */
  compactHeight: 640,
  /** Height of a sheet's handle with its padding. */
  sheetHandleHeight: 24,
  /** Initial values, used until the first layout. */
  initialBannerHeight: 98,
  initialSheetHeight: 136,
};

/** Proportions of a limit sign, as fractions of its height. */
export const signRatios = {
  ringWidth: 0.11,
  rectangleWidth: 0.82,
  rectangleBorder: 0.04,
  rectangleRadius: 0.12,
  value: 0.42,
  smallValue: 0.33,
  caption: 0.16,
  /** As a fraction of the font size. */
  lineHeight: 1.1,
};

export const driveTypography = {
  distanceUnit: { fontFamily: fonts.semiBold, fontSize: 22, letterSpacing: 0 },
  figure: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 29,
    letterSpacing: -0.6,
  },
} satisfies Record<string, TextStyle>;

export const driveCamera = {
  pitchDeg: 55,
  /** The zoom falls from the first to the second as the speed rises. */
  slowZoom: 17,
  fastZoom: 15.2,
  fastSpeedMps: 33,
  /** A short screen zooms out, to keep the next turn clear of the banners. */
  compactZoomOffset: -0.7,
  arrivalZoom: 16,
  /** Space under the route in the overview, as a fraction of its height. */
  overviewBottomRatio: 0.25,
  /** How far down the uncovered map the car is drawn. */
  carPositionRatio: 0.74,
};
