// The course that guidance follows, and the car's position on it.

import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  ALERT_DISTANCE_M,
  createAlertLocator,
  includesAlert,
  listAlertsBetween,
  type PathAlert,
} from '../../guidance/alerts';
import {
  createRoadCourse,
  createRouteCourse,
  type Course,
  type RoadPath,
} from '../../guidance/course';
import {
  getPointAt,
  measureBearingDeg,
  type Path,
} from '../../guidance/geometry';
import { findIndexAfter, findInterval } from '../../guidance/intervals';
import {
  findFollowUp,
  findLanes,
  findManeuverIndex,
} from '../../guidance/maneuvers';
import { findLimitChange } from '../../guidance/speed';
import { computeRemainingDurationS } from '../../guidance/timeline';
import { SECOND_MS } from '../../helpers/units';
import type {
  Lane,
  LatLng,
  SpeedLimitInterval,
  Step,
} from '../../services/api.generated';
import { hasEnded } from '../alerts/live/reportsSlice';
import {
  selectIsAlertEnabled,
  selectVisibleReports,
} from '../alerts/selectors';
import type { RootState } from '../types';
import {
  listWaypoints,
  selectActiveRoute,
  selectDrivePlan,
  selectIsDriving,
} from './driveSlice';
import { selectGuidance, selectRoadAhead } from './guidanceSlice';
import { selectFix } from './locationSlice';

/** The car points along this much of the path, which rounds its turns. */
const HEADING_SPAN_M = { behind: 5, ahead: 15 };

/** The active route, or else the road ahead. */
export const selectRoadPath = (state: RootState): RoadPath | null =>
  selectActiveRoute(state) ?? selectRoadAhead(state);

const selectCourseWithoutAlerts = createSelector(
  [selectDrivePlan, selectRoadAhead],
  (plan, road): Course | null =>
    plan
      ? createRouteCourse(plan.route, listWaypoints(plan))
      : road && createRoadCourse(road)
);

const selectAlertLocator = createSelector(
  [selectCourseWithoutAlerts],
  course => course && createAlertLocator(course.path)
);

const selectAlerts = createSelector(
  [
    selectAlertLocator,
    selectRoadPath,
    selectVisibleReports,
    selectIsAlertEnabled,
  ],
  (locateAlerts, road, reports, isAlertEnabled): PathAlert[] =>
    locateAlerts && road
      ? locateAlerts(
          road.hazards.filter(({ kind }) => isAlertEnabled(kind)),
          reports
        )
      : []
);

export const selectCourse = createSelector(
  [selectCourseWithoutAlerts, selectAlerts],
  (course, alerts): Course | null => course && { ...course, alerts }
);

/** Includes closures that the driver's alert settings hide: they still block. */
export const selectRouteClosures = createSelector(
  [selectAlertLocator, (state: RootState) => state.reports.byId],
  (locateAlerts, reportsById) =>
    Object.values(reportsById)
      .filter(report => report.type === 'closure' && !hasEnded(report))
      .flatMap(report =>
        (locateAlerts?.([], [report]) ?? []).map(({ offsetM }) => ({
          report,
          offsetM,
        }))
      )
);

export const selectActivePath = (state: RootState): Path | null =>
  selectIsDriving(state)
    ? (selectCourseWithoutAlerts(state)?.path ?? null)
    : null;

/** Progress along the active route, or along the road ahead. */
export const selectRouteOffsetM = (state: RootState): number =>
  selectGuidance(state).offsetM;

export const selectIsGpsLost = (state: RootState): boolean =>
  selectGuidance(state).isGpsLost;

export const selectIsSpeeding = (state: RootState): boolean =>
  selectGuidance(state).isSpeeding;

export const selectIsOffRoute = (state: RootState): boolean =>
  selectIsDriving(state) && selectGuidance(state).tracking.status === 'offPath';

/** The course while the car is on it. */
const selectJoinedCourse = (state: RootState): Course | null =>
  selectGuidance(state).tracking.isSnapped ? selectCourse(state) : null;

export interface CarPose {
  position: LatLng;
  headingDeg: number;
}

