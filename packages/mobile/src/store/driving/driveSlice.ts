// The active drive. It is stored on the phone, so it holds nothing that changes
// with each fix.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { DeclinedRoute } from '../../guidance/routeChoice';
import { isSamePosition, pickPosition } from '../../helpers/positions';
import type {
  DelayCause,
  LatLng,
  RemainingRoute,
  Route,
  SearchResult,
} from '../../services/api.generated';
import { signedOut } from '../appEvents';

/** A route with the places that it was requested for. */
export interface DrivePlan {
  route: Route;
  destination: SearchResult;
  stops: SearchResult[];
  reachedStopCount: number;
}

export interface ActiveDrive {
  id: string;
  /** The planned Trip that this drive carries out. */
  plannedTripId: string | null;
  origin: LatLng;
  /** Where the phone was at Go. `origin` can be a place that the driver chose. */
  startPosition: LatLng;
  startedAtMs: number;
  /** When the route was last replaced or refreshed. */
  updatedAtMs: number;
  plan: DrivePlan;
  /** The distance driven on the routes that `plan` replaced. */
  previousDistanceM: number;
  declinedRoutes: DeclinedRoute[];
}

export type RouteChange =
  | { reason: 'offRoute' | 'itinerary' | 'renewal'; isTollUnavoidable: boolean }
  | { reason: 'closure' }
  | {
      reason: 'faster';
      savingS: number;
      cause: DelayCause | null;
      replacedDrive: ActiveDrive;
    }
  | { reason: 'undo'; declinedRoute: DeclinedRoute };

export interface TripSummary {
  destination: SearchResult;
  distanceM: number;
  durationS: number;
}

interface PlanChange {
  plan: DrivePlan;
  previousDistanceM: number;
  change: RouteChange;
  /** The timestamp of the fix that the change was decided on. */
  timeMs: number;
}

interface DriveEnd {
  driveId: string;
  /** Null when the drive was cancelled. */
  summary: TripSummary | null;
}

interface DriveState {
  active: ActiveDrive | null;
  /** The stops and destinations that the active drive had in earlier plans only. */
  formerWaypoints: LatLng[];
}

const initialState: DriveState = { active: null, formerWaypoints: [] };

export const listWaypoints = ({ stops, destination }: DrivePlan): LatLng[] => [
  ...stops,
  destination,
];

export const driveSlice = createSlice({
  name: 'drive',
  initialState,
  reducers: {
    driveStarted: (_, action: PayloadAction<ActiveDrive>) => ({
      ...initialState,
      active: action.payload,
    }),
    planChanged(
      { active, formerWaypoints },
      { payload }: PayloadAction<PlanChange>
    ) {
      if (!active) return;
      const waypoints = listWaypoints(payload.plan);
      for (const previous of listWaypoints(active.plan)) {
        if (!waypoints.some(waypoint => isSamePosition(waypoint, previous))) {
          formerWaypoints.push(pickPosition(previous));
        }
      }
      active.plan = payload.plan;
      active.updatedAtMs = payload.timeMs;
      active.previousDistanceM = payload.previousDistanceM;
      if (payload.change.reason === 'undo') {
        active.declinedRoutes.push(payload.change.declinedRoute);
      } else if (payload.change.reason === 'itinerary') {
        active.declinedRoutes = [];
      }
    },
    conditionsRefreshed(
      { active },
      action: PayloadAction<RemainingRoute & { timeMs: number }>
    ) {
      if (!active) return;
      const { remainingDurationS, isClosed, timeMs, ...conditions } =
        action.payload;
      Object.assign(active.plan.route, conditions);
      active.updatedAtMs = timeMs;
    },
    stopReached({ active }) {
      if (active) active.plan.reachedStopCount += 1;
    },
    driveEnded: {
      prepare: (payload: DriveEnd) => ({ payload }),
      reducer: () => initialState,
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, action) =>
      action.payload.reason === 'expired' ? state : initialState
    ),
  selectors: {
    selectActiveDrive: state => state.active,
    selectIsDriving: state => state.active !== null,
    selectDrivePlan: state => state.active?.plan ?? null,
    selectActiveRoute: state => state.active?.plan.route ?? null,
  },
});

export const {
  driveStarted,
  planChanged,
  conditionsRefreshed,
  stopReached,
  driveEnded,
} = driveSlice.actions;
export const {
  selectActiveDrive,
  selectIsDriving,
  selectDrivePlan,
  selectActiveRoute,
} = driveSlice.selectors;

export interface DriveItinerary {
  origin: LatLng;
  destination: SearchResult;
  /** The stops still ahead. */
  stops: SearchResult[];
}

export const selectDriveItinerary = createSelector(
  [selectActiveDrive],
  (drive): DriveItinerary | null =>
    drive && {
      origin: drive.origin,
      destination: drive.plan.destination,
      stops: drive.plan.stops.slice(drive.plan.reachedStopCount),
    }
);
