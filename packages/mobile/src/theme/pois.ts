// Tokens of the screens that list fuel stations, chargers and parking.

/** The most that each sheet covers of the screen's height when it opens. */
export const poiHeightRatios = {
  listSheet: 0.6,
  compactListSheet: 0.72,
  arrivalSheet: 0.72,
};

/** Below this width, a row drops its icon and wraps its tag to fit the name. */
export const NARROW_SCREEN_WIDTH = 360;
