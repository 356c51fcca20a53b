// Updates reminders and route options when the user's passes change.

import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../../../services/api.generated';
import { signedOut } from '../../appEvents';
import type { StartListening } from '../../types';
import { selectIsSignedIn } from '../sessionSlice';
import { isPassChange, passesReceived } from './passesSlice';
import { schedulePassReminders } from './passReminders';

export function addPassListeners(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.listPasses.matchFulfilled,
    effect({ payload }, { dispatch, getState }) {
      // A response can arrive after its user has signed out.
      if (selectIsSignedIn(getState()))
        dispatch(passesReceived(payload.passes));
    },
  });

  startListening({
    matcher: isAnyOf(passesReceived, signedOut),
    effect: (_, { dispatch }) => dispatch(schedulePassReminders()),
  });

  startListening({
    matcher: isPassChange,
    effect(_, { dispatch }) {
      dispatch(api.util.invalidateTags(['routes']));
    },
  });
}
