// Changes privacy settings, and deletes or exports the user's data.

import { describeError } from '../../helpers/describeError';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api.generated';
import { fetchUserData } from '../../services/uncachedApi';
import { historyDeleted } from '../appEvents';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import { selectIsSignedIn, sharingConsentAnswered } from './sessionSlice';

export type PrivacySetting =
  'shareLocation' | 'keepHistory' | 'anonymousReports';

/** The setting takes effect only once the server has it. */
export const changePrivacySetting =
  (setting: PrivacySetting, value: boolean): AppThunk<Promise<void>> =>
  async dispatch => {
    const { error } = await dispatch(
      api.endpoints.updateUser.initiate({ userUpdate: { [setting]: value } })
    );
    if (error) {
      const reason = describeError(error);
      dispatch(toastShown(i18n.t('privacy.notChanged', { reason }), 'error'));
    } else if (setting === 'shareLocation') {
      dispatch(sharingConsentAnswered());
    }
  };

/** A guest's history is only the recent places on the phone. */
export const deleteHistory =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (selectIsSignedIn(getState())) {
      await dispatch(api.endpoints.deleteTripHistory.initiate()).unwrap();
    }
    dispatch(historyDeleted());
    dispatch(toastShown(i18n.t('privacy.deleteHistory.done')));
  };

export const exportUserData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { adapters }) => {
    const userData = await dispatch(fetchUserData()).unwrap();
    const isSaved = await adapters.system.saveFile(
      'clearway-data.json',
      JSON.stringify(userData, null, 2)
    );
    if (isSaved) dispatch(toastShown(i18n.t('privacy.export.done')));
  };
