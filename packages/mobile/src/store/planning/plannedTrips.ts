// Saves, opens and cancels planned trips.

import { shallowEqual } from 'react-redux';
import { describeError } from '../../helpers/describeError';
import {
  getSchedule,
  type PlannedTime,
} from '../../helpers/planning/plannedTime';
import { i18n } from '../../locales/i18n';
import {
  api,
  type LatLng,
  type SearchResult,
  type Trip,
} from '../../services/api.generated';
import { toastShown } from '../toastSlice';
import type { AppThunk, RootState } from '../types';
import {
  cancellationQueued,
  plannedTripAdded,
  plannedTripRemoved,
  selectPlannedTrips,
  type PlannedTrip,
} from './plannedTripsSlice';
import {
  planOpened,
  planSaved,
  selectCurrentRoute,
  type Plan,
} from './planSlice';
import { buildRouteRequest } from './routeRequest';

/** The plan's saved trip, unless the plan has changed since it was saved. */
export function selectSavedTripOfPlan(
  state: RootState
): PlannedTrip | undefined {
  const { tripId, itinerary, plannedTime } = state.plan;
  return selectPlannedTrips(state).find(
    trip =>
      trip.id === tripId &&
      shallowEqual(trip.itinerary, itinerary) &&
      shallowEqual(trip.plannedTime, plannedTime)
  );
}

/** Removes the trip and its reminder from the phone at once, also offline. */
export const cancelPlannedTrip =
  (tripId: string): AppThunk =>
  dispatch => {
    dispatch(plannedTripRemoved(tripId));
    dispatch(cancellationQueued(tripId));
  };

/** Saves the plan as a Trip, in place of the one that it was opened from. */
export const savePlannedTrip =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { adapters }) => {
    const state = getState();
    const { itinerary, plannedTime, tripId: previousTripId } = state.plan;
    const { destination } = itinerary;
    const route = selectCurrentRoute(state);
    const request = buildRouteRequest(state);
    if (!destination || !plannedTime || !route || !request) return;

    const { language, ...requestedTrip } = request;
    const { data: trip, error } = await dispatch(
      api.endpoints.createTrip.initiate({
        tripCreate: {
          ...requestedTrip,
          status: 'planned',
          destinationName: destination.name,
          etaAt: route.arriveAt,
          distanceM: route.distanceM,
          routeId: route.id,
        },
      })
    );
    if (!trip) {
      dispatch(toastShown(describeError(error), 'error'));
      return;
    }

    if (previousTripId) dispatch(cancelPlannedTrip(previousTripId));
    const permission = await adapters.notifications.requestPermission();
    dispatch(
      plannedTripAdded({
        id: trip.id,
        itinerary: { ...itinerary, destination },
        plannedTime,
        ...getSchedule(route),
      })
    );
    if (getState().plan.itinerary === itinerary) {
      dispatch(planSaved({ tripId: trip.id }));
    }
    dispatch(
      permission === 'granted'
        ? toastShown(i18n.t('preview.reminderSet'))
        : toastShown(i18n.t('preview.savedWithoutReminder'), 'info')
    );
  };

/** Opens a saved plan. Once its departure has passed, it leaves now. */
export const openSavedPlan =
  (plan: Plan, departAtMs: number): AppThunk =>
  (dispatch, _, { adapters }) => {
    const isDue = departAtMs <= adapters.clock.getTimeMs();
    dispatch(planOpened(isDue ? { ...plan, plannedTime: null } : plan));
  };

const toPlace = (position: LatLng, name: string): SearchResult => ({
  ...position,
  name,
  address: '',
  category: 'other',
});

function readPlannedTime({ departAt, arriveBy }: Trip): PlannedTime | null {
  if (departAt) return { kind: 'departAt', timeMs: Date.parse(departAt) };
  if (arriveBy) return { kind: 'arriveBy', timeMs: Date.parse(arriveBy) };
  return null;
}

/** Opens one of the server's trips, which another phone may have saved. */
export const openPlannedTrip =
  (trip: Trip): AppThunk =>
  (dispatch, getState) => {
    const saved = selectPlannedTrips(getState()).find(
      ({ id }) => id === trip.id
    );
    const plannedTime = readPlannedTime(trip);
    const itinerary = saved?.itinerary ?? {
      origin: null,
      destination: toPlace(trip.destination, trip.destinationName),
      stops: trip.stops.map((stop, index) =>
        toPlace(stop, i18n.t('preview.numberedStop', { number: index + 1 }))
      ),
    };
    const tripId = trip.status === 'planned' ? trip.id : null;
    dispatch(
      openSavedPlan(
        { itinerary, plannedTime, tripId },
        saved?.departAtMs ?? plannedTime?.timeMs ?? 0
      )
    );
  };
