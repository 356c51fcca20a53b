// Traffic colors. Each direction of a road is drawn on its own side.

import { decodePath } from '../../../guidance/geometry';
import type { MapOverlay } from '../../../platform/map/types';
import type {
  DrivingSide,
  TrafficSegment,
} from '../../../services/api.generated';
import { trafficColors } from '../../../theme';
import { mapLineWidths } from '../../../theme/map';
import {
  createCollection,
  createLine,
  interpolateByZoom,
  ROUND_LINE,
} from './features';

const LEVELS_BY_SEVERITY = Object.keys(trafficColors);

export function buildTrafficOverlay(
  segments: TrafficSegment[],
  drivingSide: DrivingSide,
  casingColor: string
): MapOverlay {
  const features = segments.map(({ geometry, level }) => {
    const { points } = decodePath(geometry);
    // `line-offset` shifts a line to the right of its direction.
    if (drivingSide === 'left') points.reverse();
    return createLine(points, {
      level,
      color: trafficColors[level],
      severity: LEVELS_BY_SEVERITY.indexOf(level),
    });
  });
  const offset = interpolateByZoom(mapLineWidths.trafficOffset);
  const width = interpolateByZoom(mapLineWidths.traffic);
  return {
    id: 'traffic',
    data: createCollection(features),
    layers: [
      {
        id: 'traffic-casing',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': casingColor,
          'line-width': interpolateByZoom(mapLineWidths.trafficCasing),
          'line-offset': offset,
        },
      },
      {
        id: 'traffic-line',
        type: 'line',
        layout: { ...ROUND_LINE, 'line-sort-key': ['get', 'severity'] },
        paint: {
          'line-color': ['get', 'color'],
          'line-width': width,
          'line-offset': offset,
        },
      },
      {
        id: 'traffic-closure-dashes',
        type: 'line',
        filter: ['==', ['get', 'level'], 'closed'],
        paint: {
          'line-color': casingColor,
          'line-width': width,
          'line-offset': offset,
          'line-dasharray': [1, 1.5],
        },
      },
    ],
  };
}
