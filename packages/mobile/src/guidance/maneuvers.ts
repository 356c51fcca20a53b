// The next maneuver, the one right after it and the lanes that lead to it.

import type { Lane, Step } from '../services/api.generated';
import { isArrivalStep, type Course } from './course';
import { findIndexAfter, findInterval } from './intervals';

const LANE_DISTANCE_M = { highway: 1200, other: 400 };
const FOLLOW_UP_DISTANCE_M = { highway: 400, other: 150 };

/** A roundabout remains the next maneuver until the car has left it. */
export const getCompletionM = (step: Step): number =>
  step.roundabout?.exitM ?? step.startM;

export const getRoadKind = (
  course: Course,
  offsetM: number
): 'highway' | 'other' =>
  findInterval(course.highways, offsetM) ? 'highway' : 'other';

/** The index in `course.maneuvers`. The arrival is never passed. */
export function findManeuverIndex(course: Course, offsetM: number): number {
  const index = findIndexAfter(course.maneuvers, offsetM, getCompletionM);
  return Math.min(index, course.maneuvers.length - 1);
}

/** The maneuver after the one at `index`, if it comes too soon to wait for. */
export function findFollowUp(course: Course, index: number): Step | null {
  const [step, next] = course.maneuvers.slice(index, index + 2);
  if (!step || !next || isArrivalStep(step)) return null;
  const maxGapM = FOLLOW_UP_DISTANCE_M[getRoadKind(course, step.startM - 1)];
  return next.startM - getCompletionM(step) <= maxGapM ? next : null;
}

/** The lanes of the nearest junction up to the next maneuver, once it is near. */
export function findLanes(course: Course, offsetM: number): Lane[] | null {
  const { laneSteps, maneuvers } = course;
  const step = laneSteps[findIndexAfter(laneSteps, offsetM, s => s.startM)];
  const maneuver = maneuvers[findManeuverIndex(course, offsetM)];
  if (!step || !maneuver || step.startM > maneuver.startM) return null;
  const maxDistanceM = LANE_DISTANCE_M[getRoadKind(course, offsetM)];
  return step.startM - offsetM <= maxDistanceM ? step.lanes : null;
}
