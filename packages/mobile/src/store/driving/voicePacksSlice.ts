// The recorded voice packs whose clips are on this phone.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VoicePack } from '../../services/api.generated';

const initialState: { downloaded: Record<string, VoicePack> } = {
  downloaded: {},
};

export const voicePacksSlice = createSlice({
  name: 'voicePacks',
  initialState,
  reducers: {
    voicePackDownloaded(state, action: PayloadAction<VoicePack>) {
      state.downloaded[action.payload.id] = action.payload;
    },
    voicePackRemoved(state, action: PayloadAction<string>) {
      delete state.downloaded[action.payload];
    },
  },
  selectors: { selectDownloadedVoicePacks: state => state.downloaded },
});

export const { voicePackDownloaded, voicePackRemoved } =
  voicePacksSlice.actions;
export const { selectDownloadedVoicePacks } = voicePacksSlice.selectors;
