// Feeds fixes to the guidance machine at 1 Hz and records what it emits.

import { createAlertLocator } from '../../../src/guidance/alerts';
import {
  advanceGuidance,
  advanceWithoutFix,
} from '../../../src/guidance/advance';
import { createRouteCourse, type Course } from '../../../src/guidance/course';
import { decodePath } from '../../../src/guidance/geometry';
import {
  createGuidanceState,
  switchCourse,
  type GuidanceEvent,
  type Transition,
} from '../../../src/guidance/state';
import type {
  LatLng,
  Report,
  Route,
} from '../../../src/services/api.generated';
import type { UntimedFix } from '../../fixtures/drawnFixes';

interface ReplayOptions {
  /** The stops and the destination; by default, the route's last point. */
  pins?: LatLng[];
  reports?: Report[];
  speedOffsetPct?: number;
}

type RecordedEvent = GuidanceEvent & { timeMs: number; offsetM: number };

function createCourse(
  route: Route,
  { pins, reports = [] }: ReplayOptions
): Course {
  const course = createRouteCourse(
    route,
    pins ?? decodePath(route.geometry).points.slice(-1)
  );
  return {
    ...course,
    alerts: createAlertLocator(course.path)(route.hazards, reports),
  };
}

export class GuidanceReplay {
  state = createGuidanceState({ startedAtMs: 0 });
  course: Course;
  private readonly events: RecordedEvent[] = [];
  private timeMs = 0;
  private lastFixMs = 0;

  constructor(
    route: Route,
    private readonly options: ReplayOptions = {}
  ) {
    this.course = createCourse(route, options);
  }

  /** A null stands for one second without a fix. */
  feedFixes(fixes: (UntimedFix | null)[]): this {
    const { speedOffsetPct = 10 } = this.options;
    for (const fix of fixes) {
      if (fix) this.lastFixMs = this.timeMs;
      this.recordTransition(
        fix
          ? advanceGuidance(
              this.state,
              { ...fix, timestampMs: this.timeMs },
              this.course,
              speedOffsetPct
            )
          : advanceWithoutFix(
              this.state,
              this.timeMs - this.lastFixMs,
              this.course
            )
      );
      this.timeMs += 1000;
    }
    return this;
  }

  skipFixes(count: number): this {
    return this.feedFixes(Array<null>(count).fill(null));
  }

  switchRoute(route: Route, options = this.options): this {
    this.course = createCourse(route, options);
    this.state = switchCourse(this.state, { startedAtMs: this.lastFixMs });
    return this;
  }

  listEvents<Type extends GuidanceEvent['type']>(type: Type) {
    return this.events.filter(
      (event): event is Extract<RecordedEvent, { type: Type }> =>
        event.type === type
    );
  }

  private recordTransition({ state, events }: Transition): void {
    this.state = state;
    const context = { timeMs: this.timeMs, offsetM: state.offsetM };
    this.events.push(...events.map(event => ({ ...event, ...context })));
  }
}
