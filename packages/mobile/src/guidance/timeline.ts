// Travel time along a route, interpolated from its timeline.

import type { Route } from '../services/api.generated';
import { findIndexAfter } from './intervals';

type Timeline = Route['timeline'];

function interpolateElapsedS(timeline: Timeline, offsetM: number): number {
  const index = findIndexAfter(timeline, offsetM, ([pointM]) => pointM);
  const before = timeline[index - 1];
  const after = timeline[index];
  if (!before || !after) return (before ?? after)?.[1] ?? 0;
  const [beforeM, beforeS] = before;
  const [afterM, afterS] = after;
  return (
    beforeS + ((afterS - beforeS) * (offsetM - beforeM)) / (afterM - beforeM)
  );
}

export function computeRemainingDurationS(
  timeline: Timeline,
  offsetM: number
): number {
  return (
    interpolateElapsedS(timeline, Infinity) -
    interpolateElapsedS(timeline, offsetM)
  );
}
