// Distances, bearings and positions along a path. Offsets are haversine
// distances with the server's Earth radius, so they match the API's offsets.

import { decode } from '@mapbox/polyline';
import type { LatLng } from '../services/api.generated';
import { findIndexAfter } from './intervals';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
export const POLYLINE_PRECISION = 6;

export interface Path {
  /** At least two points. */
  points: LatLng[];
  /** The distance of each point from the first, along the path. */
  offsetsM: number[];
  lengthM: number;
}

export interface Projection {
  offsetM: number;
  /** From the projected position to the path. */
  distanceM: number;
  /** The path's direction at `offsetM`. */
  bearingDeg: number;
}

export const clampValue = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Maps any angle to the range from -180 to 180. */
const wrapDegrees = (degrees: number): number =>
  degrees - 360 * Math.round(degrees / 360);

/** The smaller angle between two bearings, from 0 to 180. */
export const measureAngleDeg = (firstDeg: number, secondDeg: number): number =>
  Math.abs(wrapDegrees(firstDeg - secondDeg));

export function measureDistanceM(from: LatLng, to: LatLng): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Metres east and north of `origin`, on the plane that is tangent there. */
function toLocalMeters(origin: LatLng, point: LatLng) {
  return {
    east:
      wrapDegrees(point.lng - origin.lng) *
      METERS_PER_DEGREE *
      Math.cos(origin.lat * RADIANS_PER_DEGREE),
    north: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

const toBearingDeg = (east: number, north: number): number =>
  (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;

/** Clockwise from north. Accurate for points up to a few kilometres apart. */
export function measureBearingDeg(from: LatLng, to: LatLng): number {
  const { east, north } = toLocalMeters(from, to);
  return toBearingDeg(east, north);
}

/** Drops repeated points, which have no bearing. `points` must not be empty. */
export function createPath(points: readonly LatLng[]): Path {
  const path: Path = { points: points.slice(0, 1), offsetsM: [0], lengthM: 0 };
  for (const point of points) {
    const segmentLengthM = measureDistanceM(path.points.at(-1)!, point);
    if (segmentLengthM === 0) continue;
    path.lengthM += segmentLengthM;
    path.points.push(point);
    path.offsetsM.push(path.lengthM);
  }
  return path.lengthM > 0
    ? path
    : { points: [points[0]!, points[0]!], offsetsM: [0, 0], lengthM: 0 };
}

export function decodePath(geometry: string): Path {
  return createPath(
    decode(geometry, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }))
  );
}

function findSegmentIndex({ offsetsM }: Path, offsetM: number): number {
  const nextIndex = findIndexAfter(offsetsM, offsetM, value => value);
  return clampValue(nextIndex - 1, 0, offsetsM.length - 2);
}

/** An `offsetM` outside the path gives its nearer end. */
export function getPointAt(path: Path, offsetM: number): LatLng {
  const index = findSegmentIndex(path, offsetM);
  const start = path.points[index]!;
  const end = path.points[index + 1]!;
  const startM = path.offsetsM[index]!;
  const endM = path.offsetsM[index + 1]!;
  if (offsetM <= startM) return start;
  if (offsetM >= endM) return end;
  const fraction = (offsetM - startM) / (endM - startM);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: wrapDegrees(start.lng + wrapDegrees(end.lng - start.lng) * fraction),
  };
}

export function getBearingAt(path: Path, offsetM: number): number {
  const index = findSegmentIndex(path, offsetM);
  return measureBearingDeg(path.points[index]!, path.points[index + 1]!);
}

export function slicePath(path: Path, fromM: number, toM: number): LatLng[] {
  return [
    getPointAt(path, fromM),
    ...path.points.slice(
      findSegmentIndex(path, fromM) + 1,
      findSegmentIndex(path, toM) + 1
    ),
    getPointAt(path, toM),
  ];
}

/** Projects `position` on each segment between two offsets. */
export function listProjections(
  path: Path,
  position: LatLng,
  fromM = 0,
  toM = path.lengthM
): Projection[] {
  const projections: Projection[] = [];
  const lastIndex = findSegmentIndex(path, toM);
  for (let index = findSegmentIndex(path, fromM); index <= lastIndex; index++) {
    const start = toLocalMeters(position, path.points[index]!);
    const end = toLocalMeters(position, path.points[index + 1]!);
    const east = end.east - start.east;
    const north = end.north - start.north;
    const startM = path.offsetsM[index]!;
    const lengthM = path.offsetsM[index + 1]! - startM;
    const nearestFraction =
      -(start.east * east + start.north * north) / (east ** 2 + north ** 2);
    const nearestM = clampValue(startM + nearestFraction * lengthM, fromM, toM);
    const fraction =
      lengthM === 0 ? 0 : clampValue((nearestM - startM) / lengthM, 0, 1);
    projections.push({
      offsetM: startM + fraction * lengthM,
      distanceM: Math.hypot(
        start.east + east * fraction,
        start.north + north * fraction
      ),
      bearingDeg: toBearingDeg(east, north),
    });
  }
  return projections;
}

/** The point of the path between two offsets that is nearest to `position`. */
export function projectOnPath(
  path: Path,
  position: LatLng,
  fromM = 0,
  toM = path.lengthM
): Projection {
  return listProjections(path, position, fromM, toM).reduce((nearest, next) =>
    next.distanceM < nearest.distanceM ? next : nearest
  );
}
