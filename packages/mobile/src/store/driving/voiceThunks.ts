// What Settings does with voices: preview one, and download or remove a pack.

import { createAction } from '@reduxjs/toolkit';
import { STANDARD_VOICE_PACK_ID } from '../../config/voices';
import {
  getClipFileName,
  getPackDirectory,
} from '../../guidance/voice/playback';
import type { VoicePack } from '../../services/api.generated';
import { preferencesChanged, type PreferencesState } from '../preferencesSlice';
import type { AppThunk } from '../types';
import { voicePackDownloaded, voicePackRemoved } from './voicePacksSlice';

export type VoiceChoice = Partial<
  Pick<PreferencesState, 'voiceLanguage' | 'voiceId' | 'voicePackId'>
>;

/** Speaks a sample with these settings in place of the driver's, even if muted. */
export const previewVoice = createAction<VoiceChoice>('voice/preview');

export const removeVoicePack =
  (packId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { adapters }) => {
    if (getState().preferences.voicePackId === packId) {
      dispatch(preferencesChanged({ voicePackId: STANDARD_VOICE_PACK_ID }));
    }
    dispatch(voicePackRemoved(packId));
    await adapters.clips.removeDirectory(getPackDirectory(packId));
  };

/** Rejects if a clip fails, and then leaves none of the pack on the phone. */
export const downloadVoicePack =
  (pack: VoicePack): AppThunk<Promise<void>> =>
  async (dispatch, _, { adapters: { clips }, server }) => {
    const directory = getPackDirectory(pack.id);
    try {
      for (const clip of pack.clips) {
        await clips.download(
          server.apiUrl + clip.path,
          directory,
          getClipFileName(clip)
        );
      }
    } catch (error) {
      dispatch(voicePackRemoved(pack.id));
      await clips.removeDirectory(directory);
      throw error;
    }
    dispatch(voicePackDownloaded(pack));
  };
