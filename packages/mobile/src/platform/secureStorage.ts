// The session token in the iOS Keychain or under an Android Keystore key.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStorageAdapter } from './types';

const service = 'app.clearway.session';

export const secureStorage: SecureStorageAdapter = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    await setGenericPassword('session', token, {
      service,
      // The car display can start the app while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
