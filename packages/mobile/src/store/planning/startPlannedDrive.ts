// Go. A drive starts now and where the car is, so a route that was previewed
// from another place or for another time is requested again.

import { measureDistanceM } from '../../guidance/geometry';
import { describeError } from '../../helpers/describeError';
import { pickPosition } from '../../helpers/positions';
import { isRouteAllowed } from '../../helpers/planning/routeComparison';
import { i18n } from '../../locales/i18n';
import { isTransientError } from '../../services/apiError';
import { fetchRoutes } from '../../services/uncachedApi';
import { startDrive } from '../driving/driveThunks';
import { selectFix } from '../driving/locationSlice';
import { toastShown } from '../toastSlice';
import type { AppThunk, RootState } from '../types';
import { plannedTripRemoved } from './plannedTripsSlice';
import {
  selectIsLoadingRoutes,
  selectItinerary,
  selectRoutes,
  selectSelectedRoute,
} from './planSlice';
import { buildRouteRequest } from './routeRequest';

/** How far the car may be from where the previewed routes were requested. */
const MAX_ORIGIN_DISTANCE_M = 50;

export const selectCanStartDrive = (state: RootState): boolean =>
  selectFix(state) !== null &&
  selectSelectedRoute(state) !== null &&
  !selectIsLoadingRoutes(state);

export const startPlannedDrive =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const state = getState();
    const { itinerary, plannedTime, tripId, requestedOrigin } = state.plan;
    const { origin, destination, stops } = itinerary;
    const fix = selectFix(state);
    const request = buildRouteRequest(state, {
      origin: null,
      plannedTime: null,
    });
    const previewedRoute = selectSelectedRoute(state);
    if (!fix || !destination || !request || !previewedRoute) return;

    let routes = selectRoutes(state);
    const isAtOrigin =
      requestedOrigin !== null &&
      measureDistanceM(fix, requestedOrigin) <= MAX_ORIGIN_DISTANCE_M;
    if (plannedTime || !isAtOrigin) {
      const { data, error } = await dispatch(fetchRoutes(request));
      if (selectItinerary(getState()) !== itinerary) return;
      // Offline, a route that was previewed from the car is better than none.
      const canUsePreview = !origin && isTransientError(error);
      if (error && !canUsePreview) {
        dispatch(toastShown(describeError(error), 'error'));
        return;
      }
      if (data) routes = data.routes.filter(isRouteAllowed);
    }

    const route =
      routes.find(({ id }) => id === previewedRoute.id) ??
      routes.find(({ via }) => via === previewedRoute.via) ??
      routes[0];
    if (!route) {
      dispatch(toastShown(i18n.t('preview.passNeeded'), 'error'));
      return;
    }
    if (tripId) dispatch(plannedTripRemoved(tripId));
    dispatch(
      startDrive({
        route,
        alternatives: routes,
        origin: pickPosition(fix),
        destination,
        stops,
        plannedTripId: tripId,
      })
    );
  };
