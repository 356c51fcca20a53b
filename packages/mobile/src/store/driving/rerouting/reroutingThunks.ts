// Requests routes from the car's position and adopts the one that applies.

import { nanoid } from '@reduxjs/toolkit';
import { findFasterRoute, staysOnPath } from '../../../guidance/routeChoice';
import { isRouteAllowed } from '../../../helpers/planning/routeComparison';
import type { Fix } from '../../../platform/types';
import {
  api,
  type Route,
  type RouteRefresh,
  type RouteRequest,
} from '../../../services/api.generated';
import { isApiError } from '../../../services/apiError';
import { fetchRoutes } from '../../../services/uncachedApi';
import type { AppThunk, RootState } from '../../types';
import {
  conditionsRefreshed,
  planChanged,
  selectActiveDrive,
  selectActiveRoute,
  type DriveItinerary,
  type RouteChange,
} from '../driveSlice';
import { selectFix } from '../locationSlice';
import { buildItineraryRequest, toRequestHeading } from '../itineraryRequest';
import { selectActivePath, selectRouteOffsetM } from '../selectors';
import {
  detourNotFound,
  routeRequested,
  routeRequestSettled,
  selectRouteNotice,
  type RequestPurpose,
} from './reroutingSlice';

export type RerouteResult =
  | { status: 'changed' | 'superseded' | 'passRequired' }
  | { status: 'failed'; error: unknown };

function buildRerouteRequest(
  state: RootState,
  fix: Fix,
  itinerary: DriveItinerary
): RouteRequest {
  return {
    ...buildItineraryRequest(state, { ...itinerary, origin: fix }),
    headingDeg: toRequestHeading(fix),
    language: state.preferences.voiceLanguage,
  };
}

/** Resolves with null if a newer request or the drive's end came first. */
const awaitLatestResponse =
  <Response>(
    purpose: RequestPurpose,
    fix: Fix,
    request: PromiseLike<Response>
  ): AppThunk<Promise<Response | null>> =>
  async (dispatch, getState) => {
    const id = nanoid();
    dispatch(routeRequested({ id, purpose, timeMs: fix.timestampMs }));
    const response = await request;
    if (getState().rerouting.pendingRequest?.id !== id) return null;
    dispatch(routeRequestSettled());
    return response;
  };

const adoptRoute =
  (
    route: Route,
    fix: Fix,
    { destination, stops }: DriveItinerary,
    change: RouteChange
  ): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    dispatch(
      planChanged({
        plan: { route, destination, stops, reachedStopCount: 0 },
        previousDistanceM:
          (selectActiveDrive(state)?.previousDistanceM ?? 0) +
          selectRouteOffsetM(state),
        change,
        timeMs: fix.timestampMs,
      })
    );
  };

/** Replaces the route with the fastest one that the driver's passes allow. */
export const replaceRoute =
  (
    reason: Exclude<RequestPurpose, 'refresh'>,
    fix: Fix,
    itinerary: DriveItinerary
  ): AppThunk<Promise<RerouteResult>> =>
  async (dispatch, getState) => {
    const request = dispatch(
      fetchRoutes(buildRerouteRequest(getState(), fix, itinerary))
    );
    const response = await dispatch(awaitLatestResponse(reason, fix, request));
    if (!response) return { status: 'superseded' };
    const { data, error } = response;
    if (!data) return { status: 'failed', error };
    const allowedRoutes = data.routes.filter(isRouteAllowed);
    // A renewal only replaces an expired id, so the driver's choice stands.
    const keptPath = reason === 'renewal' ? selectActivePath(getState()) : null;
    const route =
      allowedRoutes.find(option => keptPath && staysOnPath(option, keptPath)) ??
      allowedRoutes[0];
    if (!route) return { status: 'passRequired' };
    const isTollUnavoidable = data.warnings.some(
      ({ code }) => code === 'toll_unavoidable'
    );
    dispatch(adoptRoute(route, fix, itinerary, { reason, isTollUnavoidable }));
    return { status: 'changed' };
  };

const applyRefresh =
  (refresh: RouteRefresh, fix: Fix, itinerary: DriveItinerary): AppThunk =>
  (dispatch, getState) => {
    dispatch(
      conditionsRefreshed({ ...refresh.current, timeMs: fix.timestampMs })
    );
    if (refresh.current.isClosed) {
      const detour = refresh.routes.find(isRouteAllowed);
      if (detour)
        dispatch(adoptRoute(detour, fix, itinerary, { reason: 'closure' }));
      else dispatch(detourNotFound({ timeMs: fix.timestampMs }));
      return;
    }
    const drive = selectActiveDrive(getState());
    const path = selectActivePath(getState());
    if (!drive || !path) return;
    const faster = findFasterRoute(refresh, path, drive.declinedRoutes);
    if (!faster) return;
    dispatch(
      adoptRoute(faster.route, fix, itinerary, {
        reason: 'faster',
        savingS: faster.savingS,
        cause: refresh.current.delayCause,
        replacedDrive: drive,
      })
    );
  };

/** Updates the route's traffic, and leaves the route if it is closed or slow. */
export const refreshRoute =
  (
    route: Route,
    fix: Fix,
    itinerary: DriveItinerary
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const routeRefreshRequest = {
      ...buildRerouteRequest(getState(), fix, itinerary),
      offsetM: selectRouteOffsetM(getState()),
    };
    const request = dispatch(
      api.endpoints.refreshRoute.initiate(
        { routeId: route.id, routeRefreshRequest },
        { track: false }
      )
    );
    const response = await dispatch(
      awaitLatestResponse('refresh', fix, request)
    );
    if (response?.data) {
      dispatch(applyRefresh(response.data, fix, itinerary));
    } else if (
      isApiError(response?.error) &&
      response.error.code === 'route_expired'
    ) {
      await dispatch(replaceRoute('renewal', fix, itinerary));
    }
  };

/** Returns to the route that a faster one has just replaced. */
export const undoFasterRoute = (): AppThunk => (dispatch, getState) => {
  const notice = selectRouteNotice(getState());
  const route = selectActiveRoute(getState());
  const fix = selectFix(getState());
  if (notice?.reason !== 'faster' || !route || !fix) return;
  dispatch(
    planChanged({
      plan: notice.replacedDrive.plan,
      previousDistanceM: notice.replacedDrive.previousDistanceM,
      change: {
        reason: 'undo',
        declinedRoute: { geometry: route.geometry, savingS: notice.savingS },
      },
      timeMs: fix.timestampMs,
    })
  );
};
