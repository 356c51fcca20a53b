// A car that drives the active route by itself and feeds the device's GPS.

import {
  decodePath,
  getBearingAt,
  getPointAt,
  projectOnPath,
  type Path,
} from '../../src/guidance/geometry';
import { METERS_PER_MILE } from '../../src/helpers/units';
import type { LatLng, Route } from '../../src/services/api.generated';
import { DEMO_POSES } from './demoPoses';
import { Observable } from './Observable';
import type { SimulatedDevice } from './SimulatedDevice';
import { movePoint } from '../fixtures/movePoint';

const UNKNOWN_LIMIT_SPEED_KPH = 40;

export interface Pose extends LatLng {
  headingDeg: number;
}

interface RouteProgress {
  route: Route;
  path: Path;
  offsetM: number;
}

export class SimulatedCar {
  readonly pose = new Observable<Pose>(DEMO_POSES.pocitos);
  /** Null follows the speed limit on a route, and parks without one. */
  readonly speedKph = new Observable<number | null>(null);
  /** Simulated seconds per real second. Zero freezes the device's clock. */
  readonly timeRate = new Observable(1);
  /** Distance to the left of the route. A new route resets it. */
  readonly offRouteM = new Observable(0);
  private progress: RouteProgress | null = null;

  constructor(private readonly device: SimulatedDevice) {}

  startTimer(): void {
    let timer: ReturnType<typeof setInterval> | undefined;
    this.timeRate.watch(rate => {
      clearInterval(timer);
      if (rate === 0) return;
      timer = setInterval(() => {
        // A throttled timer must not leave the clock behind the server's.
        this.device.timeMs = Math.max(this.device.timeMs, Date.now() - 1000);
        this.driveOneSecond();
      }, 1000 / rate);
    });
  }

  /** Also takes the car off its route. */
  moveTo(pose: Pose): void {
    this.progress = null;
    this.pose.set(pose);
  }

  followRoute(route: Route | null): void {
    this.offRouteM.set(0);
    if (!route) {
      this.progress = null;
      this.speedKph.set(null);
      return;
    }
    const path = decodePath(route.geometry);
    this.progress = {
      route,
      path,
      offsetM: projectOnPath(path, this.pose.get()).offsetM,
    };
  }

  getPoseAhead(distanceM: number): Pose {
    if (!this.progress) {
      const { headingDeg } = this.pose.get();
      return {
        ...movePoint(this.pose.get(), headingDeg, distanceM),
        headingDeg,
      };
    }
    const { path, offsetM } = this.progress;
    const headingDeg = Math.round(getBearingAt(path, offsetM + distanceM));
    const point = getPointAt(path, offsetM + distanceM);
    return {
      ...movePoint(point, headingDeg - 90, this.offRouteM.get()),
      headingDeg,
    };
  }

  driveOneSecond(): void {
    const speedMps = this.getSpeedKph() / 3.6;
    if (speedMps > 0 || this.progress)
      this.pose.set(this.getPoseAhead(speedMps));
    if (this.progress) this.progress.offsetM += speedMps;
    const { lat, lng, headingDeg } = this.pose.get();
    this.device.emitFix({ lat, lng, headingDeg, speedMps });
  }

  private getSpeedKph(): number {
    if (!this.progress) return this.speedKph.get() ?? 0;
    const { route, path, offsetM } = this.progress;
    if (offsetM >= path.lengthM) return 0;
    return this.speedKph.get() ?? findSpeedLimitKph(route, offsetM);
  }
}

function findSpeedLimitKph({ speedLimits }: Route, offsetM: number): number {
  const limit = speedLimits.find(
    ({ startM, endM }) => startM <= offsetM && offsetM < endM
  );
  if (!limit) return UNKNOWN_LIMIT_SPEED_KPH;
  return limit.unit === 'mph'
    ? (limit.value * METERS_PER_MILE) / 1000
    : limit.value;
}
