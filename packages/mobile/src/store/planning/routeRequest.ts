// Builds route requests from the plan, the driver's position and the settings.

import type { PlannedTime } from '../../helpers/planning/plannedTime';
import type { RouteRequest } from '../../services/api.generated';
import {
  buildItineraryRequest,
  toRequestHeading,
} from '../driving/itineraryRequest';
import { selectFix, selectPosition } from '../driving/locationSlice';
import type { RootState } from '../types';
import {
  selectItinerary,
  selectPlannedTime,
  type Itinerary,
} from './planSlice';

/** Below this speed a heading is noise, and the car can leave either way. */
const MIN_MOVING_SPEED_MPS = 2;

export interface RequestedTrip extends Itinerary {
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

  const request: RouteRequest = {
    ...buildItineraryRequest(state, { origin: start, destination, stops }),
    language: state.preferences.voiceLanguage,
  };
  const fix = selectFix(state);
  if (plannedTime) {
    request[plannedTime.kind] = new Date(plannedTime.timeMs).toISOString();
  } else if (!origin && fix && selectIsMoving(state)) {
    request.headingDeg = toRequestHeading(fix);
  }
  return request;
}
