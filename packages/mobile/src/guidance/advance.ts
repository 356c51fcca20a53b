// The guidance state machine: (state, fix, course) -> (state, events). Time
// enters only as an argument.

import { MINUTE_MS, SECOND_MS } from '../helpers/units';
import type { Fix } from '../platform/types';
import {
  ALERT_DISTANCE_M,
  announceAlerts,
  dropDistantAlerts,
  includesAlert,
  listAlertsBetween,
} from './alerts';
import type { Course } from './course';
import { getPointAt, measureDistanceM } from './geometry';
import { findInterval, findNextInterval } from './intervals';
import { getRoadKind } from './maneuvers';
import { findDuePrompt } from './prompts';
import {
  exceedsLimit,
  SPEED_WARNING_DELAY_MS,
  SPEED_WARNING_COOLDOWN_MS,
} from './speed';
import type { GuidanceEvent, GuidanceState, Transition } from './state';
import { STOPPED_SPEED_MPS, trackFix } from './tracking';

/** A phone that stands still can report its position only every few seconds. */
const GPS_TIMEOUT_MS = { moving: 5 * SECOND_MS, standing: 30 * SECOND_MS };
/** A loss that follows another sooner than this is shown but not announced. */
const GPS_NOTICE_COOLDOWN_MS = MINUTE_MS;
const ARRIVAL_DISTANCE_M = 20;
const PIN_RADIUS_M = 50;
const PARKING_SPEED_MPS = 5;
const PARKED_DURATION_MS = 8 * SECOND_MS;
/** A car that waits further back on the route, as at a light, has not parked. */
const PARKED_REMAINING_M = 150;
/** Fixes can stop this far before a tunnel's portal. */
const TUNNEL_APPROACH_M = 150;
const PASSED_REPORT_DISTANCE_M = 150;
/** Covers the stages of the next maneuver and of the one before it. */
const MAX_PROMPT_MARK_COUNT = 4;

type Rule = (state: GuidanceState) => Transition;

function applyRules(initial: GuidanceState, rules: Rule[]): Transition {
  const events: GuidanceEvent[] = [];
  let state = initial;
  for (const applyRule of rules) {
    const transition = applyRule(state);
    state = transition.state;
    events.push(...transition.events);
  }
  return { state, events };
}

function trackPosition(
  state: GuidanceState,
  fix: Fix,
  course: Course
): Transition {
  const waypoint = course.waypoints[state.reachedWaypointCount];
  let tracking = trackFix(state.tracking, fix, course.path, waypoint?.offsetM);
  const isParking =
    waypoint &&
    tracking.speedMps < PARKING_SPEED_MPS &&
    measureDistanceM(fix, waypoint.position) <= PIN_RADIUS_M;
  if (isParking && tracking.status === 'offPath') {
    tracking = { ...tracking, status: state.tracking.status };
  }
  const isMatched = tracking.matchedAtMs === fix.timestampMs;
  const next = {
    ...state,
    tracking,
    offsetM: isMatched ? tracking.offsetM : state.offsetM,
    isGpsLost: false,
  };
  return tracking.status === 'offPath' && state.tracking.status !== 'offPath'
    ? // The new route may lead back to the missed turn, which is then spoken again.
      { state: { ...next, promptMarks: [] }, events: [{ type: 'offRoute' }] }
    : { state: next, events: [] };
}

function checkWaypoint(
  state: GuidanceState,
  fix: Fix,
  { waypoints }: Course
): Transition {
  const waypoint = waypoints[state.reachedWaypointCount];
  if (!waypoint) return { state, events: [] };
  const { isSnapped, offsetM, speedMps } = state.tracking;
  const stoppedSinceMs =
    speedMps < STOPPED_SPEED_MPS
      ? (state.stoppedSinceMs ?? fix.timestampMs)
      : null;
  const remainingM = waypoint.offsetM - offsetM;
  const isAtPin = measureDistanceM(fix, waypoint.position) <= PIN_RADIUS_M;
  const isParked =
    stoppedSinceMs !== null &&
    fix.timestampMs - stoppedSinceMs >= PARKED_DURATION_MS;
  const parkedRemainingM = isAtPin ? PARKED_REMAINING_M : PIN_RADIUS_M;
  const isReached = isSnapped
    ? remainingM <= (isParked ? parkedRemainingM : ARRIVAL_DISTANCE_M)
    : isParked && isAtPin;
  if (!isReached) return { state: { ...state, stoppedSinceMs }, events: [] };

  const reachedWaypointCount = state.reachedWaypointCount + 1;
  const isLast = reachedWaypointCount === waypoints.length;
  return {
    state: { ...state, reachedWaypointCount, stoppedSinceMs: null },
    events: [{ type: isLast ? 'arrived' : 'stopReached' }],
  };
}

