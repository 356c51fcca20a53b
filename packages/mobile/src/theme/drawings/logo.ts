// The Clearway mark: a road that bends into a C around a heading arrow. The
// in-app logo and the app icons are both drawn from this data.

export const logo = {
  /** Side of the square that the paths are drawn in. */
  viewBoxSize: 96,
  cornerRadius: 22,
  /** From the top left corner to the bottom right one. */
  backgroundColors: ['#2F8BFF', '#0649C4'],
  roadColor: '#FFFFFF',
  roadPath:
    'M71.3 24.7A33 33 0 1 0 71.3 71.3A7.5 7.5 0 0 0 60.7 60.7A18 18 0 1 1 60.7 35.3A7.5 7.5 0 0 0 71.3 24.7Z',
  /** A dashed stroke in the background's color; small sizes omit it. */
  laneLine: {
    path: 'M64.4 28.5A25.5 25.5 0 1 0 64.4 67.5',
    width: 1.8,
    dashes: [6.5, 9.1],
  },
  arrowColor: '#FFC21A',
  arrowPath:
    'M59.6 46.7Q62 48 59.6 49.3L42.4 57.7Q39.2 59 40.5 55.9L44.2 48L40.5 40.1Q39.2 37 42.4 38.3Z',
};
