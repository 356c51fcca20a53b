// Tokens of the screens that list fuel stations, chargers and parking.

/** The most that each sheet covers of the screen's height when it opens. */
export const poiHeightRatios = {
  listSheet: 0.6,
  driveListSheet: 0.52,
  arrivalSheet: 0.72,
};