function checkSpeed(
  state: GuidanceState,
  { timestampMs }: Fix,
  course: Course,
  speedOffsetPct: number
): Transition {
  const { isSnapped, speedMps } = state.tracking;
  const limit = isSnapped && findInterval(course.speedLimits, state.offsetM);
  const speedingSinceMs =
    limit && exceedsLimit(speedMps, limit, speedOffsetPct)
      ? (state.speedingSinceMs ?? timestampMs)
      : null;
  const isSpeeding =
    speedingSinceMs !== null &&
    timestampMs - speedingSinceMs >= SPEED_WARNING_DELAY_MS;
  const isRepeat =
    state.warnedAtMs !== null &&
    timestampMs - state.warnedAtMs < SPEED_WARNING_COOLDOWN_MS;
  const warnedAtMs = isSpeeding ? timestampMs : state.warnedAtMs;
  return {
    state: { ...state, speedingSinceMs, isSpeeding, warnedAtMs },
    events: isSpeeding && !isRepeat ? [{ type: 'speeding' }] : [],
  };
}

function checkPrompts(state: GuidanceState, course: Course): Transition {
  const { isSnapped, speedMps } = state.tracking;
  const prompt =
    isSnapped &&
    findDuePrompt(course, state.offsetM, speedMps, state.promptMarks);
  if (!prompt) return { state, events: [] };
  const promptMarks = [...state.promptMarks, prompt.mark].slice(
    -MAX_PROMPT_MARK_COUNT
  );
  return {
    state: { ...state, promptMarks },
    events: [{ type: 'prompt', prompt }],
  };
}

function checkAlerts(
  state: GuidanceState,
  course: Course,
  previousOffsetM: number
): Transition {
  const { isSnapped, speedMps } = state.tracking;
  // Without a route, a car that stands still may not be about to drive at all.
  const isIdle = course.waypoints.length === 0 && speedMps < STOPPED_SPEED_MPS;
  if (!isSnapped || isIdle) return { state, events: [] };
  const { offsetM } = state;
  const { due, announced } = announceAlerts(
    course.alerts,
    offsetM,
    ALERT_DISTANCE_M[getRoadKind(course, offsetM)],
    dropDistantAlerts(state.announcedAlerts, getPointAt(course.path, offsetM))
  );
  const events = due.map((alert): GuidanceEvent => ({ type: 'alert', alert }));
  const fromM = Math.max(previousOffsetM, offsetM - PASSED_REPORT_DISTANCE_M);
  for (const alert of listAlertsBetween(course.alerts, fromM, offsetM)) {
    if (alert.report && includesAlert(announced, alert)) {
      events.push({ type: 'reportPassed', report: alert.report });
    }
  }
  return { state: { ...state, announcedAlerts: announced }, events };
}

const hasArrived = (state: GuidanceState, { waypoints }: Course): boolean =>
  waypoints.length > 0 && state.reachedWaypointCount === waypoints.length;

export function advanceGuidance(
  initial: GuidanceState,
  fix: Fix,
  course: Course,
  speedOffsetPct: number
): Transition {
  if (hasArrived(initial, course)) return { state: initial, events: [] };
  return applyRules(initial, [
    state => trackPosition(state, fix, course),
    state => checkSpeed(state, fix, course, speedOffsetPct),
    state => checkPrompts(state, course),
    state => checkAlerts(state, course, initial.offsetM),
    state => checkWaypoint(state, fix, course),
  ]);
}

/** Holds the last speed up to the tunnel's end. Elsewhere the car may turn or stop. */
function estimateOffsetM(
  { tracking }: GuidanceState,
  fixAgeMs: number,
  course: Course
): number {
  const { isSnapped, matchedAtMs, offsetM, previousFix, speedMps } = tracking;
  if (!isSnapped || !previousFix || matchedAtMs === null) return offsetM;
  const tunnel = findNextInterval(course.tunnels, offsetM);
  if (!tunnel || tunnel.startM - offsetM > TUNNEL_APPROACH_M) return offsetM;
  // The last fix is later than the last match if it was an outlier.
  const elapsedMs = previousFix.timestampMs - matchedAtMs + fixAgeMs;
  return Math.min(tunnel.endM, offsetM + (speedMps * elapsedMs) / SECOND_MS);
}

function markGpsLost(
  state: GuidanceState,
  fixAgeMs: number,
  course: Course
): Transition {
  const gpsLostAtMs = state.tracking.previousFix?.timestampMs ?? 0;
  const isRepeat =
    state.gpsLostAtMs !== null &&
    gpsLostAtMs - state.gpsLostAtMs < GPS_NOTICE_COOLDOWN_MS;
  return {
    state: {
      ...state,
      offsetM: estimateOffsetM(state, fixAgeMs, course),
      isGpsLost: true,
      gpsLostAtMs,
      speedingSinceMs: null,
      isSpeeding: false,
    },
    events: isRepeat ? [] : [{ type: 'gpsLost' }],
  };
}

/** `fixAgeMs` is the time since the last fix. */
export function advanceWithoutFix(
  initial: GuidanceState,
  fixAgeMs: number,
  course: Course
): Transition {
  const { previousFix, speedMps } = initial.tracking;
  const isStanding = previousFix !== null && speedMps < STOPPED_SPEED_MPS;
  const timeoutMs = GPS_TIMEOUT_MS[isStanding ? 'standing' : 'moving'];
  if (fixAgeMs < timeoutMs || hasArrived(initial, course)) {
    return { state: initial, events: [] };
  }
  return applyRules(initial, [
    state => markGpsLost(state, fixAgeMs, course),
    state => checkPrompts(state, course),
    state => checkAlerts(state, course, initial.offsetM),
  ]);
}
