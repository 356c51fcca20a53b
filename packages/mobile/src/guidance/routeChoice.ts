// Decides whether a route from a refresh replaces the active one.

import { isRouteAllowed } from '../helpers/planning/routeComparison';
import type { LatLng, Route, RouteRefresh } from '../services/api.generated';
import { decodePath, getPointAt, projectOnPath, type Path } from './geometry';

const MIN_SAVING_S = 180;
const SAMPLE_COUNT = 40;
const SAME_ROAD_DISTANCE_M = 20;

/** A faster route that the driver did not take, and its saving at that time. */
export interface DeclinedRoute {
  geometry: string;
  savingS: number;
}

export function listDeclinedRoutes(
  chosen: Route,
  options: Route[]
): DeclinedRoute[] {
  return options
    .filter(
      route => isRouteAllowed(route) && route.durationS < chosen.durationS
    )
    .map(({ geometry, durationS }) => ({
      geometry,
      savingS: chosen.durationS - durationS,
    }));
}

/** Evenly spaced points of `candidate` that are not on `active`. */
function listDetourPoints(candidate: Path, active: Path): LatLng[] {
  return Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    getPointAt(candidate, (candidate.lengthM * (index + 0.5)) / SAMPLE_COUNT)
  ).filter(
    point => projectOnPath(active, point).distanceM > SAME_ROAD_DISTANCE_M
  );
}

export const staysOnPath = (route: Route, path: Path): boolean =>
  listDetourPoints(decodePath(route.geometry), path).length === 0;

/** Whether `candidate`, where it differs from `active`, mostly follows `other`. */
function followsPath(candidate: Path, active: Path, other: Path): boolean {
  const detourPoints = listDetourPoints(candidate, active);
  const sharedPoints = detourPoints.filter(
    point => projectOnPath(other, point).distanceM <= SAME_ROAD_DISTANCE_M
  );
  return 2 * sharedPoints.length >= detourPoints.length;
}

export function findFasterRoute(
  { routes, current }: RouteRefresh,
  activePath: Path,
  declinedRoutes: DeclinedRoute[]
): { route: Route; savingS: number } | null {
  for (const route of routes.filter(isRouteAllowed)) {
    const savingS = current.remainingDurationS - route.durationS;
    if (savingS < MIN_SAVING_S) continue;
    const path = decodePath(route.geometry);
    const isDeclined = declinedRoutes.some(
      declined =>
        savingS < declined.savingS + MIN_SAVING_S &&
        followsPath(path, activePath, decodePath(declined.geometry))
    );
    if (!isDeclined) return { route, savingS };
  }
  return null;
}
