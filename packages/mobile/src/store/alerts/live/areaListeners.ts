// Chooses the subscribed areas. Each is larger than required, so that it
// changes once in a while rather than on every fix or camera move.

import { slicePath } from '../../../guidance/geometry';
import {
  containsBox,
  enclosePositions,
  expandBox,
  getWidthDeg,
} from '../../../helpers/boundingBoxes';
import type { BoundingBox, LatLng } from '../../../services/api.generated';
import { selectActiveRoute } from '../../driving/driveSlice';
import { selectFix } from '../../driving/locationSlice';
import { selectActivePath, selectRouteOffsetM } from '../../driving/selectors';
import type { RootState, StartListening } from '../../types';
import { areaChanged, viewportChanged } from './realtimeSlice';

const VIEWPORT_MARGIN_RATIO = 0.5;
/** After zooming in this far, a list that was truncated can be complete. */
const MAX_AREA_TO_VIEWPORT_RATIO = 6;

interface Coverage {
  routeAheadM: number;
  marginM: number;
}

const REQUIRED_COVERAGE: Coverage = { routeAheadM: 5000, marginM: 1500 };
const SUBSCRIBED_COVERAGE: Coverage = { routeAheadM: 10_000, marginM: 3000 };

/** Without a route, the box is the area around the car. */
function encloseRoadAhead(
  state: RootState,
  position: LatLng,
  { routeAheadM, marginM }: Coverage
): BoundingBox {
  const path = selectActivePath(state);
  const offsetM = selectRouteOffsetM(state);
  const pointsAhead = path
    ? slicePath(path, offsetM, offsetM + routeAheadM)
    : [];
  return enclosePositions(position, pointsAhead, marginM);
}

export function addAreaListeners(startListening: StartListening): void {
  startListening({
    actionCreator: viewportChanged,
    effect({ payload: viewport }, { dispatch, getState }) {
      const subscribedBox = getState().realtime.bboxByArea.viewport;
      if (
        subscribedBox &&
        containsBox(subscribedBox, viewport) &&
        getWidthDeg(subscribedBox) <=
          getWidthDeg(viewport) * MAX_AREA_TO_VIEWPORT_RATIO
      ) {
        return;
      }
      const bbox = expandBox(viewport, VIEWPORT_MARGIN_RATIO);
      dispatch(areaChanged({ area: 'viewport', bbox }));
    },
  });

  startListening({
    predicate: (_, state, previous) =>
      selectFix(state) !== selectFix(previous) ||
      selectActiveRoute(state) !== selectActiveRoute(previous),
    effect(_, { dispatch, getState }) {
      const state = getState();
      const fix = selectFix(state);
      if (!fix) return;
      const subscribedBox = state.realtime.bboxByArea.route;
      const requiredBox = encloseRoadAhead(state, fix, REQUIRED_COVERAGE);
      if (subscribedBox && containsBox(subscribedBox, requiredBox)) return;
      const bbox = encloseRoadAhead(state, fix, SUBSCRIBED_COVERAGE);
      dispatch(areaChanged({ area: 'route', bbox }));
    },
  });
}