/** The car on its road while it is snapped, and otherwise at its fix. */
export const selectCarPose = createSelector(
  [selectJoinedCourse, selectRouteOffsetM, selectFix],
  (course, offsetM, fix): CarPose | null => {
    if (!course)
      return fix && { position: fix, headingDeg: fix.headingDeg ?? 0 };
    return {
      position: getPointAt(course.path, offsetM),
      headingDeg: measureBearingDeg(
        getPointAt(course.path, offsetM - HEADING_SPAN_M.behind),
        getPointAt(course.path, offsetM + HEADING_SPAN_M.ahead)
      ),
    };
  },
  // The default cache would keep an entry for every offset of the route.
  { memoize: lruMemoize }
);

export function selectCurrentRoadName(state: RootState): string | null {
  if (!selectJoinedCourse(state)) return null;
  const steps = selectActiveRoute(state)?.steps;
  if (!steps) return selectRoadAhead(state)?.name ?? null;
  const nextIndex = findIndexAfter(
    steps,
    selectRouteOffsetM(state),
    step => step.startM
  );
  return steps[nextIndex - 1]?.roadName || null;
}

export function selectSpeedLimit(state: RootState): SpeedLimitInterval | null {
  const course = selectJoinedCourse(state);
  return course && findInterval(course.speedLimits, selectRouteOffsetM(state));
}

export function selectLimitChange(state: RootState): SpeedLimitInterval | null {
  const course = selectJoinedCourse(state);
  const { offsetM, tracking } = selectGuidance(state);
  return (
    course && findLimitChange(course.speedLimits, offsetM, tracking.speedMps)
  );
}

/** The nearest announced alert that the car has yet to pass. */
export function selectAlertAhead(state: RootState): PathAlert | null {
  const alerts = selectJoinedCourse(state)?.alerts ?? [];
  const { offsetM, announcedAlerts } = selectGuidance(state);
  const inRange = listAlertsBetween(
    alerts,
    offsetM,
    offsetM + ALERT_DISTANCE_M.highway
  );
  return inRange.find(alert => includesAlert(announcedAlerts, alert)) ?? null;
}

/** The index of the next maneuver in the course's `maneuvers`. */
export function selectManeuverIndex(state: RootState): number {
  const course = selectCourse(state);
  return course ? findManeuverIndex(course, selectRouteOffsetM(state)) : -1;
}

export const selectNextManeuver = (state: RootState): Step | null =>
  selectCourse(state)?.maneuvers[selectManeuverIndex(state)] ?? null;

/** Inside a roundabout, this is the distance to its exit. */
export function selectManeuverDistanceM(state: RootState): number {
  const step = selectNextManeuver(state);
  const offsetM = selectRouteOffsetM(state);
  if (!step) return 0;
  const targetM =
    step.roundabout && offsetM > step.startM
      ? step.roundabout.exitM
      : step.startM;
  return Math.max(0, targetM - offsetM);
}

export function selectFollowUp(state: RootState): Step | null {
  const course = selectCourse(state);
  return course && findFollowUp(course, selectManeuverIndex(state));
}

export function selectLanes(state: RootState): Lane[] | null {
  const course = selectJoinedCourse(state);
  return course && findLanes(course, selectRouteOffsetM(state));
}

export function selectRemainingDistanceM(state: RootState): number {
  const distanceM = selectActiveRoute(state)?.distanceM ?? 0;
  return Math.max(0, distanceM - selectRouteOffsetM(state));
}

/** Counts from the last fix, so it freezes while GPS is lost. */
export function selectRemainingDurationS(state: RootState): number {
  return computeRemainingDurationS(
    selectActiveRoute(state)?.timeline ?? [],
    selectGuidance(state).tracking.offsetM
  );
}

export function selectEtaMs(state: RootState): number | null {
  const route = selectActiveRoute(state);
  const fix = selectFix(state);
  if (!route) return null;
  return fix
    ? fix.timestampMs + selectRemainingDurationS(state) * SECOND_MS
    : Date.parse(route.arriveAt);
}
