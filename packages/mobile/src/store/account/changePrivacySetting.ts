// Changes one privacy setting. It takes effect only once the server has it.

import { describeError } from '../../helpers/describeError';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api.generated';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import { sharingConsentAnswered } from './sessionSlice';

export type PrivacySetting =
  'shareLocation' | 'keepHistory' | 'anonymousReports';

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
