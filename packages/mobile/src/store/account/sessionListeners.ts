// Keeps the keychain and the API cache in step with the session.

import { isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api.generated';
import { tokenRejected } from '../../services/baseApi';
import { appStarted, appStopped, signedOut } from '../appEvents';
import {
  foregroundChanged,
  selectHasStarted,
  selectIsForeground,
} from '../device/deviceSlice';
import { toastShown } from '../toastSlice';
import type { StartListening } from '../types';
import { selectIsSignedIn, signedIn } from './sessionSlice';
import { clearStoredToken } from './storedToken';

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: tokenRejected,
    effect(_, { dispatch }) {
      dispatch(signedOut({ reason: 'expired' }));
    },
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
      void dispatch(clearStoredToken());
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
