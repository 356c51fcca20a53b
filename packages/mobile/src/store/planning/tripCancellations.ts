// Sends the cancellations of planned trips, also those made offline.

import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../services/api.generated';
import { isTransientError } from '../../services/apiError';
import { selectIsOnline } from '../device/deviceSlice';
import { isRetryTrigger } from '../retryTriggers';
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
    matcher: isAnyOf(isRetryTrigger, cancellationQueued),
    async effect(_, { dispatch, getState }) {
      if (!selectIsOnline(getState())) return;
      for (const tripId of selectUnsentCancellations(getState())) {
        const { error } = await dispatch(
          api.endpoints.updateTrip.initiate(
            { tripId, tripUpdate: { status: 'cancelled' } },
            { track: false }
          )
        );
        if (isTransientError(error)) return;
        dispatch(cancellationSettled(tripId));
      }
    },
  });
}
