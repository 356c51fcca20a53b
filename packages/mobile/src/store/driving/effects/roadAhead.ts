// Without a route, loads the most probable road ahead, so that its limit and
// its alerts apply.

import { measureAngleDeg, measureDistanceM } from '../../../guidance/geometry';
import { SECOND_MS } from '../../../helpers/units';
import type { Fix } from '../../../platform/types';
import { api } from '../../../services/api.generated';
import { selectIsOnline } from '../../device/deviceSlice';
import type { RootState, StartListening } from '../../types';
import { selectIsDriving } from '../driveSlice';
import {
  roadLoaded,
  selectGuidance,
  selectTripSummary,
} from '../guidanceSlice';
import { toRequestHeading } from '../itineraryRequest';
import { fixReceived, selectFix } from '../locationSlice';
import { selectCarPose } from '../selectors';

const RELOAD_DISTANCE_M = { onRoad: 300, offRoad: 30 };
const MIN_REQUEST_INTERVAL_MS = 3 * SECOND_MS;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;
const SAME_ROAD_DISTANCE_M = 25;
const SAME_ROAD_ANGLE_DEG = 45;

const selectNeedsRoad = (state: RootState): boolean =>
  !selectIsDriving(state) && !selectTripSummary(state);

function isOnLoadedRoad(state: RootState, fix: Fix): boolean {
  const pose = selectCarPose(state);
  if (!pose || !selectGuidance(state).tracking.isSnapped) return false;
  const angleDeg = measureAngleDeg(
    fix.headingDeg ?? pose.headingDeg,
    pose.headingDeg
  );
  return (
    measureDistanceM(pose.position, fix) <= SAME_ROAD_DISTANCE_M &&
    angleDeg <= SAME_ROAD_ANGLE_DEG
  );
}

interface RoadRequest {
  fix: Fix;
  status: 'pending' | 'loaded' | 'failed';
}

function isReloadDue(state: RootState, fix: Fix, last: RoadRequest): boolean {
  const elapsedMs = fix.timestampMs - last.fix.timestampMs;
  if (last.status === 'pending') return false;
  if (last.status === 'failed') return elapsedMs >= RETRY_INTERVAL_MS;
  const reloadM =
    RELOAD_DISTANCE_M[isOnLoadedRoad(state, fix) ? 'onRoad' : 'offRoad'];
  return (
    elapsedMs >= MIN_REQUEST_INTERVAL_MS &&
    measureDistanceM(last.fix, fix) >= reloadM
  );
}

export function addRoadAheadListener(startListening: StartListening): void {
  let lastRequest: RoadRequest | null = null;

  startListening({
    actionCreator: fixReceived,
    async effect(_, { dispatch, getState }) {
      const state = getState();
      const fix = selectFix(state);
      if (!fix || !selectNeedsRoad(state) || !selectIsOnline(state)) {
        lastRequest = null;
        return;
      }
      if (lastRequest && !isReloadDue(state, fix, lastRequest)) return;

      const request: RoadRequest = { fix, status: 'pending' };
      lastRequest = request;
      const { data } = await dispatch(
        api.endpoints.getCurrentRoad.initiate(
          { lat: fix.lat, lng: fix.lng, headingDeg: toRequestHeading(fix) },
          { subscribe: false }
        )
      );
      request.status = data ? 'loaded' : 'failed';
      if (data && selectNeedsRoad(getState())) {
        dispatch(roadLoaded({ road: data.road, timeMs: fix.timestampMs }));
      }
    },
  });
}
