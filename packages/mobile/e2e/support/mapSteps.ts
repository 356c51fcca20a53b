// Reads and touches the visible map, whose canvas has no elements to query.

import { expect, type Locator, type Page } from '@playwright/test';
import type { Point } from 'geojson';
import type { MapContainer } from '../../dev/map/BrowserMap';
import type { LatLng } from '../../src/services/api.generated';

/** From the tip of a pin or a label to its middle. */
const MARKER_HEIGHT_PX = 26;

export const getMap = (page: Page): Locator =>
  page.locator('[data-map-idle="true"]:visible');

/** Returns `[lng, lat]`. */
export function readMapCenter(page: Page): Promise<[number, number]> {
  return getMap(page).evaluate(({ browserMap }: MapContainer) =>
    browserMap!.map.getCenter().toArray()
  );
}

/** Where `position` lies on the screen. */
export function projectPosition(
  page: Page,
  { lat, lng }: LatLng
): Promise<{ x: number; y: number }> {
  return getMap(page).evaluate(
    ({ browserMap }: MapContainer, position) => {
      const { x, y } = browserMap!.map.project(position);
      return { x, y };
    },
    { lat, lng }
  );
}

/** The properties of the features that a layer has drawn on the screen. */
export function listDrawnFeatures(
  page: Page,
  layerId: string
): Promise<Record<string, unknown>[]> {
  return getMap(page).evaluate(
    ({ browserMap }: MapContainer, id) =>
      browserMap!.map
        .queryRenderedFeatures({ layers: [id] })
        .map(({ properties }) => ({ ...properties })),
    layerId
  );
}

async function tapMarker(
  page: Page,
  marker: LatLng & { isBelow?: boolean }
): Promise<void> {
  const { x, y } = await projectPosition(page, marker);
  await page.mouse.click(x, y + (marker.isBelow ? 1 : -1) * MARKER_HEIGHT_PX);
}

export async function tapAlert(page: Page, position: LatLng): Promise<void> {
  await expect
    .poll(() => listDrawnFeatures(page, 'report-pins'))
    .not.toEqual([]);
  await tapMarker(page, position);
}

/** Holds the pointer on `position` until the dropped pin's sheet opens. */
export async function dropPin(page: Page, position: LatLng): Promise<void> {
  const { x, y } = await projectPosition(page, position);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByRole('dialog', { name: 'Dropped pin' })).toBeVisible();
  await page.mouse.up();
}

/** Taps the label with `text`, such as a route's duration or a price. */
export async function tapLabel(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => listDrawnFeatures(page, 'labels'))
    .toContainEqual(expect.objectContaining({ text }));
  const marker = await getMap(page).evaluate(
    ({ browserMap }: MapContainer, labelText) => {
      const label = browserMap!.map
        .queryRenderedFeatures({ layers: ['labels'] })
        .find(({ properties }) => properties.text === labelText)!;
      const [lng = 0, lat = 0] = (label.geometry as Point).coordinates;
      return { lat, lng, isBelow: Boolean(label.properties.isBelow) };
    },
    text
  );
  await tapMarker(page, marker);
}
