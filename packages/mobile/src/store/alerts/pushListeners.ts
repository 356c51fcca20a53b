// Registers a signed-in installation with the push gateway.

import { isAnyOf, nanoid } from '@reduxjs/toolkit';
import { selectIsSignedIn, signedIn } from '../account/sessionSlice';
import { appStarted } from '../appEvents';
import type { StartListening } from '../types';
import { pushTokenAssigned } from './pushSlice';

export function addPushListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    async effect(_, { dispatch, extra, getState }) {
      if (!selectIsSignedIn(getState())) return;
      const token = getState().push.token ?? nanoid();
      dispatch(pushTokenAssigned(token));
      await extra.adapters.pushGateway.register(token);
    },
  });
}
