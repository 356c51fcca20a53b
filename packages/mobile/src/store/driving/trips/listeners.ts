// Records each drive as a Trip on the server, from Go to arrived or cancelled.

import { isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS } from '../../../helpers/units';
import { api } from '../../../services/api.generated';
import { isTransientError } from '../../../services/apiError';
import { selectIsOnline } from '../../device/deviceSlice';
import { isRetryTrigger } from '../../retryTriggers';
import type { AppThunk, StartListening } from '../../types';
import {
  driveEnded,
  driveStarted,
  planChanged,
  selectActiveDrive,
} from '../driveSlice';
import { buildItineraryRequest } from '../itineraryRequest';
import {
  selectUnsentTrip,
  tripRerouted,
  tripStarted,
  tripStatusSettled,
  type OutboxTrip,
} from './tripOutboxSlice';

/** Sends the oldest unsent status. Resolves with false if it must be retried. */
const sendNextStatus =
  ({
    driveId,
    tripId,
    fields,
    unsentStatuses,
  }: OutboxTrip): AppThunk<Promise<boolean>> =>
  async dispatch => {
    const [status] = unsentStatuses;
    const { origin, avoidTolls, avoidHighways, useHov, ...routeFields } =
      fields;
    const hasEnded = status === 'arrived' || status === 'cancelled';
    const tripUpdate = hasEnded ? { status } : { ...routeFields, status };
    const { createTrip, updateTrip } = api.endpoints;
    const { data, error } = await (tripId
      ? dispatch(updateTrip.initiate({ tripId, tripUpdate }, { track: false }))
      : dispatch(
          createTrip.initiate({ tripCreate: fields }, { track: false })
        ));
    if (isTransientError(error)) return false;
    dispatch(tripStatusSettled({ driveId, tripId: data?.id ?? tripId }));
    return true;
  };

export function addTripListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(driveStarted, planChanged),
    effect(action, { dispatch, extra, getState }) {
      const drive = selectActiveDrive(getState());
      if (!drive) return;
      const { id: driveId, origin, plan } = drive;
      const etaMs =
        extra.adapters.clock.getTimeMs() + plan.route.durationS * SECOND_MS;
      const fields = {
        ...buildItineraryRequest(getState(), { ...plan, origin }),
        destinationName: plan.destination.name,
        etaAt: new Date(etaMs).toISOString(),
        distanceM: Math.round(drive.previousDistanceM + plan.route.distanceM),
        routeId: plan.route.id,
      };
      dispatch(
        driveStarted.match(action)
          ? tripStarted({ driveId, fields, tripId: drive.plannedTripId })
          : tripRerouted({ driveId, fields })
      );
    },
  });

  startListening({
    matcher: isAnyOf(isRetryTrigger, tripStarted, tripRerouted, driveEnded),
    async effect(_, { dispatch, getState, subscribe, unsubscribe }) {
      // One request at a time keeps the statuses in order.
      unsubscribe();
      let trip = selectUnsentTrip(getState());
      while (
        trip &&
        selectIsOnline(getState()) &&
        (await dispatch(sendNextStatus(trip)))
      ) {
        trip = selectUnsentTrip(getState());
      }
      subscribe();
    },
  });
}
