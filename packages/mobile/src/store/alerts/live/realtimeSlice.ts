// The subscribed areas, and whether updates are arriving.

import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {
  BoundingBox,
  SubscriptionArea,
} from '../../../services/api.generated';
import { connectivityChanged } from '../../device/deviceSlice';

export const SUBSCRIPTION_AREAS: SubscriptionArea[] = ['viewport', 'route'];

interface RealtimeState {
  bboxByArea: Record<SubscriptionArea, BoundingBox | null>;
  hasFetchFailed: Record<SubscriptionArea, boolean>;
  /** False until a connection fails, so that start-up shows no warning. */
  isInterrupted: boolean;
}

const initialState: RealtimeState = {
  bboxByArea: { viewport: null, route: null },
  hasFetchFailed: { viewport: false, route: false },
  isInterrupted: false,
};

export const viewportChanged = createAction<BoundingBox>(
  'realtime/viewportChanged'
);

/** The server confirmed a subscription: a list fetched now misses nothing. */
export const areaSubscribed = createAction<SubscriptionArea>(
  'realtime/areaSubscribed'
);

/** The server may have missed events, or its country rules changed. */
export const resyncRequested = createAction('realtime/resyncRequested');

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState,
  reducers: {
    areaChanged(
      state,
      { payload }: PayloadAction<{ area: SubscriptionArea; bbox: BoundingBox }>
    ) {
      state.bboxByArea[payload.area] = payload.bbox;
    },
    areaFetchSettled(
      state,
      { payload }: PayloadAction<{ area: SubscriptionArea; hasFailed: boolean }>
    ) {
      state.hasFetchFailed[payload.area] = payload.hasFailed;
    },
    socketConnected(state) {
      state.isInterrupted = false;
    },
    socketInterrupted(state) {
      state.isInterrupted = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(connectivityChanged, (state, { payload: isOnline }) => {
      if (!isOnline) state.isInterrupted = true;
    }),
});

export const {
  areaChanged,
  areaFetchSettled,
  socketConnected,
  socketInterrupted,
} = realtimeSlice.actions;
