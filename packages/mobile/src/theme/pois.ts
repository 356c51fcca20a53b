// Tokens of the screens that list fuel stations, chargers and parking.

/** The most that each sheet covers of the screen's height when it opens. */
export const poiHeightRatios = {
  listSheet: 0.6,
  compactListSheet: 0.72,
  arrivalSheet: 0.72,
};

/** On a narrower screen, a row leaves its icon's space to the name. */
export const MIN_WIDTH_FOR_ROW_ICONS = 360;
