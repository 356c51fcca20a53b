// The route request in flight, and the notice that explains its result.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SECOND_MS } from '../../../helpers/units';
import { signedOut } from '../../appEvents';
import {
  driveEnded,
  driveStarted,
  planChanged,
  stopReached,
  type RouteChange,
} from '../driveSlice';
import { guidanceAdvanced, guidanceEventEmitted } from '../guidanceSlice';
import { fixReceived } from '../locationSlice';

export type RouteNotice = RouteChange | { reason: 'closedWithoutDetour' };

/** A reason without a duration shows no notice. */
const NOTICE_DURATIONS_S: Partial<Record<RouteNotice['reason'], number>> = {
  offRoute: 5,
  itinerary: 5,
  closure: 10,
  closedWithoutDetour: 15,
  faster: 15,
};

export type RequestPurpose = 'refresh' | 'offRoute' | 'itinerary' | 'renewal';

export type RerouteFailure = 'unreachable' | 'noRoute' | 'passRequired';

export interface RouteRequestInfo {
  id: string;
  purpose: RequestPurpose;
  timeMs: number;
}

interface ReroutingState {
  /** Only the response to this request may change the drive. */
  pendingRequest: RouteRequestInfo | null;
  /** Null after a restart, when the stored route's traffic has an unknown age. */
  requestedAtMs: number | null;
  failure: RerouteFailure | null;
  notice: RouteNotice | null;
  noticeExpiresAtMs: number;
}

const initialState: ReroutingState = {
  pendingRequest: null,
  requestedAtMs: null,
  failure: null,
  notice: null,
  noticeExpiresAtMs: 0,
};

function showNotice(
  state: ReroutingState,
  notice: RouteNotice,
  timeMs: number
) {
  const durationS = NOTICE_DURATIONS_S[notice.reason] ?? 0;
  state.notice = durationS > 0 ? notice : null;
  state.noticeExpiresAtMs = timeMs + durationS * SECOND_MS;
}

export const reroutingSlice = createSlice({
  name: 'rerouting',
  initialState,
  reducers: {
    routeRequested(state, action: PayloadAction<RouteRequestInfo>) {
      state.pendingRequest = action.payload;
      state.requestedAtMs = action.payload.timeMs;
    },
    routeRequestSettled(state) {
      state.pendingRequest = null;
    },
    rerouteFailed(state, action: PayloadAction<RerouteFailure>) {
      state.failure = action.payload;
    },
    detourNotFound(state, action: PayloadAction<{ timeMs: number }>) {
      showNotice(
        state,
        { reason: 'closedWithoutDetour' },
        action.payload.timeMs
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(driveStarted, (_, action) => ({
        ...initialState,
        requestedAtMs: action.payload.startedAtMs,
      }))
      .addCase(planChanged, (state, { payload }) => {
        state.pendingRequest = null;
        showNotice(state, payload.change, payload.timeMs);
      })
      .addCase(guidanceEventEmitted, (state, action) => {
        if (action.payload.type === 'offRoute') state.failure = null;
      })
      .addCase(guidanceAdvanced, (state, { payload: { tracking } }) => {
        const hasReturned =
          state.pendingRequest?.purpose === 'offRoute' &&
          tracking.status === 'onPath';
        if (hasReturned) state.pendingRequest = null;
      })
      .addCase(fixReceived, (state, action) => {
        if (action.payload.timestampMs > state.noticeExpiresAtMs) {
          state.notice = null;
        }
      })
      // A pending response and Undo would both lead back to the reached stop.
      .addCase(stopReached, state => {
        state.pendingRequest = null;
        state.notice = null;
      })
      .addCase(driveEnded, () => initialState)
      .addCase(signedOut, (state, action) =>
        action.payload.reason === 'expired' ? state : initialState
      ),
  selectors: {
    selectRouteNotice: state => state.notice,
    selectRerouteFailure: state => state.failure,
    selectIsItineraryChanging: state =>
      state.pendingRequest?.purpose === 'itinerary',
  },
});

export const {
  routeRequested,
  routeRequestSettled,
  rerouteFailed,
  detourNotFound,
} = reroutingSlice.actions;
export const {
  selectRouteNotice,
  selectRerouteFailure,
  selectIsItineraryChanging,
} = reroutingSlice.selectors;
