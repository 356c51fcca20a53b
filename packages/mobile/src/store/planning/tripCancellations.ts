// Sends the cancellations of planned trips, also those made offline.

import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../services/api.generated';
import { isApiError, isTransientError } from '../../services/apiError';
import { socketConnected } from '../alerts/live/realtimeSlice';
import { appStarted } from '../appEvents';
import { connectivityChanged, selectIsOnline } from '../device/deviceSlice';
import type { StartListening } from '../types';
import {
  cancellationQueued,
  cancellationSettled,
  selectUnsentCancellations,
} from './plannedTripsSlice';

export function addTripCancellationListener(
  startListening: StartListening
): void {
  startListening({
    matcher: isAnyOf(
      appStarted,
      connectivityChanged,
      socketConnected,
      cancellationQueued
    ),
    async effect(_, { dispatch, getState }) {
      if (!selectIsOnline(getState())) return;
      for (const tripId of selectUnsentCancellations(getState())) {
        const { error } = await dispatch(
          api.endpoints.updateTrip.initiate(
            { tripId, tripUpdate: { status: 'cancelled' } },
            { track: false }
          )
        );
        if (isApiError(error) && isTransientError(error)) return;
        dispatch(cancellationSettled(tripId));
      }
    },
  });
}
