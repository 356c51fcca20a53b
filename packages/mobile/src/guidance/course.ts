// A route or the road ahead, decoded and indexed once for all of its fixes.

import type {
  Interval,
  LatLng,
  RoadAhead,
  Route,
  Step,
} from '../services/api.generated';
import type { PathAlert } from './alerts';
import { decodePath, type Path } from './geometry';

/** What a route and the road ahead have in common. */
export type RoadPath = Omit<RoadAhead, 'name'>;

/** A stop or the destination: its pin, and where the route reaches it. */
export interface Waypoint {
  position: LatLng;
  offsetM: number;
}

export interface Course extends Pick<RoadPath, 'speedLimits' | 'highways'> {
  path: Path;
  /** The steps that ask the driver to act. */
  maneuvers: Step[];
  laneSteps: Step[];
  tunnels: Interval[];
  /** The stops and then the destination. Empty without a route. */
  waypoints: Waypoint[];
  alerts: PathAlert[];
}

export function createRoadCourse(road: RoadPath): Course {
  return {
    path: decodePath(road.geometry),
    speedLimits: road.speedLimits,
    highways: road.highways,
    maneuvers: [],
    laneSteps: [],
    tunnels: [],
    waypoints: [],
    alerts: [],
  };
}

/** `pins` holds the stops and then the destination, as they were requested. */
export function createRouteCourse(route: Route, pins: LatLng[]): Course {
  const arrivals = route.steps.filter(isArrivalStep);
  return {
    ...createRoadCourse(route),
    maneuvers: route.steps.filter(
      step => step.spokenText !== null && step.maneuver !== 'depart'
    ),
    laneSteps: route.steps.filter(needsLaneGuidance),
    tunnels: route.tunnels,
    waypoints: pins.map((position, index) => ({
      position,
      offsetM: arrivals[index]?.startM ?? route.distanceM,
    })),
  };
}

/** Between maneuvers, lanes matter only where one of them leaves the route. */
function needsLaneGuidance({ lanes, spokenText }: Step): boolean {
  const validCount = lanes.filter(lane => lane.valid).length;
  if (lanes.length < 2 || validCount === 0) return false;
  return spokenText !== null || validCount < lanes.length;
}

export function isArrivalStep({ maneuver }: Step): boolean {
  return maneuver === 'arrive' || maneuver === 'arrive_stop';
}
