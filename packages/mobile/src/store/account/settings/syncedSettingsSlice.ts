// The account's settings as the server last reported them. A preference that
// differs from this baseline is a change that still has to be uploaded.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../../appEvents';
import type { RootState } from '../../types';
import {
  hasChanges,
  readPhoneSettings,
  type AccountSettings,
} from './accountSettings';

interface SyncedSettingsState {
  userId: string | null;
  baseline: AccountSettings | null;
}

const initialState: SyncedSettingsState = { userId: null, baseline: null };

export const syncedSettingsSlice = createSlice({
  name: 'syncedSettings',
  initialState,
  reducers: {
    baselineReceived: (_, action: PayloadAction<SyncedSettingsState>) =>
      action.payload,
  },
  extraReducers: builder =>
    // After a 401, changes that were not uploaded wait for the next sign-in.
    builder.addCase(signedOut, (state, action) =>
      action.payload.reason === 'expired' ? state : initialState
    ),
});

export const { baselineReceived } = syncedSettingsSlice.actions;

export function selectHasUnsyncedSettings(state: RootState): boolean {
  const { baseline } = state.syncedSettings;
  return (
    !baseline || hasChanges(baseline, readPhoneSettings(state.preferences))
  );
}
