// Whether the app has started, is online and is in the foreground.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appStarted } from '../appEvents';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { hasStarted: false, isOnline: true, isForeground: true },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(appStarted, state => {
      state.hasStarted = true;
    }),
  selectors: {
    selectHasStarted: state => state.hasStarted,
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
  },
});

export const { connectivityChanged, foregroundChanged } = deviceSlice.actions;
export const { selectHasStarted, selectIsOnline, selectIsForeground } =
  deviceSlice.selectors;
