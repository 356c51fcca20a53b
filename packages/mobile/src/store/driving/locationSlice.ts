// The device's position, and the manual start point that replaces it when
// location permission is denied.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fix, PermissionStatus } from '../../platform/types';
import type { LatLng, SearchResult } from '../../services/api.generated';
import { signedOut } from '../appEvents';
import type { AppThunk } from '../types';

interface LocationState {
  permission: PermissionStatus;
  /** The system-wide location setting. */
  isEnabled: boolean;
  /** The latest fix, with the last known speed and heading. */
  fix: Fix | null;
  manualPosition: SearchResult | null;
}

const initialState: LocationState = {
  permission: 'undetermined',
  isEnabled: true,
  fix: null,
  manualPosition: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationPermissionChanged(state, action: PayloadAction<PermissionStatus>) {
      state.permission = action.payload;
      if (action.payload !== 'granted') state.fix = null;
    },
    locationEnabledChanged(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
      if (!action.payload) state.fix = null;
    },
    fixReceived(state, { payload: fix }: PayloadAction<Fix>) {
      state.fix = {
        ...fix,
        speedMps: fix.speedMps ?? state.fix?.speedMps ?? null,
        headingDeg: fix.headingDeg ?? state.fix?.headingDeg ?? null,
      };
    },
    manualPositionSet(state, action: PayloadAction<SearchResult | null>) {
      state.manualPosition = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.manualPosition = null;
    }),
  selectors: {
    selectFix: state => state.fix,
    selectHasFix: state => state.fix !== null,
    selectLocationPermission: state => state.permission,
    /** The permission, but also `denied` while the system-wide setting is off. */
    selectLocationAccess: ({ permission, isEnabled }): PermissionStatus =>
      permission === 'granted' && !isEnabled ? 'denied' : permission,
    selectManualPosition: state => state.manualPosition,
    selectPosition: (state): LatLng | null => state.fix ?? state.manualPosition,
  },
});

export const {
  locationPermissionChanged,
  locationEnabledChanged,
  fixReceived,
  manualPositionSet,
} = locationSlice.actions;
export const {
  selectFix,
  selectHasFix,
  selectLocationPermission,
  selectLocationAccess,
  selectManualPosition,
  selectPosition,
} = locationSlice.selectors;

export const requestLocationPermission =
  (): AppThunk<Promise<PermissionStatus>> =>
  async (dispatch, _, { adapters }) => {
    const permission = await adapters.location.requestPermission();
    dispatch(locationPermissionChanged(permission));
    return permission;
  };
