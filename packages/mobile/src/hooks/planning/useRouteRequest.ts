// A route request that stays the same object until the car has moved
// `MAX_ORIGIN_DISTANCE_M`, so that a query on it does not run for every GPS fix.

import { measureDistanceM } from '../../guidance/geometry';
import type { RouteRequest } from '../../services/api.generated';
import {
  buildRouteRequest,
  type RequestedTrip,
} from '../../store/planning/routeRequest';
import { useAppSelector } from '../useStore';

const MAX_ORIGIN_DISTANCE_M = 500;

const serializeWithoutOrigin = (request: RouteRequest): string =>
  JSON.stringify({ ...request, origin: null, headingDeg: null });

function areRequestsEquivalent(
  first: RouteRequest | null,
  second: RouteRequest | null
): boolean {
  if (!first || !second) return first === second;
  return (
    measureDistanceM(first.origin, second.origin) < MAX_ORIGIN_DISTANCE_M &&
    serializeWithoutOrigin(first) === serializeWithoutOrigin(second)
  );
}

export function useRouteRequest(
  overrides: Partial<RequestedTrip>
): RouteRequest | null {
  return useAppSelector(
    state => buildRouteRequest(state, overrides),
    areRequestsEquivalent
  );
}
