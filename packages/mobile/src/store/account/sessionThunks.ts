// Starts and ends the session.

import { api, type SessionCreate } from '../../services/api.generated';
import { signedOut } from '../appEvents';
import type { AppThunk } from '../types';
import { signedIn } from './sessionSlice';
import { selectHasUnsyncedSettings } from './settings/syncedSettingsSlice';
import { syncSettings } from './settings/syncSettings';
import { writeStoredToken } from './storedToken';

/** Rejects with the `ApiError` when the server refuses the code. */
export const signIn =
  (sessionCreate: SessionCreate): AppThunk<Promise<void>> =>
  async dispatch => {
    const session = await dispatch(
      api.endpoints.createSession.initiate({ sessionCreate }, { track: false })
    ).unwrap();
    await dispatch(writeStoredToken(session.token));
    dispatch(signedIn(session));
  };

/** Signs out on this phone even when the server is unreachable. */
export const signOut =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (selectHasUnsyncedSettings(getState())) await dispatch(syncSettings());
    await dispatch(api.endpoints.deleteSession.initiate());
    dispatch(signedOut({ reason: 'requested' }));
  };

/** Rejects with the `ApiError`, and stays signed in, when the request fails. */
export const deleteAccount = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(api.endpoints.deleteUser.initiate()).unwrap();
  dispatch(signedOut({ reason: 'deleted' }));
};
