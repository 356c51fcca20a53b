// Chooses where each route's label lies, from the routes' shapes on the screen.

import { getPointAt, type Path } from '../../guidance/geometry';
import type { LatLng } from '../../services/api.generated';
import { mapSizes } from '../../theme/map';
import { projectPosition } from './camera';

const SAMPLE_COUNT = 60;

export interface LabelPlacement {
  position: LatLng;
  isBelow: boolean;
}

/** A rectangle by its center, in screen points. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The distance between two boxes, which is negative where they overlap. */
const measureGap = (first: Box, second: Box): number =>
  Math.max(
    Math.abs(first.x - second.x) - (first.width + second.width) / 2,
    Math.abs(first.y - second.y) - (first.height + second.height) / 2
  );

const countOverlaps = (box: Box, others: Box[]): number =>
  others.filter(other => measureGap(box, other) < 0).length;

function createMarkerBox(
  tip: { x: number; y: number },
  size: { width: number; height: number },
  isBelow = false
): Box {
  return { ...size, x: tip.x, y: tip.y + size.height / (isBelow ? 2 : -2) };
}

const samplePath = (path: Path, zoom: number) =>
  Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const position = getPointAt(
      path,
      (path.lengthM * (index + 0.5)) / SAMPLE_COUNT
    );
    return {
      position,
      ...projectPosition(position, zoom),
      width: 0,
      height: 0,
    };
  });

/**
 * A label points where its route is far from the others, hides little of any
 * route, and overlaps no pin or earlier label. Null means that none fits.
 */
export function placeRouteLabels(
  paths: Path[],
  pins: LatLng[],
  zoom: number
): (LabelPlacement | null)[] {
  const samplesByRoute = paths.map(path => samplePath(path, zoom));
  const allSamples = samplesByRoute.flat();
  const occupiedBoxes = pins.map(pin =>
    createMarkerBox(projectPosition(pin, zoom), mapSizes.pin)
  );

  const candidates = samplesByRoute.flatMap((samples, routeIndex) => {
    const otherSamples = samplesByRoute.filter(list => list !== samples).flat();
    // Distance from both ends puts the label of a single route at its middle.
    const avoidedSamples = [...otherSamples, samples[0]!, samples.at(-1)!];
    return samples.flatMap(sample => {
      const separation = Math.min(
        ...avoidedSamples.map(other => measureGap(sample, other))
      );
      return [false, true].map(isBelow => {
        const box = createMarkerBox(sample, mapSizes.routeLabel, isBelow);
        return {
          routeIndex,
          box,
          placement: { position: sample.position, isBelow },
          score: separation / (1 + countOverlaps(box, allSamples)),
        };
      });
    });
  });
  candidates.sort((first, second) => second.score - first.score);

  const placements: (LabelPlacement | null)[] = paths.map(() => null);
  for (const { routeIndex, box, placement } of candidates) {
    if (placements[routeIndex] || countOverlaps(box, occupiedBoxes) > 0)
      continue;
    placements[routeIndex] = placement;
    occupiedBoxes.push(box);
  }
  // Labels on the alternatives alone would emphasize them over the best route.
  return placements[0] ? placements : paths.map(() => null);
}
