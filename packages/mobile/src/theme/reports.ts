// Size tokens of the report button, the Report Sheet and Alert Detail.

export const reportSizes = {
  button: 64,
  countBadge: 24,
  tileHeight: 112,
  compactTileHeight: 88,
  statusBadge: 72,
  pillHeight: 30,
  countdownBar: 4,
};
