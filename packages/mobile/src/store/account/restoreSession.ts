// Reads the session token from the keychain before the first request.

import type { AppThunk } from '../types';

export const restoreSession = (): AppThunk<Promise<void>> => async () => {};
