// Synchronizes the keychain and the API cache with the session.

import { isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api.generated';
import { hasRejectedToken, tokenRejected } from '../../services/baseApi';
import {
  appStarted,
  appStopped,
  signedOut,
  storedDataCleared,
} from '../appEvents';
import {
  foregroundChanged,
  selectHasStarted,
  selectIsForeground,
} from '../device/deviceSlice';
import { isRetryTrigger } from '../retryTriggers';
import { toastShown } from '../toastSlice';
import type { StartListening } from '../types';
import { revokeStoredToken } from './revokeStoredToken';
import { selectIsSignedIn, signedIn } from './sessionSlice';
import { expireSession } from './sessionThunks';
import { clearStoredToken } from './storedToken';

export function addSessionListeners(startListening: StartListening): void {
  // Signing out aborts pending requests, so the one with the 401 must settle first.
  startListening({
    predicate: action =>
      tokenRejected.match(action) || hasRejectedToken(action),
    effect: (_, { dispatch }) => dispatch(expireSession()),
  });

  // Clearing resets the slices, but not the API cache, the keychain or reminders.
  startListening({
    actionCreator: storedDataCleared,
    effect(_, { dispatch, getOriginalState }) {
      if (selectIsSignedIn(getOriginalState()))
        dispatch(signedOut({ reason: 'requested' }));
    },
  });

  // The iOS keychain outlives an uninstall, so a first start can find a token too.
  startListening({
    matcher: isRetryTrigger,
    effect: (_, { dispatch }) => dispatch(revokeStoredToken()),
  });

  startListening({
    actionCreator: signedIn,
    effect(_, { dispatch }) {
      // These responses depend on the caller's passes, votes and trips.
      dispatch(api.util.invalidateTags(['routes', 'reports', 'trips']));
    },
  });

  startListening({
    actionCreator: signedOut,
    async effect({ payload }, { condition, dispatch, getState }) {
      dispatch(api.util.resetApiState());
      const isTokenValid = payload.reason === 'requested';
      void dispatch(isTokenValid ? revokeStoredToken() : clearStoredToken());
      // The language of the notice is set when the app starts.
      if (!selectHasStarted(getState())) await condition(appStarted.match);
      dispatch(toastShown(i18n.t(`auth.signedOut.${payload.reason}`), 'info'));
    },
  });

  // The subscriptions refresh the phone's copies whichever screen is open.
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    async effect(_, { dispatch, getState, take }) {
      if (!selectIsSignedIn(getState())) return;
      const places = dispatch(api.endpoints.listSavedPlaces.initiate());
      const passes = dispatch(api.endpoints.listPasses.initiate());
      await take(isAnyOf(signedOut, appStopped));
      places.unsubscribe();
      passes.unsubscribe();
    },
  });

  startListening({
    actionCreator: foregroundChanged,
    effect({ payload: isForeground }, { dispatch, getOriginalState }) {
      if (isForeground && !selectIsForeground(getOriginalState())) {
        dispatch(api.util.invalidateTags(['places', 'passes']));
      }
    },
  });
}
