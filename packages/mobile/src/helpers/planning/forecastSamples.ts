// Selects the samples of a traffic forecast that belong to a planned time.

import { clampValue } from '../../guidance/geometry';
import type { ForecastSample } from '../../services/api.generated';
import { SECOND_MS } from '../units';
import { roundToMinute, type PlannedTime } from './plannedTime';

/** The time at which the sample's trip starts (`departAt`) or ends (`arriveBy`). */
export function getSampleTimeMs(
  { departAt, durationS }: ForecastSample,
  kind: PlannedTime['kind']
): number {
  const departAtMs = Date.parse(departAt);
  return roundToMinute(
    kind === 'departAt' ? departAtMs : departAtMs + durationS * SECOND_MS
  );
}

/** `samples` must not be empty. */
export function findNearestSample(
  samples: ForecastSample[],
  { kind, timeMs }: PlannedTime
): ForecastSample {
  const measureGapMs = (sample: ForecastSample) =>
    Math.abs(getSampleTimeMs(sample, kind) - timeMs);
  return samples.reduce((nearest, next) =>
    measureGapMs(next) < measureGapMs(nearest) ? next : nearest
  );
}

/** Up to `count` consecutive samples, with `sample` as near their middle as possible. */
export function listSamplesAround(
  samples: ForecastSample[],
  sample: ForecastSample,
  count: number
): ForecastSample[] {
  const startIndex = clampValue(
    samples.indexOf(sample) - Math.floor(count / 2),
    0,
    Math.max(0, samples.length - count)
  );
  return samples.slice(startIndex, startIndex + count);
}
