// Runs the guidance machine on each fix and publishes its events.

import { isAnyOf } from '@reduxjs/toolkit';
import { advanceGuidance, advanceWithoutFix } from '../../../guidance/advance';
import type { Transition } from '../../../guidance/state';
import { appStarted } from '../../appEvents';
import type { AppThunk, StartListening } from '../../types';
import { driveStarted, planChanged } from '../driveSlice';
import { completeDrive, completeStop, resumeDrive } from '../driveThunks';
import {
  guidanceAdvanced,
  guidanceEventEmitted,
  roadLoaded,
  selectGuidance,
} from '../guidanceSlice';
import { fixReceived, selectFix } from '../locationSlice';
import { selectCourse, selectIsGpsLost } from '../selectors';

const applyTransition =
  ({ state, events }: Transition): AppThunk =>
  (dispatch, getState) => {
    if (state !== selectGuidance(getState())) dispatch(guidanceAdvanced(state));
    for (const event of events) {
      dispatch(guidanceEventEmitted(event));
      if (event.type === 'stopReached') dispatch(completeStop());
      if (event.type === 'arrived') dispatch(completeDrive());
    }
  };

/** `fixAgeMs` is the time since the last fix arrived. */
export const checkGpsSignal =
  (fixAgeMs: number): AppThunk =>
  (dispatch, getState) => {
    const course = selectCourse(getState());
    if (!course) return;
    dispatch(
      applyTransition(
        advanceWithoutFix(selectGuidance(getState()), fixAgeMs, course)
      )
    );
  };

export function addGuidanceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_, { dispatch }) => dispatch(resumeDrive()),
  });

  startListening({
    matcher: isAnyOf(fixReceived, driveStarted, planChanged, roadLoaded),
    effect(action, { dispatch, getState }) {
      const state = getState();
      const course = selectCourse(state);
      // A new course starts from the latest fix instead of waiting for the next.
      const latestFix = selectIsGpsLost(state) ? null : selectFix(state);
      const fix = fixReceived.match(action) ? action.payload : latestFix;
      if (!course || !fix) return;
      const { speedOffsetPct } = state.preferences;
      dispatch(
        applyTransition(
          advanceGuidance(selectGuidance(state), fix, course, speedOffsetPct)
        )
      );
    },
  });
}
