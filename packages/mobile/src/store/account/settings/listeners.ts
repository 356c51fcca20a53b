// Takes a new install's defaults from the device, and decides when the
// settings are synchronized with the account.

import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { findVoiceLanguage } from '../../../config/voices';
import { SECOND_MS } from '../../../helpers/units';
import {
  appStarted,
  appStopped,
  signedOut,
  storedDataCleared,
} from '../../appEvents';
import { selectIsForeground, selectIsOnline } from '../../device/deviceSlice';
import { preferencesChanged } from '../../preferencesSlice';
import type { RootState, StartListening } from '../../types';
import { selectIsSignedIn, signedIn } from '../sessionSlice';
import { mergeUserSettings, syncSettings } from './syncSettings';

export const SYNC_RETRY_DELAY_MS = 30 * SECOND_MS;

const isStartAction = isAnyOf(appStarted, signedIn, preferencesChanged);
const isStopAction = isAnyOf(appStopped, signedOut);

function affectsSync(
  action: UnknownAction,
  state: RootState,
  previousState: RootState
): boolean {
  return (
    isStartAction(action) ||
    isStopAction(action) ||
    (selectIsOnline(state) && !selectIsOnline(previousState)) ||
    (selectIsForeground(state) && !selectIsForeground(previousState))
  );
}

export function addSettingsListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, storedDataCleared),
    effect(_, { dispatch, extra, getState }) {
      const state = getState();
      if (state.preferences.hasCompletedOnboarding || selectIsSignedIn(state))
        return;
      const { languageTag, usesMiles } = extra.adapters.system.getLocale();
      dispatch(
        preferencesChanged({
          units: usesMiles ? 'imperial' : 'metric',
          voiceLanguage: findVoiceLanguage(languageTag),
        })
      );
    },
  });

  startListening({
    actionCreator: signedIn,
    effect: ({ payload }, { dispatch }) =>
      dispatch(mergeUserSettings(payload.user)),
  });

  let latestSync = Promise.resolve({ shouldRetry: false });
  startListening({
    predicate: affectsSync,
    async effect(
      action,
      { cancelActiveListeners, delay, dispatch, getState, pause }
    ) {
      cancelActiveListeners();
      if (isStopAction(action) || !selectIsSignedIn(getState())) return;
      // Overlapping uploads could reach the server out of order.
      await pause(latestSync);
      while (selectIsOnline(getState())) {
        latestSync = dispatch(syncSettings());
        const { shouldRetry } = await pause(latestSync);
        if (!shouldRetry) return;
        await delay(SYNC_RETRY_DELAY_MS);
      }
    },
  });
}
