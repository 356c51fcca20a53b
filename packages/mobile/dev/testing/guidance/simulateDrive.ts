// The fixes of a simulated car along a path, with a GPS receiver's errors.

import {
  clampValue,
  getBearingAt,
  getPointAt,
  measureAngleDeg,
  type Path,
} from '../../../src/guidance/geometry';
import { findInterval } from '../../../src/guidance/intervals';
import type { Fix } from '../../../src/platform/types';
import type { Interval, LatLng } from '../../../src/services/api.generated';
import { movePoint } from '../../fixtures/movePoint';
import type { Random } from './random';

const CRUISE_SPEED_MPS = { highway: 30, other: 13 };
const TURN_SPEED_MPS = 5;
const TURN_ANGLE_DEG = 40;
const LOOKAHEAD_S = 3;
const ACCELERATION_MPS2 = 2;
const BRAKING_MPS2 = 3;
const WAIT = { probability: 0.004, minS: 10, maxS: 60 };
const GAP = { probability: 0.003, minS: 3, maxS: 30 };
const OUTLIER = { probability: 0.01, minM: 50, maxM: 250 };
const NOISE_CORRELATION_S = 20;
const HEADING_NOISE_DEG = 6;
const SPEED_NOISE_MPS = 0.25;
const PARKED_DURATION_S = 60;

/** Counts down a running episode, or starts one with its probability. */
function advanceEpisode(
  remainingS: number,
  episode: typeof GAP,
  random: Random
): number {
  if (remainingS > 0) return remainingS - 1;
  return random.drawUniform() < episode.probability
    ? random.drawUniform(episode.minS, episode.maxS)
    : 0;
}

interface Road {
  path: Path;
  highways: Interval[];
}

/** A car that slows for turns, waits at random and parks at the end. */
function simulateMotion({ path, highways }: Road, random: Random) {
  const samples = [];
  let [offsetM, speedMps, waitS] = [0, 0, 0];
  while (offsetM < path.lengthM) {
    samples.push({ offsetM, speedMps });
    const aheadM = offsetM + LOOKAHEAD_S * Math.max(speedMps, TURN_SPEED_MPS);
    const turnDeg = measureAngleDeg(
      getBearingAt(path, offsetM),
      getBearingAt(path, aheadM)
    );
    waitS = advanceEpisode(waitS, WAIT, random);
    let targetMps =
      CRUISE_SPEED_MPS[findInterval(highways, offsetM) ? 'highway' : 'other'];
    if (turnDeg > TURN_ANGLE_DEG || aheadM > path.lengthM)
      targetMps = TURN_SPEED_MPS;
    if (waitS > 0) targetMps = 0;
    speedMps = clampValue(
      targetMps,
      speedMps - BRAKING_MPS2,
      speedMps + ACCELERATION_MPS2
    );
    offsetM += speedMps;
  }
  const parked = { offsetM: path.lengthM, speedMps: 0 };
  return [...samples, ...Array<typeof parked>(PARKED_DURATION_S).fill(parked)];
}

export interface DriveSample {
  timeMs: number;
  /** Where the car really is. */
  offsetM: number;
  position: LatLng;
  /** Null during a gap. */
  fix: Fix | null;
}

export interface ReceiverOptions {
  /** Root mean square of the horizontal error, which drifts slowly. */
  noiseM: number;
  hasGaps: boolean;
}

export function simulateDrive(
  road: Road,
  random: Random,
  { noiseM, hasGaps }: ReceiverOptions
): DriveSample[] {
  const axisNoiseM = noiseM / Math.SQRT2;
  const correlation = Math.exp(-1 / NOISE_CORRELATION_S);
  const driftError = (errorM: number): number =>
    correlation * errorM +
    random.drawNormal(axisNoiseM * Math.sqrt(1 - correlation ** 2));
  let eastErrorM = random.drawNormal(axisNoiseM);
  let northErrorM = random.drawNormal(axisNoiseM);
  let gapS = 0;

  return simulateMotion(road, random).map(({ offsetM, speedMps }, index) => {
    const timeMs = index * 1000;
    const position = getPointAt(road.path, offsetM);
    eastErrorM = driftError(eastErrorM);
    northErrorM = driftError(northErrorM);
    gapS = hasGaps ? advanceEpisode(gapS, GAP, random) : 0;
    if (gapS > 0) return { timeMs, offsetM, position, fix: null };

    let reported = movePoint(
      movePoint(position, 90, eastErrorM),
      0,
      northErrorM
    );
    if (random.drawUniform() < OUTLIER.probability) {
      reported = movePoint(
        reported,
        random.drawUniform(0, 360),
        random.drawUniform(OUTLIER.minM, OUTLIER.maxM)
      );
    }
    const headingDeg =
      getBearingAt(road.path, offsetM) + random.drawNormal(HEADING_NOISE_DEG);
    const fix = {
      ...reported,
      timestampMs: timeMs,
      accuracyM: noiseM,
      speedMps: Math.abs(speedMps + random.drawNormal(SPEED_NOISE_MPS)),
      headingDeg: speedMps > 0 ? (headingDeg + 360) % 360 : null,
    };
    return { timeMs, offsetM, position, fix };
  });
}
