// The alert, if any, that an action brings up on the car's display.

import type { UnknownAction } from '@reduxjs/toolkit';
import { i18n } from '../../locales/i18n';
import type { CarAlert } from '../../platform/car/types';
import { driveEnded, planChanged } from '../driving/driveSlice';
import { describeAlertAhead } from '../driving/effects/warnings';
import { guidanceEventEmitted } from '../driving/guidanceSlice';
import { detourNotFound } from '../driving/rerouting/reroutingSlice';
import { undoFasterRoute } from '../driving/rerouting/reroutingThunks';
import type { AppThunk } from '../types';
import { carDriveFailed } from './carDrive';

export const describeCarAlert =
  (action: UnknownAction): AppThunk<CarAlert | null> =>
  dispatch => {
    const { t } = i18n;
    if (guidanceEventEmitted.match(action) && action.payload.type === 'alert') {
      return dispatch(describeAlertAhead(action.payload.alert));
    }
    if (
      planChanged.match(action) &&
      action.payload.change.reason === 'faster'
    ) {
      return {
        title: t('car.fasterRoute'),
        body: t('drive.faster.noCause'),
        action: {
          label: t('drive.faster.undo'),
          onPress: () => dispatch(undoFasterRoute()),
        },
      };
    }
    if (
      planChanged.match(action) &&
      action.payload.change.reason === 'closure'
    ) {
      return { title: t('drive.closure.title'), body: t('car.detour') };
    }
    if (detourNotFound.match(action)) {
      return {
        title: t('drive.closure.title'),
        body: t('drive.closure.noDetour'),
      };
    }
    if (driveEnded.match(action) && action.payload.summary) {
      const { destination } = action.payload.summary;
      return { title: t('drive.arrival.title'), body: destination.name };
    }
    if (carDriveFailed.match(action)) {
      return { title: t('car.driveFailed'), body: action.payload.reason };
    }
    return null;
  };
