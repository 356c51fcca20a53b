// Colors of the drawn city: day in the light theme, night in the dark one.

const dayColors = {
  street: '#FFFFFF',
  block: '#E1E6F0',
  park: '#C5E8C2',
  sand: '#FBEFCF',
  water: '#9FD0FA',
  wave: '#D9EDFF',
  crown: '#5DBB7A',
  crownLight: '#86D39A',
  trunk: '#9A7B5B',
  shadow: 'rgba(30, 52, 96, 0.13)',
  window: 'rgba(255, 255, 255, 0.85)',
  tower: { top: '#EEF5FF', left: '#BBD3F7', right: '#94B5EA' },
  office: { top: '#FFFFFF', left: '#DCE2EE', right: '#C0C9DC' },
  house: { top: '#FFD9C2', left: '#F7EDE3', right: '#E2D2C3' },
};

export type CityColors = typeof dayColors;

const nightColors: CityColors = {
  street: '#3A4458',
  block: '#232A38',
  park: '#1E4238',
  sand: '#4A4A45',
  water: '#143A66',
  wave: '#2C5C94',
  crown: '#24694C',
  crownLight: '#318560',
  trunk: '#4F4336',
  shadow: 'rgba(0, 0, 0, 0.28)',
  window: 'rgba(255, 214, 122, 0.8)',
  tower: { top: '#4A638F', left: '#32476D', right: '#253554' },
  office: { top: '#4B5568', left: '#363F51', right: '#2A3141' },
  house: { top: '#6B5658', left: '#464451', right: '#363542' },
};

export const cityColors = { light: dayColors, dark: nightColors };
