// Keychain access that never rejects. After a failure the session lasts until
// the app restarts, and the user then signs in again.

import type { AppThunk } from '../types';

export const readStoredToken =
  (): AppThunk<Promise<string | null>> =>
  (_dispatch, _getState, { adapters }) =>
    adapters.secureStorage.readToken().catch(() => null);

export const writeStoredToken =
  (token: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { adapters }) =>
    adapters.secureStorage.writeToken(token).catch(() => undefined);

export const clearStoredToken =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { adapters }) =>
    adapters.secureStorage.clearToken().catch(() => undefined);
