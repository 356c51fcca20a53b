// Starts a drive from the car's display. It leaves the phone's Route Preview as it is.

import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { describeError } from '../../helpers/describeError';
import { i18n } from '../../locales/i18n';
import type { SearchResult } from '../../services/api.generated';
import { appStopped } from '../appEvents';
import { startDrive } from '../driving/driveThunks';
import { selectLocationAccess } from '../driving/locationSlice';
import {
  planDirectDrive,
  type DirectDriveFailure,
} from '../planning/planDirectDrive';
import { recentPlaceAdded } from '../planning/recentPlacesSlice';
import type { RootState, StartListening } from '../types';

export const carDestinationChosen = createAction<SearchResult>(
  'car/destinationChosen'
);

export const carDriveFailed = createAction<{ reason: string }>(
  'car/driveFailed'
);

function describeFailure(
  state: RootState,
  failure: DirectDriveFailure
): string {
  switch (failure.status) {
    case 'noFix':
      return selectLocationAccess(state) === 'granted'
        ? i18n.t('drive.gpsLost.title')
        : i18n.t('drive.locationOff.title');
    case 'passRequired':
      return i18n.t('drive.offRoute.passRequired');
    case 'failed':
      return describeError(failure.error);
  }
}

export function addCarDriveListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(carDestinationChosen, appStopped),
    async effect(action, { cancelActiveListeners, dispatch, getState, pause }) {
      // Cancelling drops the late response for an earlier destination.
      cancelActiveListeners();
      if (!carDestinationChosen.match(action)) return;

      const result = await pause(dispatch(planDirectDrive(action.payload)));
      if (result.status === 'planned') {
        dispatch(recentPlaceAdded(action.payload));
        dispatch(startDrive(result.drive));
      } else {
        dispatch(
          carDriveFailed({ reason: describeFailure(getState(), result) })
        );
      }
    },
  });
}
