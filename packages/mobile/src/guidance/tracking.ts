// Snaps each fix to a path and decides when the car has left it.

import { SECOND_MS } from '../helpers/units';
import type { Fix } from '../platform/types';
import {
  getPointAt,
  listProjections,
  measureAngleDeg,
  measureDistanceM,
  type Path,
  type Projection,
} from './geometry';

export const OFF_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_DURATION_MS = 5 * SECOND_MS;
/** Two outliers around a gap in the fixes are not a continuous deviation. */
const MIN_OFF_ROUTE_FIX_COUNT = 3;
/** `accuracyM` is a 68% radius; twice that holds nearly every true position. */
const ACCURACY_FACTOR = 2;
/** A fix with a larger `accuracyM` cannot locate the car on a road. */
export const MAX_ACCURACY_M = OFF_ROUTE_DISTANCE_M * ACCURACY_FACTOR;
const JOIN_DISTANCE_M = 25;
/** Biased fixes join the path once they have followed it this far. */
const JOIN_OFFSET_M = 100;
const MOVING_AWAY_DISTANCE_M = 30;
const WRONG_WAY_ANGLE_DEG = 120;
const WRONG_WAY_DISTANCE_M = 75;
export const STOPPED_SPEED_MPS = 1;
/** Below this speed a receiver's heading is mostly noise. */
const MIN_HEADING_SPEED_MPS = 2.5;
export const MAX_SPEED_MPS = 60;
/** How far position error can move a fix from where the speed predicts it. */
const POSITION_TOLERANCE_M = 50;
const COST_PER_HEADING_DEG = 0.3;
const COST_PER_SPEED_ERROR_MPS = 0.3;

export interface Tracking {
  /** `approaching` lasts until the car first reaches the path. */
  status: 'approaching' | 'onPath' | 'offPath';
  /** Progress along the path. It never decreases. */
  offsetM: number;
  /** When the car was at `offsetM`. Null if it may be anywhere further on. */
  matchedAtMs: number | null;
  /** Whether the car is drawn on the path instead of at its fix. */
  isSnapped: boolean;
  previousFix: Fix | null;
  /** The last known speed. */
  speedMps: number;
  /** The least distance so far to the point at `offsetM`. */
  closestDistanceM: number | null;
  deviation: { startedAtMs: number; fixCount: number } | null;
  wrongWayM: number;
}

export function createTracking(startedAtMs: number | null): Tracking {
  return {
    status: 'approaching',
    offsetM: 0,
    matchedAtMs: startedAtMs,
    isSnapped: false,
    previousFix: null,
    speedMps: 0,
    closestDistanceM: null,
    deviation: null,
    wrongWayM: 0,
  };
}

const measureElapsedS = (fix: Fix, sinceMs = fix.timestampMs): number =>
  Math.max(0, fix.timestampMs - sinceMs) / SECOND_MS;

function measureHeadingErrorDeg(fix: Fix, { bearingDeg }: Projection): number {
  return fix.headingDeg !== null && (fix.speedMps ?? 0) >= MIN_HEADING_SPEED_MPS
    ? measureAngleDeg(fix.headingDeg, bearingDeg)
    : 0;
}

/** Projects on the stretch that the car can have reached since its last match. */
function listCandidates(
  { offsetM, matchedAtMs, previousFix }: Tracking,
  fix: Fix,
  path: Path,
  nextStopM: number
): Projection[] {
  const reachableM =
    matchedAtMs === null
      ? path.lengthM
      : offsetM + MAX_SPEED_MPS * measureElapsedS(fix, matchedAtMs);
  // Only a gap in the fixes can hide a stop; a shortcut must not skip it.
  const stopLimitM =
    Math.max(offsetM, nextStopM) +
    MAX_SPEED_MPS * measureElapsedS(fix, previousFix?.timestampMs);
  return listProjections(
    path,
    fix,
    offsetM - POSITION_TOLERANCE_M,
    Math.min(reachableM, stopLimitM) + POSITION_TOLERANCE_M
  );
}

/** Heading and speed tell apart stretches that are about equally near. */
function chooseMatch(
  { offsetM, matchedAtMs, speedMps }: Tracking,
  fix: Fix,
  candidates: Projection[]
): Projection | null {
  const elapsedS =
    matchedAtMs === null ? Infinity : measureElapsedS(fix, matchedAtMs);
  const computeCost = (candidate: Projection): number =>
    candidate.distanceM +
    COST_PER_HEADING_DEG * measureHeadingErrorDeg(fix, candidate) +
    COST_PER_SPEED_ERROR_MPS *
      Math.abs(
        (candidate.offsetM - offsetM) / Math.max(1, elapsedS) - speedMps
      );
  return candidates
    .filter(({ distanceM }) => distanceM <= OFF_ROUTE_DISTANCE_M)
    .reduce<Projection | null>(
      (best, next) =>
        best && computeCost(best) <= computeCost(next) ? best : next,
      null
    );
}

