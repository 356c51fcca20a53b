// Locks reporting in a moving car, except for a passenger.

import { MINUTE_MS } from '../../../helpers/units';
import { selectIsDriving } from '../../driving/driveSlice';
import { selectFix } from '../../driving/locationSlice';
import type { RootState, StartListening } from '../../types';
import { maintenanceDue } from '../maintenance';
import { passengerCleared, selectIsPassenger } from './passengerSlice';

/** 10 km/h. */
const MAX_UNLOCKED_SPEED_MPS = 10 / 3.6;
const PASSENGER_TIMEOUT_MS = 30 * MINUTE_MS;

export function selectIsReportingLocked(state: RootState): boolean {
  // The fix holds the last known speed, so an unknown speed keeps the lock.
  const speedMps = selectFix(state)?.speedMps ?? 0;
  return speedMps > MAX_UNLOCKED_SPEED_MPS && !selectIsPassenger(state);
}

export function addSpeedLockListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previous) =>
      selectIsDriving(previous) && !selectIsDriving(state),
    effect(_, { dispatch }) {
      dispatch(passengerCleared());
    },
  });

  startListening({
    actionCreator: maintenanceDue,
    effect({ payload: { nowMs } }, { dispatch, getState }) {
      const { declaredAtMs } = getState().passenger;
      if (declaredAtMs === null || selectIsDriving(getState())) return;
      if (nowMs - declaredAtMs >= PASSENGER_TIMEOUT_MS)
        dispatch(passengerCleared());
    },
  });
}
