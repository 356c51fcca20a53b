// Fills the report store from lists and routes, and keeps it current and bounded.

import { isAnyOf } from '@reduxjs/toolkit';
import { containsPosition } from '../../../helpers/boundingBoxes';
import { api, type SubscriptionArea } from '../../../services/api.generated';
import { fetchAreaReports } from '../../../services/uncachedApi';
import { selectIsOnline } from '../../device/deviceSlice';
import { selectActiveRoute } from '../../driving/driveSlice';
import type { RootState, StartListening } from '../../types';
import { maintenanceDue } from '../maintenance';
import {
  areaFetchSettled,
  areaSubscribed,
  resyncRequested,
  SUBSCRIPTION_AREAS,
} from './realtimeSlice';
import {
  areaLoaded,
  excessReportsEvicted,
  expiredReportsDropped,
  hasEnded,
  MAX_STORED_REPORTS,
  reportReceived,
  routeReportsReceived,
} from './reportsSlice';

const selectRouteReports = (state: RootState) =>
  selectActiveRoute(state)?.reports;

/** The reports that guidance may still announce, however far the map is panned. */
function listReportIdsAhead(state: RootState): string[] {
  const bbox = state.realtime.bboxByArea.route;
  const nearbyReports = Object.values(state.reports.byId).filter(
    report => bbox && !hasEnded(report) && containsPosition(bbox, report)
  );
  return [...nearbyReports, ...(selectRouteReports(state) ?? [])].map(
    report => report.id
  );
}

function addFetchListener(
  startListening: StartListening,
  area: SubscriptionArea
): void {
  startListening({
    predicate: (action, state, previous) =>
      (areaSubscribed.match(action) && action.payload === area) ||
      resyncRequested.match(action) ||
      (maintenanceDue.match(action) && state.realtime.hasFetchFailed[area]) ||
      // The server filters the list by the account's country.
      state.session.user?.country !== previous.session.user?.country,
    async effect(_, { cancelActiveListeners, dispatch, getState, pause }) {
      const { realtime, reports } = getState();
      const bbox = realtime.bboxByArea[area];
      if (!bbox || !selectIsOnline(getState())) return;
      cancelActiveListeners();
      const { data } = await pause(dispatch(fetchAreaReports(bbox)));
      dispatch(areaFetchSettled({ area, hasFailed: !data }));
      if (data)
        dispatch(
          areaLoaded({ ...data, bbox, requestRevision: reports.revision })
        );
    },
  });
}

export function addReportListeners(startListening: StartListening): void {
  for (const area of SUBSCRIPTION_AREAS) addFetchListener(startListening, area);

  startListening({
    predicate: (_, state, previous) =>
      selectRouteReports(state) !== selectRouteReports(previous),
    effect(_, { dispatch, extra, getState }) {
      dispatch(routeReportsReceived(selectRouteReports(getState()) ?? []));
      // A route restored from storage can be hours old.
      dispatch(expiredReportsDropped(extra.adapters.clock.getTimeMs()));
    },
  });

  // The driver's own vote shows even while the socket is down.
  startListening({
    matcher: api.endpoints.createVote.matchFulfilled,
    effect({ payload }, { dispatch }) {
      dispatch(reportReceived(payload));
    },
  });

  startListening({
    actionCreator: maintenanceDue,
    effect({ payload }, { dispatch }) {
      dispatch(expiredReportsDropped(payload.nowMs));
    },
  });

  startListening({
    matcher: isAnyOf(areaLoaded, reportReceived, routeReportsReceived),
    effect(_, { dispatch, getState }) {
      const state = getState();
      if (Object.keys(state.reports.byId).length <= MAX_STORED_REPORTS) return;
      dispatch(
        excessReportsEvicted({ protectedIds: listReportIdsAhead(state) })
      );
    },
  });
}
