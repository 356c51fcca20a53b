// Tokens of the report button, the Report Sheet and Alert Detail.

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

/** Road profiles that the icon set lacks, on its 24-unit grid. */
export const roadProfileIcons = {
  pothole: 'M2 7.5h5l1.2 3.4 2.2.6 1.4 2.2 2.2-1.6 1.8-.6L17 7.5h5V17H2z',
  speedBump: 'M2 17v-3.5h2.5C6.1 9.2 8.8 7 12 7s5.9 2.2 7.5 6.5H22V17z',
};
