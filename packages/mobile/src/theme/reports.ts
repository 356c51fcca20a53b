// Size tokens of the report button, the Report Sheet and Alert Detail.

export const reportSizes = {
  button: 64,
  countBadge: 24,
  tileHeight: 112,
  compactTileHeight: 88,
  /** Below this screen height, tiles are compact so that all of them fit. */
  compactScreenHeight: 700,
  statusBadge: 72,
  pillHeight: 30,
  countdownBar: 4,
};
