// An arrow on the route line through the next turn.

import {
  getBearingAt,
  getPointAt,
  slicePath,
  type Path,
} from '../../../guidance/geometry';
import type { MapLayer, MapOverlay } from '../../../platform/map/types';
import {
  mapLineWidths,
  turnArrowColors,
  type LineWidths,
} from '../../../theme/map';
import {
  createCollection,
  createLine,
  createPoint,
  interpolateByZoom,
  MARKER_SCALE,
  ROUND_LINE,
} from './features';

const TAIL_LENGTH_M = 25;
const HEAD_DISTANCE_M = 20;
const MIN_ARROW_ZOOM = 15;

const createShaftLayer = (
  id: string,
  color: string,
  widths: LineWidths
): MapLayer => ({
  id,
  type: 'line',
  minzoom: MIN_ARROW_ZOOM,
  filter: ['!', ['has', 'bearingDeg']],
  layout: ROUND_LINE,
  paint: { 'line-color': color, 'line-width': interpolateByZoom(widths) },
});

function createHeadLayer(): MapLayer {
  // The image fits the shaft's width at street level.
  const [city, district, street] = mapLineWidths.turnArrow;
  const scale = MARKER_SCALE / street;
  return {
    id: 'turn-arrow-head',
    type: 'symbol',
    minzoom: MIN_ARROW_ZOOM,
    filter: ['has', 'bearingDeg'],
    layout: {
      'icon-image': 'turn_arrow_head',
      'icon-size': interpolateByZoom([
        city * scale,
        district * scale,
        street * scale,
      ]),
      'icon-rotate': ['get', 'bearingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
    },
  };
}

function listArrowFeatures(path: Path, turnOffsetM: number) {
  const headM = turnOffsetM + HEAD_DISTANCE_M;
  return [
    createLine(slicePath(path, turnOffsetM - TAIL_LENGTH_M, headM), {}),
    createPoint(getPointAt(path, headM), {
      bearingDeg: getBearingAt(path, headM),
    }),
  ];
}

export function buildTurnArrowOverlay(
  path: Path | null,
  turnOffsetM: number | null
): MapOverlay {
  const { fill, casing } = turnArrowColors;
  return {
    id: 'turn-arrow',
    data: createCollection(
      path && turnOffsetM !== null ? listArrowFeatures(path, turnOffsetM) : []
    ),
    layers: [
      createShaftLayer(
        'turn-arrow-casing',
        casing,
        mapLineWidths.turnArrowCasing
      ),
      createShaftLayer('turn-arrow-line', fill, mapLineWidths.turnArrow),
      createHeadLayer(),
    ],
  };
}
