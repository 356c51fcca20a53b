// Bounding boxes in the API's form: `west` exceeds `east` across the antimeridian.

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../guidance/geometry';
import type { BoundingBox, LatLng } from '../services/api.generated';

/** Degrees from `fromLng` eastward to `toLng`, in [0, 360). */
function measureEastward(fromLng: number, toLng: number): number {
  return (((toLng - fromLng) % 360) + 360) % 360;
}

function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : measureEastward(-180, lng) - 180;
}

export function getWidthDeg([west, , east]: BoundingBox): number {
  return east >= west ? east - west : east - west + 360;
}

export function containsPosition(
  bbox: BoundingBox,
  { lat, lng }: LatLng
): boolean {
  return containsBox(bbox, [lng, lat, lng, lat]);
}

export function containsBox(outer: BoundingBox, inner: BoundingBox): boolean {
  const [outerWest, outerSouth, , outerNorth] = outer;
  const [innerWest, innerSouth, , innerNorth] = inner;
  const requiredWidthDeg = Math.min(
    360,
    measureEastward(outerWest, innerWest) + getWidthDeg(inner)
  );
  return (
    innerSouth >= outerSouth &&
    innerNorth <= outerNorth &&
    requiredWidthDeg <= getWidthDeg(outer)
  );
}

/** The result is within the API's ranges, even if `bbox` is not. */
function padBox(
  bbox: BoundingBox,
  lngMarginDeg: number,
  latMarginDeg: number
): BoundingBox {
  const [west, south, east, north] = bbox;
  const coversAllLongitudes = getWidthDeg(bbox) + 2 * lngMarginDeg >= 360;
  return [
    coversAllLongitudes ? -180 : wrapLongitude(west - lngMarginDeg),
    Math.max(-90, south - latMarginDeg),
    coversAllLongitudes ? 180 : wrapLongitude(east + lngMarginDeg),
    Math.min(90, north + latMarginDeg),
  ];
}

/** Adds `ratio` of the width and of the height on each side. */
export function expandBox(bbox: BoundingBox, ratio: number): BoundingBox {
  const [, south, , north] = bbox;
  return padBox(bbox, getWidthDeg(bbox) * ratio, (north - south) * ratio);
}

/** Returns the box around `origin` and `positions`, with `marginM` on each side. */
export function enclosePositions(
  origin: LatLng,
  positions: LatLng[],
  marginM: number
): BoundingBox {
  const lngOffsets = positions.map(({ lng }) =>
    wrapLongitude(lng - origin.lng)
  );
  const lats = positions.map(({ lat }) => lat);
  const latMarginDeg = marginM / METERS_PER_DEGREE;
  return padBox(
    [
      origin.lng + Math.min(0, ...lngOffsets),
      Math.min(origin.lat, ...lats),
      origin.lng + Math.max(0, ...lngOffsets),
      Math.max(origin.lat, ...lats),
    ],
    latMarginDeg / Math.cos(origin.lat * RADIANS_PER_DEGREE),
    latMarginDeg
  );
}

export function getCenter(bbox: BoundingBox): LatLng {
  const [west, south, , north] = bbox;
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude(west + getWidthDeg(bbox) / 2),
  };
}
