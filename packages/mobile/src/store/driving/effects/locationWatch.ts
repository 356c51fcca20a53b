// Watches the position while the app is visible or a drive is active.

import { isAnyOf } from '@reduxjs/toolkit';
import { MAX_ACCURACY_M } from '../../../guidance/tracking';
import { SECOND_MS } from '../../../helpers/units';
import type { Unsubscribe } from '../../../platform/types';
import { appStarted, appStopped, storedDataCleared } from '../../appEvents';
import {
  foregroundChanged,
  selectIsForeground,
} from '../../device/deviceSlice';
import type { AppThunk, RootState, StartListening } from '../../types';
import { selectIsDriving } from '../driveSlice';
import {
  fixReceived,
  locationEnabledChanged,
  locationPermissionChanged,
  selectLocationPermission,
} from '../locationSlice';
import { checkGpsSignal } from './guidance';

/** After these actions the location slice has its defaults, not the device's values. */
const isStartAction = isAnyOf(appStarted, storedDataCleared);

const selectNeedsLocation = (state: RootState): boolean =>
  selectLocationPermission(state) === 'granted' &&
  (selectIsForeground(state) || selectIsDriving(state));

const watchLocation =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, { adapters: { clock, location } }) => {
    let receivedAtMs = clock.getTimeMs();
    const stopWatching = location.watchPosition(fix => {
      // Without GPS a phone reports cell tower positions, which guidance cannot follow.
      if (fix.accuracyM > MAX_ACCURACY_M && selectIsDriving(getState())) return;
      receivedAtMs = clock.getTimeMs();
      dispatch(fixReceived(fix));
    });
    // The absence of fixes is the one thing that a fix cannot time.
    const timer = setInterval(
      () => dispatch(checkGpsSignal(clock.getTimeMs() - receivedAtMs)),
      SECOND_MS
    );
    return () => {
      stopWatching();
      clearInterval(timer);
    };
  };

export function addLocationListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(isStartAction, foregroundChanged, appStopped),
    async effect(action, { cancelActiveListeners, dispatch, extra, pause }) {
      cancelActiveListeners();
      if (appStopped.match(action)) return;
      const permission = await pause(extra.adapters.location.getPermission());
      dispatch(locationPermissionChanged(permission));
    },
  });

  startListening({
    matcher: isStartAction,
    async effect(_, { dispatch, extra, take }) {
      const stopWatching = extra.adapters.location.watchEnabled(isEnabled =>
        dispatch(locationEnabledChanged(isEnabled))
      );
      await take(isAnyOf(appStopped, storedDataCleared));
      stopWatching();
    },
  });

  startListening({
    predicate: (_, state, previousState) =>
      selectNeedsLocation(state) && !selectNeedsLocation(previousState),
    async effect(_, { condition, dispatch }) {
      const stopWatching = dispatch(watchLocation());
      await condition(
        (action, state) =>
          appStopped.match(action) || !selectNeedsLocation(state)
      );
      stopWatching();
    },
  });
}
