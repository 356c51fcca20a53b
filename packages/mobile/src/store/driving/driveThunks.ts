// Starts, resumes, changes and ends a drive.

import { nanoid } from '@reduxjs/toolkit';
import { listDeclinedRoutes } from '../../guidance/routeChoice';
import { describeError } from '../../helpers/describeError';
import { pickPosition } from '../../helpers/positions';
import { HOUR_MS, SECOND_MS } from '../../helpers/units';
import { i18n } from '../../locales/i18n';
import type { Route } from '../../services/api.generated';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';
import {
  driveEnded,
  driveStarted,
  selectActiveDrive,
  selectDriveItinerary,
  stopReached,
  type DriveItinerary,
} from './driveSlice';
import { driveResumed } from './guidanceSlice';
import { selectFix } from './locationSlice';
import { replaceRoute } from './rerouting/reroutingThunks';

const MAX_OVERDUE_MS = 3 * HOUR_MS;

export interface DriveStart extends DriveItinerary {
  route: Route;
  /** Every option that was shown. The faster ones count as declined. */
  alternatives?: Route[];
  plannedTripId?: string | null;
}

export const endDrive = (): AppThunk => (dispatch, getState) => {
  const drive = selectActiveDrive(getState());
  if (drive) dispatch(driveEnded({ driveId: drive.id, summary: null }));
};

export const startDrive =
  ({
    route,
    origin,
    destination,
    stops,
    alternatives = [],
    plannedTripId = null,
  }: DriveStart): AppThunk =>
  (dispatch, getState, { adapters }) => {
    const timeMs = adapters.clock.getTimeMs();
    dispatch(endDrive());
    dispatch(
      driveStarted({
        id: nanoid(),
        plannedTripId,
        origin,
        startPosition: pickPosition(selectFix(getState()) ?? origin),
        startedAtMs: timeMs,
        updatedAtMs: timeMs,
        plan: { route, destination, stops, reachedStopCount: 0 },
        previousDistanceM: 0,
        declinedRoutes: listDeclinedRoutes(route, alternatives),
      })
    );
  };

/** Continues the stored drive, or cancels it if its arrival is long overdue. */
export const resumeDrive =
  (): AppThunk =>
  (dispatch, getState, { adapters }) => {
    const drive = selectActiveDrive(getState());
    if (!drive) return;
    const { route, reachedStopCount } = drive.plan;
    const dueAtMs = drive.updatedAtMs + route.durationS * SECOND_MS;
    if (adapters.clock.getTimeMs() - dueAtMs > MAX_OVERDUE_MS) {
      dispatch(endDrive());
    } else {
      dispatch(driveResumed({ reachedStopCount }));
    }
  };

export const completeStop = (): AppThunk => (dispatch, getState) => {
  const name = selectDriveItinerary(getState())?.stops[0]?.name;
  dispatch(stopReached());
  dispatch(toastShown(i18n.t('drive.stopReached', { name })));
};

export const completeDrive =
  (): AppThunk =>
  (dispatch, getState, { adapters }) => {
    const drive = selectActiveDrive(getState());
    if (!drive) return;
    const summary = {
      destination: drive.plan.destination,
      distanceM: drive.previousDistanceM + drive.plan.route.distanceM,
      durationS: (adapters.clock.getTimeMs() - drive.startedAtMs) / SECOND_MS,
    };
    dispatch(driveEnded({ driveId: drive.id, summary }));
  };

/** Resolves with whether the route changed. A failure shows a toast. */
export const changeDriveItinerary =
  (
    changes: Partial<Pick<DriveItinerary, 'destination' | 'stops'>>
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const itinerary = selectDriveItinerary(getState());
    const fix = selectFix(getState());
    if (!itinerary) return false;
    if (!fix) {
      dispatch(toastShown(i18n.t('drive.gpsLost.title'), 'error'));
      return false;
    }
    const result = await dispatch(
      replaceRoute('itinerary', fix, { ...itinerary, ...changes })
    );
    if (result.status === 'failed') {
      dispatch(toastShown(describeError(result.error), 'error'));
    } else if (result.status === 'passRequired') {
      dispatch(toastShown(i18n.t('drive.offRoute.passRequired'), 'error'));
    }
    return result.status === 'changed';
  };
