// The style files in dev/public.

export const STYLE_URLS = {
  light: '/basemap-day.json',
  dark: '/basemap-night.json',
};

/** The app's lines are drawn below this layer. */
export const FIRST_LABEL_LAYER_ID = 'street-label';
