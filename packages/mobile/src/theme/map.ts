// Tokens of the map's overlays and of the screens that plan a trip.

import { darkColors, lightColors, palette } from './colors';

export const mapColors = {
  light: {
    land: '#F3F2EE',
    trafficCasing: '#FFFFFF',
    drivenRoute: '#B9C2D0',
    alternativeCasing: '#7F9CCB',
    selectedRouteCard: '#F1F7FF',
  },
  dark: {
    land: '#1B1F27',
    trafficCasing: '#1B1F27',
    drivenRoute: '#56627A',
    alternativeCasing: '#33496E',
    selectedRouteCard: darkColors.primaryTint,
  },
};

export const mapLabelColors = {
  light: { background: lightColors.card, text: lightColors.text },
  dark: { background: darkColors.control, text: darkColors.text },
  selected: { background: palette.blue, text: palette.white },
};

export const turnArrowColors = {
  fill: palette.white,
  casing: lightColors.maneuverBanner,
};

/** Line widths at the zoom levels of a city, a district and a street. */
export type LineWidths = readonly [number, number, number];

export const mapLineWidths = {
  route: [4.5, 7.5, 17],
  routeCasing: [7, 10.5, 22],
  turnArrow: [3, 5, 11],
  turnArrowCasing: [4.5, 7.5, 15],
  traffic: [1.2, 3.2, 7],
  trafficCasing: [2, 5, 10],
  trafficOffset: [0.8, 2.2, 7],
} satisfies Record<string, LineWidths>;

export const mapTextSizes = { label: 13, count: 11 };

/** Pixels per point in the marker images. */
export const MARKER_PIXEL_RATIO = 3;

/** A label takes the narrowest of these backgrounds that holds its text. */
export const mapLabelWidths = [60, 76, 92, 116] as const;

export const mapSizes = {
  floatingButton: 48,
  /** Height that controls leave free above a sheet for the attribution. */
  attribution: 30,
  /** Space around fitted bounds, which holds a pin or a label. */
  boundsMargin: { top: 48, right: 40, bottom: 40, left: 40 },
  /** Least width and height that padding leaves for the camera. */
  minimumViewport: 48,
  pin: { width: 28, height: 44 },
  routeLabel: { width: 70, height: 44 },
  labelCharacterWidth: 7.4,
  labelPadding: 14,
  /** From a label's tip to the middle of its text. */
  labelTextOffset: -24,
  /** From a cluster's tip to the middle of its count. */
  countOffset: { x: 15, y: -43 },
  clusterRadius: 40,
  alertSheetHeight: 330,
  itineraryMarker: 20,
  shortcutMinWidth: 150,
  routeAlertBadge: 20,
  chartBarHeight: 72,
  collapsedMapSheet: 90,
  collapsedPreviewSheet: 102,
};

/** The most that each part may cover of the screen's height. */
export const mapHeightRatios = {
  mapSheet: 0.45,
  previewSheet: 0.57,
  previewSheetWithStops: 0.46,
  itineraryCard: 0.22,
};
