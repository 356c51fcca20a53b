// Decides when a drive asks for routes: off route, every two minutes, and at
// once for a closure ahead. Fix timestamps drive the intervals, because timers
// pause in the background.

import { MINUTE_MS, SECOND_MS } from '../../../helpers/units';
import type { Fix } from '../../../platform/types';
import type { Report } from '../../../services/api.generated';
import { isPermanentError } from '../../../services/apiError';
import { connectivityChanged, selectIsOnline } from '../../device/deviceSlice';
import type { AppThunk, StartListening } from '../../types';
import {
  driveStarted,
  selectActiveRoute,
  selectDriveItinerary,
  type DriveItinerary,
} from '../driveSlice';
import { guidanceEventEmitted, selectGuidance } from '../guidanceSlice';
import { fixReceived, selectFix } from '../locationSlice';
import { selectRouteClosures, selectRouteOffsetM } from '../selectors';
import { rerouteFailed } from './reroutingSlice';
import { refreshRoute, replaceRoute } from './reroutingThunks';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const REROUTE_RETRY_INTERVAL_MS = 10 * SECOND_MS;
/** The socket can deliver a closure before routing has applied it. */
const CLOSURE_RECHECK_DELAY_MS = 5 * SECOND_MS;
/** A closure that the driver reports lies at the car, not ahead of it. */
const OWN_REPORT_MARGIN_M = 30;

const rerouteFromFix =
  (fix: Fix, itinerary: DriveItinerary): AppThunk<Promise<void>> =>
  async dispatch => {
    const result = await dispatch(replaceRoute('offRoute', fix, itinerary));
    if (result.status === 'passRequired') {
      dispatch(rerouteFailed('passRequired'));
    } else if (result.status === 'failed') {
      const isRefused = isPermanentError(result.error);
      dispatch(rerouteFailed(isRefused ? 'noRoute' : 'unreachable'));
    }
  };

/** Returns whether a request was sent. `isUrgent` skips the waiting interval. */
const requestRoutesIfDue =
  (isUrgent: boolean): AppThunk<boolean> =>
  (dispatch, getState) => {
    const state = getState();
    const fix = selectFix(state);
    const route = selectActiveRoute(state);
    const itinerary = selectDriveItinerary(state);
    if (!fix || !route || !itinerary || !selectIsOnline(state)) return false;

    const { pendingRequest, requestedAtMs } = state.rerouting;
    const isOffRoute = selectGuidance(state).tracking.status === 'offPath';
    const canSupersede = isOffRoute && pendingRequest?.purpose === 'refresh';
    if (pendingRequest && !canSupersede) return false;

    const intervalMs = isOffRoute
      ? REROUTE_RETRY_INTERVAL_MS
      : REFRESH_INTERVAL_MS;
    const isDue =
      requestedAtMs === null || fix.timestampMs - requestedAtMs >= intervalMs;
    if (!isDue && !isUrgent) return false;

    void dispatch(
      isOffRoute
        ? rerouteFromFix(fix, itinerary)
        : refreshRoute(route, fix, itinerary)
    );
    return true;
  };

/** Changes whenever a closure may have begun to apply to every driver. */
const getClosureVersion = (report: Report): string =>
  [report.id, report.reporterCount, report.upVotes, report.status].join();

export function addReroutingListeners(startListening: StartListening): void {
  const checkedClosureVersions = new Set<string>();
  let recheckAtMs = Infinity;

  startListening({
    predicate: (action, state, previousState) =>
      fixReceived.match(action) ||
      selectRouteClosures(previousState) !== selectRouteClosures(state),
    effect(action, { dispatch, getState }) {
      if (driveStarted.match(action)) checkedClosureVersions.clear();
      const offsetM = selectRouteOffsetM(getState());
      const newVersions = selectRouteClosures(getState())
        .filter(closure => closure.offsetM > offsetM - OWN_REPORT_MARGIN_M)
        .map(closure => getClosureVersion(closure.report))
        .filter(version => !checkedClosureVersions.has(version));
      const hasNewClosure = newVersions.length > 0;
      const timeMs = selectFix(getState())?.timestampMs ?? 0;
      if (
        dispatch(requestRoutesIfDue(hasNewClosure || timeMs >= recheckAtMs))
      ) {
        newVersions.forEach(version => checkedClosureVersions.add(version));
        recheckAtMs = hasNewClosure
          ? timeMs + CLOSURE_RECHECK_DELAY_MS
          : Infinity;
      }
    },
  });

  startListening({
    predicate: action =>
      connectivityChanged.match(action) ||
      (guidanceEventEmitted.match(action) &&
        action.payload.type === 'offRoute'),
    effect(_, { dispatch }) {
      dispatch(requestRoutesIfDue(true));
    },
  });
}
