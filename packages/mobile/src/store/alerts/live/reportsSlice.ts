// Every report that the app knows, from lists, socket events and routes.
//
// Each write takes the next revision number. A list response skips the reports
// that changed after its request began, so it never undoes a newer event. For
// the same reason an ended report stays here, hidden, until it is evicted.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { containsPosition } from '../../../helpers/boundingBoxes';
import type {
  BoundingBox,
  Report,
  ReportList,
} from '../../../services/api.generated';

export const MAX_STORED_REPORTS = 2000;

interface ReportsState {
  byId: Record<string, Report>;
  revisionById: Record<string, number>;
  revision: number;
}

interface LoadedArea extends ReportList {
  bbox: BoundingBox;
  /** The slice's revision when the request began. */
  requestRevision: number;
}

const initialState: ReportsState = { byId: {}, revisionById: {}, revision: 0 };

export function hasEnded({ status }: Report): boolean {
  return status === 'expired' || status === 'removed';
}

export function isExpired({ expiresAt }: Report, nowMs: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= nowMs;
}

function storeReport(
  state: ReportsState,
  report: Report,
  revision: number
): void {
  // An unchanged report keeps its identity, so that the map is not redrawn.
  if (!shallowEqual(state.byId[report.id], report))
    state.byId[report.id] = report;
  state.revisionById[report.id] = revision;
}

function deleteReport(state: ReportsState, id: string): void {
  delete state.byId[id];
  delete state.revisionById[id];
}

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    reportReceived(state, { payload: report }: PayloadAction<Report>) {
      const storedReport = state.byId[report.id];
      // Removal is final, and an HTTP response can arrive after its event.
      if (storedReport?.status === 'removed') return;
      state.revision += 1;
      storeReport(state, report, state.revision);
    },

    areaLoaded(state, { payload }: PayloadAction<LoadedArea>) {
      const { bbox, reports, isTruncated, requestRevision } = payload;
      const isReplaceable = ({ id }: Report) =>
        (state.revisionById[id] ?? 0) <= requestRevision;
      for (const report of reports.filter(isReplaceable)) {
        storeReport(state, report, requestRevision);
      }
      state.revision += 1;
      if (isTruncated) return;
      const listedIds = new Set(reports.map(report => report.id));
      for (const report of Object.values(state.byId)) {
        const isMissing =
          !listedIds.has(report.id) && containsPosition(bbox, report);
        if (isMissing && isReplaceable(report) && !hasEnded(report))
          report.status = 'expired';
      }
    },

    /** A route's copy may be older than the stored one, so it only fills gaps. */
    routeReportsReceived(state, { payload: reports }: PayloadAction<Report[]>) {
      for (const report of reports) {
        if (!state.byId[report.id]) storeReport(state, report, state.revision);
      }
    },

    expiredReportsDropped(state, { payload: nowMs }: PayloadAction<number>) {
      for (const report of Object.values(state.byId)) {
        if (isExpired(report, nowMs)) deleteReport(state, report.id);
      }
    },

    /** Evicts the least recently written reports, except for `protectedIds`. */
    excessReportsEvicted(
      state,
      { payload }: PayloadAction<{ protectedIds: string[] }>
    ) {
      const protectedIds = new Set(payload.protectedIds);
      const entries = Object.entries(state.revisionById);
      const evictedEntries = entries
        .filter(([id]) => !protectedIds.has(id))
        .sort(([, first], [, second]) => first - second)
        .slice(0, Math.max(0, entries.length - MAX_STORED_REPORTS));
      for (const [id] of evictedEntries) deleteReport(state, id);
    },
  },
});

export const {
  reportReceived,
  areaLoaded,
  routeReportsReceived,
  expiredReportsDropped,
  excessReportsEvicted,
} = reportsSlice.actions;
