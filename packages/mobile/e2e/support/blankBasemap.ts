// Replaces the basemap with one that has no features. The app's overlays are
// still drawn, at a fraction of the cost in software rendering.

import type { BrowserContext } from '@playwright/test';
import type { StyleSpecification } from 'maplibre-gl';
import { FIRST_LABEL_LAYER_ID, STYLE_URLS } from '../../dev/map/basemapStyles';

const BLANK_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [
    {
      id: FIRST_LABEL_LAYER_ID,
      type: 'background',
      layout: { visibility: 'none' },
    },
  ],
};

export async function serveBlankBasemap(
  context: BrowserContext
): Promise<void> {
  for (const url of Object.values(STYLE_URLS)) {
    await context.route(url, route => route.fulfill({ json: BLANK_STYLE }));
  }
}
