// Ends the server's session for a token that the keychain holds while nobody is
// signed in. The token stays there until the server has answered, so that an
// offline sign-out is completed later.

import { isTransientError, toApiError } from '../../services/apiError';
import type { AppThunk } from '../types';
import { selectIsSignedIn } from './sessionSlice';
import { clearStoredToken, readStoredToken } from './storedToken';

export const revokeStoredToken =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { server }) => {
    if (selectIsSignedIn(getState())) return;
    const token = await dispatch(readStoredToken());
    if (!token || selectIsSignedIn(getState())) return;
    try {
      // The generated endpoint can only send the current session's token.
      await server.httpClient.delete('/auth/sessions/current', {
        headers: { Authorization: `Bearer ${token}` },
      });
    } catch (error) {
      if (isTransientError(toApiError(error))) return;
    }
    // A sign-in can store a new token during the request.
    if ((await dispatch(readStoredToken())) === token)
      await dispatch(clearStoredToken());
  };
