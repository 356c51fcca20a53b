// Reads the session token from the keychain before the first request.

import { tokenRejected } from '../../services/baseApi';
import type { AppThunk } from '../types';
import { selectIsSignedIn, tokenRestored } from './sessionSlice';
import { readStoredToken } from './storedToken';

export const restoreSession =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    const token = await dispatch(readStoredToken());
    dispatch(token ? tokenRestored(token) : tokenRejected());
  };
