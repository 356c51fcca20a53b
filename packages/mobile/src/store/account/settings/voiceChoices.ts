// Changes the voice, keeping its language, accent and pack consistent, and
// speaks a sample of the result.

import {
  findVoiceLanguage,
  STANDARD_VOICE_PACK_ID,
} from '../../../config/voices';
import { i18n } from '../../../locales/i18n';
import type { VoicePack } from '../../../services/api.generated';
import { selectDownloadedVoicePacks } from '../../driving/voicePacksSlice';
import {
  downloadVoicePack,
  previewVoice,
  type VoiceChoice,
} from '../../driving/voiceThunks';
import { preferencesChanged } from '../../preferencesSlice';
import { toastShown } from '../../toastSlice';
import type { AppThunk } from '../../types';

export const chooseVoice =
  (choice: VoiceChoice): AppThunk =>
  dispatch => {
    dispatch(preferencesChanged(choice));
    void dispatch(previewVoice({}));
  };

export const chooseVoiceLanguage =
  (voiceLanguage: string): AppThunk =>
  (dispatch, getState) => {
    const { voicePackId } = getState().preferences;
    const isRecorded = voicePackId in selectDownloadedVoicePacks(getState());
    dispatch(
      chooseVoice({
        voiceLanguage,
        voiceId: null,
        voicePackId: isRecorded ? STANDARD_VOICE_PACK_ID : voicePackId,
      })
    );
  };

/** Text-to-speech fills in for missing clips, so it takes the pack's language. */
export const chooseRecordedPack =
  (pack: VoicePack): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!(pack.id in selectDownloadedVoicePacks(getState()))) {
      try {
        await dispatch(downloadVoicePack(pack));
      } catch {
        dispatch(
          toastShown(
            i18n.t('settings.voice.downloadFailed', { name: pack.name }),
            'error'
          )
        );
        return;
      }
    }
    const { preferences } = getState();
    const voiceLanguage = findVoiceLanguage(pack.language);
    const voiceId =
      voiceLanguage === preferences.voiceLanguage ? preferences.voiceId : null;
    dispatch(chooseVoice({ voicePackId: pack.id, voiceLanguage, voiceId }));
  };
