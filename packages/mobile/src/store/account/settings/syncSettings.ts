// A three-way merge of the phone's settings with the account's: a setting that
// changed on this phone since the baseline wins, and the server's value
// applies to every other.

import { api, type User } from '../../../services/api.generated';
import { isTransientError } from '../../../services/apiError';
import { preferencesChanged } from '../../preferencesSlice';
import type { AppThunk } from '../../types';
import { selectUser } from '../sessionSlice';
import {
  findChanges,
  hasChanges,
  readPhoneSettings,
  readUserSettings,
  toUserUpdate,
} from './accountSettings';
import {
  baselineReceived,
  selectHasUnsyncedSettings,
} from './syncedSettingsSlice';

const recordBaseline = (user: User) =>
  baselineReceived({ userId: user.id, baseline: readUserSettings(user) });

export const mergeUserSettings =
  (user: User): AppThunk =>
  (dispatch, getState) => {
    const { preferences, syncedSettings } = getState();
    const { userId, baseline } = syncedSettings;
    const local = readPhoneSettings(preferences);
    const localChanges =
      userId === user.id && baseline ? findChanges(baseline, local) : {};
    const merged = { ...local, ...readUserSettings(user), ...localChanges };

    if (hasChanges(local, merged)) {
      // An installed voice speaks only one language.
      const voiceId =
        merged.voiceLanguage === local.voiceLanguage
          ? preferences.voiceId
          : null;
      dispatch(preferencesChanged({ ...findChanges(local, merged), voiceId }));
    }
    dispatch(recordBaseline(user));
  };

export const syncSettings =
  (): AppThunk<Promise<{ shouldRetry: boolean }>> =>
  async (dispatch, getState) => {
    const isCurrentUser = (user: User | undefined): user is User =>
      user !== undefined && user.id === selectUser(getState())?.id;
    try {
      const user = await dispatch(
        api.endpoints.getUser.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        })
      ).unwrap();
      if (!isCurrentUser(user)) return { shouldRetry: false };
      dispatch(mergeUserSettings(user));

      if (selectHasUnsyncedSettings(getState())) {
        const userUpdate = toUserUpdate(
          readPhoneSettings(getState().preferences)
        );
        const updatedUser = await dispatch(
          api.endpoints.updateUser.initiate({ userUpdate })
        ).unwrap();
        if (isCurrentUser(updatedUser)) dispatch(recordBaseline(updatedUser));
      }
      return { shouldRetry: false };
    } catch (error) {
      return { shouldRetry: isTransientError(error) };
    }
  };
