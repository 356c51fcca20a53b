// Creates a pass, or replaces the one with `passId`.

import { i18n } from '../../../locales/i18n';
import { api, type PassInput } from '../../../services/api.generated';
import { toastShown } from '../../toastSlice';
import type { AppThunk } from '../../types';

/** Rejects with the `ApiError` when the request fails. */
export const savePass =
  (passInput: PassInput, passId?: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const request = passId
      ? dispatch(api.endpoints.updatePass.initiate({ passId, passInput }))
      : dispatch(api.endpoints.createPass.initiate({ passInput }));
    await request.unwrap();
    dispatch(toastShown(i18n.t('passes.editor.saved')));
  };
