// Builds route requests from the plan, the driver's position and the settings.

import type { PlannedTime } from '../../helpers/plannedTime';
import { pickPosition } from '../../helpers/positions';
import {
  api,
  type LatLng,
  type RouteRequest,
} from '../../services/api.generated';
import { selectFix, selectPosition } from '../driving/locationSlice';
import type { RootState } from '../types';
import { selectItinerary, selectPlannedTime } from './planSlice';

/** Below this speed a heading is noise, and the car can leave either way. */
const MIN_MOVING_SPEED_MPS = 2;

export interface RequestedTrip {
  /** Null is the driver's position. */
  origin: LatLng | null;
  destination: LatLng | null;
  stops: LatLng[];
  plannedTime: PlannedTime | null;
}

export const selectIsMoving = (state: RootState): boolean =>
  (selectFix(state)?.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;

/**
 * Returns the request for the plan with `overrides` applied, or null while the
 * origin or the destination is unknown.
 */
export function buildRouteRequest(
  state: RootState,
  overrides: Partial<RequestedTrip> = {}
): RouteRequest | null {
  const { origin, destination, stops, plannedTime } = {
    ...selectItinerary(state),
    plannedTime: selectPlannedTime(state),
    ...overrides,
  };
  const start = origin ?? selectPosition(state);
  if (!start || !destination) return null;

  const { avoidTolls, avoidHighways, useHov, voiceLanguage } =
    state.preferences;
  const request: RouteRequest = {
    origin: pickPosition(start),
    destination: pickPosition(destination),
    stops: stops.map(pickPosition),
    avoidTolls,
    avoidHighways,
    useHov,
    language: voiceLanguage,
  };
  const headingDeg = selectFix(state)?.headingDeg ?? null;
  if (plannedTime) {
    request[plannedTime.kind] = new Date(plannedTime.timeMs).toISOString();
  } else if (!origin && selectIsMoving(state) && headingDeg !== null) {
    request.headingDeg = Math.round(headingDeg);
  }
  return request;
}

export const fetchRoutes = (routeRequest: RouteRequest) =>
  api.endpoints.findRoutes.initiate(
    { routeRequest },
    { subscribe: false, forceRefetch: true }
  );
