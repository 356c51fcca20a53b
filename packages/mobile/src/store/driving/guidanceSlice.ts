// What changes from fix to fix, with or without a route. Nothing here is stored.

import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { measureDistanceM } from '../../guidance/geometry';
import {
  createGuidanceState,
  switchCourse,
  type GuidanceEvent,
  type GuidanceState,
} from '../../guidance/state';
import { SECOND_MS } from '../../helpers/units';
import type { LatLng, Report, RoadAhead } from '../../services/api.generated';
import { signedOut } from '../appEvents';
import {
  driveEnded,
  driveStarted,
  planChanged,
  type TripSummary,
} from './driveSlice';
import { fixReceived } from './locationSlice';

/** Bounds a question that no screen was there to show, as in the background. */
const PASSED_REPORT_LIFETIME_MS = 30 * SECOND_MS;
/** Closes a summary that the driver cannot dismiss, as with a locked phone. */
const MAX_SUMMARY_DISTANCE_M = 500;

interface GuidanceSliceState {
  machine: GuidanceState;
  /** The road ahead while there is no route. */
  road: RoadAhead | null;
  passedReport: { report: Report; expiresAtMs: number } | null;
  tripSummary: TripSummary | null;
  /** Where the last drive ended. The destination's pin can be far from any road. */
  endPosition: LatLng | null;
}

const initialState: GuidanceSliceState = {
  machine: createGuidanceState({ startedAtMs: null }),
  road: null,
  passedReport: null,
  tripSummary: null,
  endPosition: null,
};

export const guidanceEventEmitted = createAction<GuidanceEvent>(
  'guidance/eventEmitted'
);

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    guidanceAdvanced(state, action: PayloadAction<GuidanceState>) {
      state.machine = action.payload;
    },
    driveResumed(state, action: PayloadAction<{ reachedStopCount: number }>) {
      state.machine.reachedWaypointCount = action.payload.reachedStopCount;
    },
    roadLoaded(
      state,
      { payload }: PayloadAction<{ road: RoadAhead | null; timeMs: number }>
    ) {
      state.road = payload.road;
      state.machine = switchCourse(state.machine, {
        startedAtMs: payload.timeMs,
      });
      // Without a road the machine gets no fixes, so nothing else would end these.
      if (!payload.road) {
        state.machine.isGpsLost = false;
        state.machine.isSpeeding = false;
        state.machine.speedingSinceMs = null;
      }
    },
    passedReportDismissed(state) {
      state.passedReport = null;
    },
    tripSummaryDismissed(state) {
      state.tripSummary = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(driveStarted, (state, { payload: { startedAtMs } }) => ({
        ...initialState,
        machine: {
          ...switchCourse(state.machine, { startedAtMs }),
          promptMarks: [],
        },
      }))
      .addCase(planChanged, (state, { payload }) => {
        state.machine = switchCourse(state.machine, {
          startedAtMs: payload.change.reason === 'undo' ? null : payload.timeMs,
          reachedWaypointCount: payload.plan.reachedStopCount,
        });
      })
      .addCase(driveEnded, (state, action) => ({
        ...initialState,
        tripSummary: action.payload.summary,
        endPosition: state.machine.tracking.previousFix,
      }))
      .addCase(guidanceEventEmitted, (state, { payload: event }) => {
        const fix = state.machine.tracking.previousFix;
        if (event.type !== 'reportPassed' || !fix) return;
        state.passedReport = {
          report: event.report,
          expiresAtMs: fix.timestampMs + PASSED_REPORT_LIFETIME_MS,
        };
      })
      .addCase(fixReceived, (state, { payload: fix }) => {
        if (
          state.passedReport &&
          fix.timestampMs > state.passedReport.expiresAtMs
        ) {
          state.passedReport = null;
        }
        if (
          state.tripSummary &&
          state.endPosition &&
          measureDistanceM(state.endPosition, fix) > MAX_SUMMARY_DISTANCE_M
        ) {
          state.tripSummary = null;
        }
      })
      .addCase(signedOut, (state, action) =>
        action.payload.reason === 'expired' ? state : initialState
      ),
  selectors: {
    selectGuidance: state => state.machine,
    selectRoadAhead: state => state.road,
    selectPassedReport: state => state.passedReport?.report ?? null,
    selectTripSummary: state => state.tripSummary,
  },
});

export const {
  guidanceAdvanced,
  driveResumed,
  roadLoaded,
  passedReportDismissed,
  tripSummaryDismissed,
} = guidanceSlice.actions;
export const {
  selectGuidance,
  selectRoadAhead,
  selectPassedReport,
  selectTripSummary,
} = guidanceSlice.selectors;
