// Starts and ends the session.

import { api, type SessionCreate } from '../../services/api.generated';
import { signedOut } from '../appEvents';
import type { AppThunk } from '../types';
import { revokeStoredToken } from './revokeStoredToken';
import { signedIn } from './sessionSlice';
import { selectHasUnsyncedSettings } from './settings/syncedSettingsSlice';
import { syncSettings } from './settings/syncSettings';
import { writeStoredToken } from './storedToken';

const DELETION_CACHE_KEY = 'accountDeletion';

/** Rejects with the `ApiError` when the server refuses the code. */
export const signIn =
  (sessionCreate: SessionCreate): AppThunk<Promise<void>> =>
  async dispatch => {
    const session = await dispatch(
      api.endpoints.createSession.initiate({ sessionCreate }, { track: false })
    ).unwrap();
    // The keychain holds one token, so an earlier one cannot be revoked later.
    await dispatch(revokeStoredToken());
    await dispatch(writeStoredToken(session.token));
    dispatch(signedIn(session));
  };

/** Works offline: a listener revokes the token once the server is reachable. */
export const signOut =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (selectHasUnsyncedSettings(getState())) await dispatch(syncSettings());
    dispatch(signedOut({ reason: 'requested' }));
  };

/** Rejects with the `ApiError`, and stays signed in, when the request fails. */
export const deleteAccount = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(
    api.endpoints.deleteUser.initiate(undefined, {
      fixedCacheKey: DELETION_CACHE_KEY,
    })
  ).unwrap();
  dispatch(signedOut({ reason: 'deleted' }));
};

/** Signs out after the server has rejected the token. */
export const expireSession = (): AppThunk<Promise<void>> => async dispatch => {
  // A deletion revokes the token, and can close the socket before it responds.
  const deletion = dispatch(
    api.util.getRunningMutationThunk('deleteUser', DELETION_CACHE_KEY)
  );
  if (deletion && (await deletion).data) return;
  dispatch(signedOut({ reason: 'expired' }));
};