/** Whether the fix is out of reach of both the previous fix and the last match. */
function isOutlier(
  { offsetM, previousFix, speedMps }: Tracking,
  fix: Fix,
  path: Path
): boolean {
  if (!previousFix) return false;
  const reachM =
    POSITION_TOLERANCE_M +
    2 * speedMps * measureElapsedS(fix, previousFix.timestampMs);
  return (
    measureDistanceM(previousFix, fix) > reachM &&
    measureDistanceM(getPointAt(path, offsetM), fix) > reachM
  );
}

/** Progress cannot be undone, so an advance that the speed does not explain needs a second fix. */
function needsConfirmation(
  { matchedAtMs, offsetM, previousFix, speedMps }: Tracking,
  fix: Fix,
  match: Projection
): boolean {
  if (!previousFix || matchedAtMs !== previousFix.timestampMs) return false;
  const meanSpeedMps = ((previousFix.speedMps ?? speedMps) + speedMps) / 2;
  const expectedM = offsetM + meanSpeedMps * measureElapsedS(fix, matchedAtMs);
  return match.offsetM > expectedM + POSITION_TOLERANCE_M;
}

function followMatch(
  tracking: Tracking,
  fix: Fix,
  match: Projection
): Tracking {
  const advanceM = match.offsetM - tracking.offsetM;
  // Drift would otherwise carry a waiting car through the junction ahead.
  const isDrift =
    tracking.status === 'onPath' &&
    fix.speedMps !== null &&
    fix.speedMps < STOPPED_SPEED_MPS &&
    advanceM < JOIN_DISTANCE_M;
  const hasJoined =
    match.distanceM <= JOIN_DISTANCE_M ||
    (tracking.status === 'approaching' && match.offsetM >= JOIN_OFFSET_M);
  const status = hasJoined ? 'onPath' : tracking.status;
  return {
    ...tracking,
    status,
    offsetM: advanceM > 0 && !isDrift ? match.offsetM : tracking.offsetM,
    matchedAtMs: fix.timestampMs,
    isSnapped: status === 'onPath',
    deviation: null,
    wrongWayM: 0,
  };
}

function countWrongWay(tracking: Tracking, fix: Fix): Tracking {
  // A gap in the fixes says nothing about the direction driven during it.
  const elapsedS = measureElapsedS(fix, tracking.previousFix?.timestampMs);
  const wrongWayM =
    tracking.wrongWayM + tracking.speedMps * Math.min(1, elapsedS);
  return wrongWayM >= WRONG_WAY_DISTANCE_M
    ? { ...tracking, wrongWayM, status: 'offPath', isSnapped: false }
    : { ...tracking, wrongWayM };
}

/** False once the car moves away from where it is expected to join the path. */
function isApproaching(
  { status, matchedAtMs, closestDistanceM }: Tracking,
  joinDistanceM: number
): boolean {
  return (
    status === 'approaching' &&
    matchedAtMs !== null &&
    joinDistanceM < (closestDistanceM ?? Infinity) + MOVING_AWAY_DISTANCE_M
  );
}

function countDeviation(
  tracking: Tracking,
  fix: Fix,
  candidates: Projection[]
): Tracking {
  const errorM = ACCURACY_FACTOR * fix.accuracyM;
  if (candidates.some(({ distanceM }) => distanceM <= errorM)) return tracking;
  const startedAtMs = tracking.deviation?.startedAtMs ?? fix.timestampMs;
  const fixCount = (tracking.deviation?.fixCount ?? 0) + 1;
  const hasLeftPath =
    fix.timestampMs - startedAtMs >= OFF_ROUTE_DURATION_MS &&
    fixCount >= MIN_OFF_ROUTE_FIX_COUNT;
  return {
    ...tracking,
    deviation: { startedAtMs, fixCount },
    status: hasLeftPath ? 'offPath' : tracking.status,
    // One distant fix may be an outlier, so the car stays drawn on the path.
    isSnapped: tracking.isSnapped && fixCount === 1,
  };
}

export function trackFix(
  previous: Tracking,
  fix: Fix,
  path: Path,
  nextStopM = path.lengthM
): Tracking {
  let tracking = { ...previous, speedMps: fix.speedMps ?? previous.speedMps };
  const candidates = listCandidates(tracking, fix, path, nextStopM);
  const joinDistanceM = measureDistanceM(
    getPointAt(path, tracking.offsetM),
    fix
  );
  const match = chooseMatch(tracking, fix, candidates);
  const isTrusted =
    fix.accuracyM <= MAX_ACCURACY_M && !isOutlier(tracking, fix, path);

  if (!match) {
    tracking = isApproaching(tracking, joinDistanceM)
      ? { ...tracking, deviation: null }
      : countDeviation(tracking, fix, candidates);
  } else if (isTrusted && !needsConfirmation(tracking, fix, match)) {
    tracking =
      measureHeadingErrorDeg(fix, match) > WRONG_WAY_ANGLE_DEG
        ? countWrongWay(tracking, fix)
        : followMatch(tracking, fix, match);
  }
  return {
    ...tracking,
    previousFix: fix,
    closestDistanceM: isTrusted
      ? Math.min(joinDistanceM, tracking.closestDistanceM ?? Infinity)
      : tracking.closestDistanceM,
  };
}
