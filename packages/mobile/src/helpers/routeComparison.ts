// Compares route options with each other.

import {
  decodePath,
  getPointAt,
  measureDistanceM,
  type Path,
} from '../guidance/geometry';
import type { LatLng, Route } from '../services/api.generated';

const MIN_NOTICEABLE_DURATION_S = 60;
const SLOW_DELAY_RATIO = 0.15;
const LABEL_SAMPLE_COUNT = 100;
/** A label's width as a fraction of a route that fills the screen. */
const LABEL_SPACING_RATIO = 0.22;
const CROWDED_SCORE_RATIO = 0.15;

export const isRouteAllowed = (route: Route): boolean =>
  route.missingPassTypes.length === 0;

export const hasNoticeableDelay = (route: Route): boolean =>
  route.trafficDelayS >= MIN_NOTICEABLE_DURATION_S;

export const isRouteSlow = (route: Route): boolean =>
  hasNoticeableDelay(route) &&
  route.trafficDelayS >= SLOW_DELAY_RATIO * route.durationS;

/** `routes` is sorted by duration. */
export function findRouteAdvantage(
  route: Route,
  routes: Route[]
): 'fastest' | 'shortest' | null {
  if (routes.length < 2) return null;
  if (route === routes[0]) return 'fastest';
  const isShortest = routes.every(
    other => other === route || other.distanceM > route.distanceM
  );
  return isShortest ? 'shortest' : null;
}

export interface HiddenRoute {
  missingPassTypes: string[];
  /** Null when it saves no noticeable time or no other route exists. */
  savingS: number | null;
  hasAlternative: boolean;
}

/** Describes the fastest route that lacks a pass. `routes` is sorted by duration. */
export function findHiddenRoute(routes: Route[]): HiddenRoute | null {
  const hidden = routes.find(route => !isRouteAllowed(route));
  if (!hidden) return null;
  const allowed = routes.find(isRouteAllowed);
  const savingS = allowed ? allowed.durationS - hidden.durationS : 0;
  return {
    missingPassTypes: hidden.missingPassTypes,
    savingS: savingS >= MIN_NOTICEABLE_DURATION_S ? savingS : null,
    hasAlternative: allowed !== undefined,
  };
}

const samplePath = (path: Path): LatLng[] =>
  Array.from({ length: LABEL_SAMPLE_COUNT }, (_, index) =>
    getPointAt(path, (path.lengthM * (index + 0.5)) / LABEL_SAMPLE_COUNT)
  );

export interface LabelPlacement {
  position: LatLng;
  isBelow: boolean;
}

const findNearestPoint = (position: LatLng, points: LatLng[]) =>
  points
    .map(point => ({ point, distanceM: measureDistanceM(position, point) }))
    .reduce((nearest, next) =>
      next.distanceM < nearest.distanceM ? next : nearest
    );

/**
 * Places each route's label where the route is farthest from the others, on the
 * side that faces away from them, and apart from the earlier labels.
 */
export function placeRouteLabels(routes: Route[]): LabelPlacement[] {
  const paths = routes.map(({ geometry }) => decodePath(geometry));
  if (paths.length < 2) {
    return paths.map(path => ({
      position: getPointAt(path, path.lengthM / 2),
      isBelow: false,
    }));
  }
  const spacingM = LABEL_SPACING_RATIO * paths[0]!.lengthM;
  const samplesByRoute = paths.map(samplePath);
  const placements: LabelPlacement[] = [];
  for (const samples of samplesByRoute) {
    const otherSamples = samplesByRoute.filter(list => list !== samples).flat();
    const candidates = samples.map(position => {
      const { point, distanceM } = findNearestPoint(position, otherSamples);
      const isCrowded = placements.some(
        placed => measureDistanceM(placed.position, position) < spacingM
      );
      return {
        placement: { position, isBelow: point.lat > position.lat },
        score: isCrowded ? distanceM * CROWDED_SCORE_RATIO : distanceM,
      };
    });
    const best = candidates.reduce((first, second) =>
      second.score > first.score ? second : first
    );
    placements.push(best.placement);
  }
  return placements;
}
