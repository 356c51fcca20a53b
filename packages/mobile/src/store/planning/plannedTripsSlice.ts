// The planned trips that were saved on this phone. The server's Trip lacks the
// names of the places, and a guest cannot list trips.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlannedTime, Schedule } from '../../helpers/planning/plannedTime';
import { api, type SearchResult } from '../../services/api.generated';
import { signedOut } from '../appEvents';
import type { Itinerary } from './planSlice';

export interface PlannedTrip extends Schedule {
  /** The id of the server's Trip. */
  id: string;
  itinerary: Itinerary & { destination: SearchResult };
  plannedTime: PlannedTime;
}

interface PlannedTripsState {
  trips: PlannedTrip[];
  /** The ids of cancelled trips that are still planned on the server. */
  unsentCancellations: string[];
}

const initialState: PlannedTripsState = { trips: [], unsentCancellations: [] };

export const plannedTripsSlice = createSlice({
  name: 'plannedTrips',
  initialState,
  reducers: {
    plannedTripAdded(state, action: PayloadAction<PlannedTrip>) {
      state.trips.push(action.payload);
      state.trips.sort((first, second) => first.departAtMs - second.departAtMs);
    },
    plannedTripRemoved(state, action: PayloadAction<string>) {
      state.trips = state.trips.filter(trip => trip.id !== action.payload);
    },
    cancellationQueued(state, action: PayloadAction<string>) {
      state.unsentCancellations.push(action.payload);
    },
    cancellationSettled(state, action: PayloadAction<string>) {
      state.unsentCancellations = state.unsentCancellations.filter(
        tripId => tripId !== action.payload
      );
    },
    /** The payload is the current time in milliseconds. */
    pastTripsRemoved(state, action: PayloadAction<number>) {
      state.trips = state.trips.filter(
        trip => trip.arriveAtMs > action.payload
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.updateTrip.matchFulfilled, (state, action) => {
        const { id, status } = action.payload;
        const index = state.trips.findIndex(trip => trip.id === id);
        if (index >= 0 && status !== 'planned') state.trips.splice(index, 1);
      }),
  selectors: {
    selectPlannedTrips: state => state.trips,
    selectUnsentCancellations: state => state.unsentCancellations,
  },
});

export const {
  plannedTripAdded,
  plannedTripRemoved,
  cancellationQueued,
  cancellationSettled,
  pastTripsRemoved,
} = plannedTripsSlice.actions;
export const { selectPlannedTrips, selectUnsentCancellations } =
  plannedTripsSlice.selectors;
