// Asks the server which alerts are allowed as the driver's position changes.

import { measureDistanceM } from '../../guidance/geometry';
import { getCenter } from '../../helpers/boundingBoxes';
import type { LatLng } from '../../services/api.generated';
import { fetchFeatures } from '../../services/uncachedApi';
import { selectHasStarted, selectIsOnline } from '../device/deviceSlice';
import { selectPosition } from '../driving/locationSlice';
import type { RootState, StartListening } from '../types';
import { featuresLoaded } from './featuresSlice';
import { resyncRequested, socketConnected } from './live/realtimeSlice';
import { maintenanceDue } from './maintenance';

/** The farthest that a driver gets past a border under the previous rules. */
const RECHECK_DISTANCE_M = 1000;

interface FeatureRequest extends LatLng {
  country: string | null;
}

/** Without a position, the country is the one that the map shows. */
function buildRequest(state: RootState): FeatureRequest | null {
  const { viewport } = state.realtime.bboxByArea;
  const position = selectPosition(state) ?? (viewport && getCenter(viewport));
  if (!position || !selectHasStarted(state) || !selectIsOnline(state))
    return null;
  return {
    lat: position.lat,
    lng: position.lng,
    country: state.preferences.country,
  };
}

export function addFeatureListeners(startListening: StartListening): void {
  let lastRequest: FeatureRequest | null = null;
  let hasFailed = false;

  startListening({
    predicate(action, state) {
      const request = buildRequest(state);
      if (!request) return false;
      return (
        !lastRequest ||
        request.country !== lastRequest.country ||
        measureDistanceM(request, lastRequest) > RECHECK_DISTANCE_M ||
        resyncRequested.match(action) ||
        (hasFailed &&
          (maintenanceDue.match(action) || socketConnected.match(action)))
      );
    },
    async effect(_, { cancelActiveListeners, dispatch, getState, pause }) {
      lastRequest = buildRequest(getState());
      if (!lastRequest) return;
      cancelActiveListeners();
      hasFailed = false;
      const { data } = await pause(dispatch(fetchFeatures(lastRequest)));
      hasFailed = !data;
      if (data) dispatch(featuresLoaded(data));
    },
  });
}
