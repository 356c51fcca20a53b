// What the car's display shows for the current state.

import { computeRemainingDurationS } from '../../guidance/timeline';
import { isSamePosition } from '../../helpers/positions';
import { toDestination } from '../../helpers/planning/savedPlaces';
import { roundDistance } from '../../helpers/units';
import type {
  CarContent,
  CarDrive,
  CarEstimate,
  CarGuidance,
} from '../../platform/car/types';
import type { Route } from '../../services/api.generated';
import { selectSavedPlaces } from '../account/savedPlacesSlice';
import { selectActiveDrive } from '../driving/driveSlice';
import { selectGuidance } from '../driving/guidanceSlice';
import { selectLocationAccess } from '../driving/locationSlice';
import {
  selectFollowUp,
  selectIsGpsLost,
  selectIsOffRoute,
  selectLanes,
  selectManeuverDistanceM,
  selectNextManeuver,
  selectRemainingDistanceM,
  selectRemainingDurationS,
  selectRouteOffsetM,
} from '../driving/selectors';
import { selectRecentPlaces } from '../planning/recentPlacesSlice';
import type { RootState } from '../types';

function computeEstimate(
  state: RootState,
  route: Route,
  distanceM: number
): CarEstimate {
  const durationBeyondS = computeRemainingDurationS(
    route.timeline,
    selectRouteOffsetM(state) + distanceM
  );
  return {
    distance: roundDistance(distanceM, state.preferences.units),
    durationS: Math.max(0, selectRemainingDurationS(state) - durationBeyondS),
  };
}

function selectCarGuidance(state: RootState, route: Route): CarGuidance {
  if (selectLocationAccess(state) === 'denied')
    return { status: 'locationOff' };
  const step = selectNextManeuver(state);
  // The car has one card, and in a tunnel the next maneuver matters more.
  const { offsetM, tracking } = selectGuidance(state);
  const isDeadReckoning = offsetM > tracking.offsetM;
  if (selectIsGpsLost(state) && !isDeadReckoning) return { status: 'gpsLost' };
  if (selectIsOffRoute(state) || !step) return { status: 'offRoute' };

  const followUp = selectFollowUp(state);
  return {
    status: 'onRoute',
    next: {
      step,
      estimate: computeEstimate(state, route, selectManeuverDistanceM(state)),
      lanes: selectLanes(state),
    },
    followUp: followUp && {
      step: followUp,
      estimate: computeEstimate(
        state,
        route,
        followUp.startM - selectRouteOffsetM(state)
      ),
      lanes: null,
    },
  };
}

function selectCarDrive(state: RootState): CarDrive | null {
  const drive = selectActiveDrive(state);
  if (!drive) return null;
  const { route, destination } = drive.plan;
  return {
    routeId: route.id,
    drivingSide: route.drivingSide,
    origin: drive.origin,
    destination,
    estimate: computeEstimate(state, route, selectRemainingDistanceM(state)),
    guidance: selectCarGuidance(state, route),
  };
}

/** The content can change only when one of these does. */
export const listContentInputs = (state: RootState): unknown[] => [
  state.preferences,
  selectActiveDrive(state),
  selectGuidance(state),
  selectLocationAccess(state),
  selectSavedPlaces(state),
  selectRecentPlaces(state),
];

export function selectCarContent(state: RootState): CarContent | null {
  if (!state.preferences.carDisplay) return null;
  const savedPlaces = selectSavedPlaces(state).map(toDestination);
  return {
    savedPlaces,
    recentPlaces: selectRecentPlaces(state).filter(
      recent => !savedPlaces.some(saved => isSamePosition(saved, recent))
    ),
    drive: selectCarDrive(state),
  };
}
