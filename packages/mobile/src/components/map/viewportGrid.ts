// Snaps a viewport to a grid, so that small camera moves repeat one cached
// request and nearby drivers share one URL.

import { clampValue } from '../../guidance/geometry';
import type { MapViewport } from '../../platform/map/types';

/** Cells are about 2 km wide at this zoom, and never smaller. */
const MAX_GRID_ZOOM = 14;

/** The result contains `viewport` and has an integer zoom. */
export function snapViewport({ bounds, zoom }: MapViewport): MapViewport {
  const integerZoom = Math.floor(zoom);
  const cellDeg = 360 / 2 ** Math.min(integerZoom, MAX_GRID_ZOOM);
  const roundDown = (degrees: number, limit: number) =>
    clampValue(Math.floor(degrees / cellDeg) * cellDeg, -limit, limit);
  const roundUp = (degrees: number, limit: number) =>
    clampValue(Math.ceil(degrees / cellDeg) * cellDeg, -limit, limit);
  const [west, south, east, north] = bounds;
  return {
    zoom: integerZoom,
    bounds: [
      roundDown(west, 180),
      roundDown(south, 90),
      roundUp(east, 180),
      roundUp(north, 90),
    ],
  };
}
