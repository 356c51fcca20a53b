// Converts a screen's `MapCamera` to a `CameraMove`. Bounds are fitted here, so
// that both map views show the same area.

import { clampValue } from '../../guidance/geometry';
import { pickPosition } from '../../helpers/positions';
import type { CameraMove, MapPadding } from '../../platform/map/types';
import type { BoundingBox, LatLng } from '../../services/api.generated';
import { durationsMs } from '../../theme';
import { mapSizes } from '../../theme/map';

/** The interval between GPS fixes, over which the camera and the puck move. */
export const FIX_ANIMATION_MS = 1000;

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_FITTED_ZOOM = 16;

export interface CenteredCamera {
  center: LatLng;
  zoom: number;
  headingDeg?: number;
  pitchDeg?: number;
  /** Moves linearly, in step with the puck. */
  isFollowing?: boolean;
}

export type MapCamera = CenteredCamera | { bounds: BoundingBox };

export interface MapSize {
  width: number;
  height: number;
}

/** `points` must not be empty. */
export function computeBounds(points: readonly LatLng[]): BoundingBox {
  return points.reduce<BoundingBox>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity]
  );
}

/** The Web Mercator ordinate, as a fraction of the world's height. */
const projectLatitude = (lat: number): number =>
  Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);

const unprojectLatitude = (y: number): number =>
  (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI;

/** Gives coordinates in screen points, with y growing southward. */
export function projectPosition({ lat, lng }: LatLng, zoom: number) {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  return { x: (worldSize * lng) / 360, y: -worldSize * projectLatitude(lat) };
}

/** Shrinks `padding` in proportion where it would cover the whole map. */
function limitPadding(padding: MapPadding, size: MapSize): MapPadding {
  const computeScale = (length: number, covered: number) =>
    clampValue((length - mapSizes.minimumViewport) / (covered || 1), 0, 1);
  const xScale = computeScale(size.width, padding.left + padding.right);
  const yScale = computeScale(size.height, padding.top + padding.bottom);
  return {
    top: padding.top * yScale,
    right: padding.right * xScale,
    bottom: padding.bottom * yScale,
    left: padding.left * xScale,
  };
}

export function fitBounds(
  [west, south, east, north]: BoundingBox,
  covered: MapPadding,
  size: MapSize
): Pick<CameraMove, 'center' | 'zoom' | 'padding'> {
  const margin = mapSizes.boundsMargin;
  const padding = limitPadding(
    {
      top: covered.top + margin.top,
      right: covered.right + margin.right,
      bottom: covered.bottom + margin.bottom,
      left: covered.left + margin.left,
    },
    size
  );
  const southY = projectLatitude(south);
  const northY = projectLatitude(north);
  const worldSize = Math.min(
    (size.width - padding.left - padding.right) / ((east - west) / 360),
    (size.height - padding.top - padding.bottom) / (northY - southY)
  );
  const zoom = Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
  return {
    center: {
      lat: unprojectLatitude((southY + northY) / 2),
      lng: (west + east) / 2,
    },
    zoom: clampValue(zoom, 0, MAX_FITTED_ZOOM),
    padding,
  };
}

export function computeCameraMove(
  camera: MapCamera,
  padding: MapPadding,
  size: MapSize
): CameraMove {
  const easedMove = { durationMs: durationsMs.slow, easing: 'ease' } as const;
  if ('bounds' in camera) {
    const fitted = fitBounds(camera.bounds, padding, size);
    return { ...fitted, headingDeg: 0, pitchDeg: 0, ...easedMove };
  }
  return {
    center: pickPosition(camera.center),
    zoom: camera.zoom,
    headingDeg: camera.headingDeg ?? 0,
    pitchDeg: camera.pitchDeg ?? 0,
    padding: limitPadding(padding, size),
    ...(camera.isFollowing
      ? { durationMs: FIX_ANIMATION_MS, easing: 'linear' }
      : easedMove),
  };
}
