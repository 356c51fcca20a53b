// Decides whether the last fix still says where the car is.

import { SECOND_MS } from '../../../helpers/units';
import type { Fix } from '../../../platform/types';
import { selectFix } from '../../driving/locationSlice';
import type { RootState } from '../../types';

const MAX_DISTANCE_FROM_FIX_M = 100;

/** An old fix is valid for a parked car, but not for one that entered a tunnel. */
export function selectReportableFix(
  state: RootState,
  nowMs: number
): Fix | null {
  const fix = selectFix(state);
  if (!fix) return null;
  const ageS = (nowMs - fix.timestampMs) / SECOND_MS;
  return ageS * (fix.speedMps ?? 0) <= MAX_DISTANCE_FROM_FIX_M ? fix : null;
}
