// Keeps the plan's route options current: it requests them whenever one of
// their inputs changes, and periodically for traffic.

import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { MINUTE_MS } from '../../helpers/units';
import { isApiError } from '../../services/apiError';
import { fetchRoutes } from '../../services/uncachedApi';
import { isPassChange } from '../account/passes/passesSlice';
import { selectUser } from '../account/sessionSlice';
import { appStopped } from '../appEvents';
import { selectIsForeground, selectIsOnline } from '../device/deviceSlice';
import { selectPosition } from '../driving/locationSlice';
import type { RootState, StartListening } from '../types';
import {
  routesFailed,
  routesReceived,
  routesRequested,
  selectItinerary,
  selectPlannedTime,
} from './planSlice';
import { buildRouteRequest } from './routeRequest';

export const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

export const routesRetried = createAction('plan/routesRetried');

const isRestartAction = isAnyOf(routesRetried, appStopped, isPassChange);

const listRouteInputs = (state: RootState): unknown[] => [
  selectItinerary(state),
  selectPlannedTime(state),
  state.preferences.avoidTolls,
  state.preferences.avoidHighways,
  state.preferences.useHov,
  state.preferences.voiceLanguage,
  selectUser(state)?.id,
  selectPosition(state) !== null,
  selectIsOnline(state),
  selectIsForeground(state),
];

export function addRouteListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isRestartAction(action) ||
      !shallowEqual(listRouteInputs(state), listRouteInputs(previousState)),
    async effect(action, listener) {
      const { dispatch, getState } = listener;
      // Cancelling also drops the late response to an earlier request.
      listener.cancelActiveListeners();
      if (appStopped.match(action) || !selectIsForeground(getState())) return;

      let request = buildRouteRequest(getState());
      if (request) dispatch(routesRequested());
      while (request) {
        const { data, error } = await listener.pause(
          dispatch(fetchRoutes(request))
        );
        if (isApiError(error)) dispatch(routesFailed(error));
        else if (data)
          dispatch(routesReceived({ options: data, origin: request.origin }));
        await listener.delay(REFRESH_INTERVAL_MS);
        request = buildRouteRequest(getState());
      }
    },
  });
}
