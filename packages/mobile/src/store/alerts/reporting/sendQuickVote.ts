// Sends a vote whose prompt has already closed, and shows the result as a toast.

import { describeError } from '../../../helpers/describeError';
import { i18n } from '../../../locales/i18n';
import { api, type VoteValue } from '../../../services/api.generated';
import { toastShown } from '../../toastSlice';
import type { AppThunk } from '../../types';

export const sendQuickVote =
  (reportId: string, value: VoteValue): AppThunk<Promise<void>> =>
  async (dispatch, _, { adapters }) => {
    adapters.system.playHaptic('selection');
    const { error } = await dispatch(
      api.endpoints.createVote.initiate(
        { reportId, voteCreate: { value } },
        { track: false }
      )
    );
    dispatch(
      error
        ? toastShown(describeError(error), 'error')
        : toastShown(i18n.t('reports.vote.thanks'))
    );
  };
