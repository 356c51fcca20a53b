// Route lines: the alternatives, the driven part, and the part ahead with its
// traffic colors.

import type { Theme } from '../../../context/ThemeContext';
import { slicePath, type Path } from '../../../guidance/geometry';
import type { MapLayer, MapOverlay } from '../../../platform/map/types';
import type {
  Interval,
  TrafficInterval,
} from '../../../services/api.generated';
import { trafficColors } from '../../../theme';
import { mapColors, mapLineWidths } from '../../../theme/map';
import {
  createCollection,
  createLine,
  interpolateByZoom,
  ROUND_LINE,
} from './features';

/** Draws each line in its `color`, with an outline if it has a `casingColor`. */
const createLineLayers = (id: string): MapLayer[] => [
  {
    id: `${id}-casing`,
    type: 'line',
    filter: ['has', 'casingColor'],
    // A round cap would show where two sections of the route meet.
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'casingColor'],
      'line-width': interpolateByZoom(mapLineWidths.routeCasing),
    },
  },
  {
    id: `${id}-line`,
    type: 'line',
    layout: ROUND_LINE,
    paint: {
      'line-color': ['get', 'color'],
      'line-width': interpolateByZoom(mapLineWidths.route),
    },
  },
];

const createLineOverlay = (
  id: string,
  lines: ReturnType<typeof createLine>[]
): MapOverlay => ({
  id,
  data: createCollection(lines),
  layers: createLineLayers(id),
});

export function buildAlternativesOverlay(
  alternatives: { id: string; path: Path }[],
  { colors, colorScheme }: Theme
): MapOverlay {
  const lines = alternatives.map(({ id, path }) =>
    createLine(path.points, {
      id,
      color: colors.routeAlternative,
      casingColor: mapColors[colorScheme].alternativeCasing,
    })
  );
  return createLineOverlay('alternatives', lines);
}

/** The whole route in a faded color. The part ahead is drawn over it. */
export function buildDrivenOverlay(
  path: Path | null,
  { colorScheme }: Theme
): MapOverlay {
  const color = mapColors[colorScheme].drivenRoute;
  return createLineOverlay(
    'route-driven',
    path ? [createLine(path.points, { color })] : []
  );
}

export function buildRouteSectionOverlay(
  id: string,
  path: Path | null,
  traffic: TrafficInterval[],
  section: Interval,
  { colors }: Theme
): MapOverlay {
  function clipToSection(interval: Interval, properties: object) {
    if (!path) return [];
    const startM = Math.max(interval.startM, section.startM);
    const endM = Math.min(interval.endM, section.endM, path.lengthM);
    return startM < endM
      ? [createLine(slicePath(path, startM, endM), properties)]
      : [];
  }
  return createLineOverlay(id, [
    ...clipToSection(section, {
      color: colors.route,
      casingColor: colors.routeCasing,
    }),
    ...traffic
      .filter(({ level }) => level !== 'free')
      .flatMap(({ level, ...interval }) =>
        clipToSection(interval, { level, color: trafficColors[level] })
      ),
  ]);
}
