// Tokens of the drawn scenery: day in the light theme, night in the dark one.

export const illustrationSize = { width: 220, height: 160 };

export const sceneryColors = {
  light: {
    sky: '#DCEBFE',
    sun: '#FFC21A',
    cloud: '#FFFFFF',
    farHill: '#BFE3C6',
    nearHill: '#9AD4A8',
    road: '#546072',
  },
  dark: {
    sky: '#16304F',
    sun: '#E8EDF7',
    cloud: '#2F4D73',
    farHill: '#1D4440',
    nearHill: '#24594A',
    road: '#465265',
  },
};
