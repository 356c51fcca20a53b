// GeoJSON constructors and style-spec fragments that the overlays share.

import type { Feature, FeatureCollection, LineString, Point } from 'geojson';
import type { ExpressionSpecification } from 'maplibre-gl';
import type { LatLng } from '../../../services/api.generated';
import { MARKER_PIXEL_RATIO, type LineWidths } from '../../../theme/map';

export const MARKER_SCALE = 1 / MARKER_PIXEL_RATIO;

export const ROUND_LINE = {
  'line-cap': 'round',
  'line-join': 'round',
} as const;

export const createCollection = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export const createPoint = <Properties extends object>(
  { lat, lng }: LatLng,
  properties: Properties
): Feature<Point, Properties> => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});

export const createLine = (
  points: LatLng[],
  properties: object
): Feature<LineString> => ({
  type: 'Feature',
  geometry: {
    type: 'LineString',
    coordinates: points.map(({ lat, lng }) => [lng, lat]),
  },
  properties,
});

export function interpolateByZoom([
  city,
  district,
  street,
]: LineWidths): ExpressionSpecification {
  const stops = [11, city, 15, district, 18, street];
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}
