// The state of the guidance machine and the events that it emits.

import type { Report } from '../services/api.generated';
import type { PathAlert } from './alerts';
import type { Prompt, PromptMark } from './prompts';
import { createTracking, type Tracking } from './tracking';

export interface GuidanceState {
  tracking: Tracking;
  /** `tracking.offsetM`, or the dead-reckoned offset inside a tunnel. */
  offsetM: number;
  isGpsLost: boolean;
  /** The time of the last fix before the latest loss of GPS. */
  gpsLostAtMs: number | null;
  reachedWaypointCount: number;
  stoppedSinceMs: number | null;
  speedingSinceMs: number | null;
  isSpeeding: boolean;
  /** The time of the latest fix at which the warning showed. */
  warnedAtMs: number | null;
  promptMarks: PromptMark[];
  announcedAlerts: PathAlert[];
}

export type GuidanceEvent =
  | { type: 'prompt'; prompt: Prompt }
  | { type: 'alert'; alert: PathAlert }
  | { type: 'reportPassed'; report: Report }
  | { type: 'speeding' }
  | { type: 'offRoute' }
  | { type: 'gpsLost' }
  | { type: 'stopReached' }
  | { type: 'arrived' };

export interface Transition {
  state: GuidanceState;
  events: GuidanceEvent[];
}

export interface CourseStart {
  /** When the car was at the course's start. Null if it may be anywhere on it. */
  startedAtMs: number | null;
  reachedWaypointCount?: number;
}

export function createGuidanceState({
  startedAtMs,
  reachedWaypointCount = 0,
}: CourseStart): GuidanceState {
  return {
    tracking: createTracking(startedAtMs),
    offsetM: 0,
    isGpsLost: false,
    gpsLostAtMs: null,
    reachedWaypointCount,
    stoppedSinceMs: null,
    speedingSinceMs: null,
    isSpeeding: false,
    warnedAtMs: null,
    promptMarks: [],
    announcedAlerts: [],
  };
}

/** Starts on another course without repeating what the driver has been told. */
export function switchCourse(
  state: GuidanceState,
  start: CourseStart
): GuidanceState {
  return {
    ...createGuidanceState(start),
    isGpsLost: state.isGpsLost,
    gpsLostAtMs: state.gpsLostAtMs,
    speedingSinceMs: state.speedingSinceMs,
    isSpeeding: state.isSpeeding,
    warnedAtMs: state.warnedAtMs,
    promptMarks: state.promptMarks,
    announcedAlerts: state.announcedAlerts,
  };
}
