// The driver's settings. They apply to guests too, and are stored on the phone.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { STANDARD_VOICE_PACK_ID } from '../config/voices';
import type { Preferences, User } from '../services/api.generated';

export interface PreferencesState
  extends
    Preferences,
    Pick<User, 'units' | 'voicePackId' | 'speedOffsetPct' | 'country'> {
  /** An installed voice. It exists only on this phone. */
  voiceId: string | null;
  isAudioAppLinked: boolean;
  hasCompletedOnboarding: boolean;
}

const initialState: PreferencesState = {
  appearance: 'system',
  language: 'system',
  units: 'metric',
  country: null,
  voiceLanguage: 'en-US',
  voicePackId: STANDARD_VOICE_PACK_ID,
  voiceId: null,
  soundMode: 'on',
  speedOffsetPct: 10,
  disabledAlertTypes: [],
  cameraAlerts: true,
  avoidTolls: false,
  avoidHighways: false,
  useHov: true,
  carDisplay: true,
  isAudioAppLinked: false,
  hasCompletedOnboarding: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(
      state,
      action: PayloadAction<Partial<PreferencesState>>
    ) {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
