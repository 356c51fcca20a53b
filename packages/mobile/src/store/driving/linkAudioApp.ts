// Asks for access to the audio app, and links it if the driver grants that.

import { preferencesChanged } from '../preferencesSlice';
import type { AppThunk } from '../types';

export const linkAudioApp =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { adapters }) => {
    const isAudioAppLinked = await adapters.mediaControl.requestAccess();
    dispatch(preferencesChanged({ isAudioAppLinked }));
    return isAudioAppLinked;
  };
