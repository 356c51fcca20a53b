// Reads the session token from the keychain before the first request.

import { tokenRejected } from '../../services/baseApi';
import type { AppThunk } from '../types';
import { selectIsSignedIn, tokenRestored } from './sessionSlice';
import { clearStoredToken, readStoredToken } from './storedToken';

export const restoreSession =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      // The iOS keychain outlives an uninstall, so it can hold an earlier token.
      await dispatch(clearStoredToken());
      return;
    }
    const token = await dispatch(readStoredToken());
    dispatch(token ? tokenRestored(token) : tokenRejected());
  };
