// The state of each drive's Trip until the server has it. It is stored on the
// phone, so a drive that ends offline is still recorded.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TripCreate, TripStatus } from '../../../services/api.generated';
import { signedOut } from '../../appEvents';
import { driveEnded } from '../driveSlice';

export interface OutboxTrip {
  driveId: string;
  /** Null until the server has created the Trip. */
  tripId: string | null;
  fields: Omit<TripCreate, 'status'>;
  /** The status changes that the server has yet to receive, oldest first. */
  unsentStatuses: TripStatus[];
}

const initialState: { byDriveId: Record<string, OutboxTrip> } = {
  byDriveId: {},
};

export const tripOutboxSlice = createSlice({
  name: 'tripOutbox',
  initialState,
  reducers: {
    tripStarted(
      state,
      { payload }: PayloadAction<Omit<OutboxTrip, 'unsentStatuses'>>
    ) {
      state.byDriveId[payload.driveId] = {
        ...payload,
        unsentStatuses: ['active'],
      };
    },
    tripRerouted(
      state,
      { payload }: PayloadAction<Pick<OutboxTrip, 'driveId' | 'fields'>>
    ) {
      const trip = state.byDriveId[payload.driveId];
      if (!trip) return;
      trip.fields = payload.fields;
      trip.unsentStatuses.push('rerouted');
    },
    /** `tripId` is null if the server refused to create the Trip. */
    tripStatusSettled(
      state,
      { payload }: PayloadAction<Pick<OutboxTrip, 'driveId' | 'tripId'>>
    ) {
      const trip = state.byDriveId[payload.driveId];
      if (!trip) return;
      trip.tripId = payload.tripId;
      const status = trip.unsentStatuses.shift();
      if (!trip.tripId || status === 'arrived' || status === 'cancelled') {
        delete state.byDriveId[payload.driveId];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(driveEnded, (state, { payload }) => {
        state.byDriveId[payload.driveId]?.unsentStatuses.push(
          payload.summary ? 'arrived' : 'cancelled'
        );
      })
      .addCase(signedOut, () => initialState),
  selectors: {
    selectUnsentTrip: state =>
      Object.values(state.byDriveId).find(
        trip => trip.unsentStatuses.length > 0
      ),
  },
});

export const { tripStarted, tripRerouted, tripStatusSettled } =
  tripOutboxSlice.actions;
export const { selectUnsentTrip } = tripOutboxSlice.selectors;
