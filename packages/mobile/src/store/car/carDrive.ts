// Starts a drive from the car's display, on the fastest route that the driver's
// settings and passes allow. It leaves the phone's Route Preview as it is.

import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { describeError } from '../../helpers/describeError';
import { isRouteAllowed } from '../../helpers/planning/routeComparison';
import { i18n } from '../../locales/i18n';
import type { SearchResult } from '../../services/api.generated';
import { appStopped } from '../appEvents';
import { startDrive } from '../driving/driveThunks';
import { selectFix, selectLocationPermission } from '../driving/locationSlice';
import { recentPlaceAdded } from '../planning/recentPlacesSlice';
import { buildRouteRequest, fetchRoutes } from '../planning/routeRequest';
import type { StartListening } from '../types';

export const carDestinationChosen = createAction<SearchResult>(
  'car/destinationChosen'
);

export const carDriveFailed = createAction(
  'car/driveFailed',
  (reason: string) => ({
    payload: { reason },
  })
);

export function addCarDriveListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(carDestinationChosen, appStopped),
    async effect(action, { cancelActiveListeners, dispatch, getState, pause }) {
      // Cancelling drops the late response for an earlier destination.
      cancelActiveListeners();
      if (!carDestinationChosen.match(action)) return;

      const state = getState();
      const places = { destination: action.payload, stops: [] };
      const request = buildRouteRequest(state, {
        ...places,
        origin: null,
        plannedTime: null,
      });
      if (!request || !selectFix(state)) {
        const cause =
          selectLocationPermission(state) === 'granted'
            ? 'gpsLost'
            : 'locationOff';
        dispatch(carDriveFailed(i18n.t(`drive.${cause}.title`)));
        return;
      }

      const { data, error } = await pause(dispatch(fetchRoutes(request)));
      const route = data?.routes.find(isRouteAllowed);
      if (error || !route) {
        dispatch(
          carDriveFailed(
            error ? describeError(error) : i18n.t('drive.offRoute.passRequired')
          )
        );
        return;
      }
      dispatch(recentPlaceAdded(places.destination));
      dispatch(startDrive({ ...places, route, origin: request.origin }));
    },
  });
}
