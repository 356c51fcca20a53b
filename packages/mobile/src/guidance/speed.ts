// The speed limit, the warning for exceeding it and the notice of a change.

import { convertSpeed, SECOND_MS } from '../helpers/units';
import type { SpeedLimitInterval } from '../services/api.generated';
import { findIndexAfter, findInterval } from './intervals';

/** The car passed the threshold before the first fix that shows it. */
export const SPEED_WARNING_DELAY_MS = 3 * SECOND_MS;
/** A warning that returns sooner than this is shown but not announced again. */
export const SPEED_WARNING_COOLDOWN_MS = 30 * SECOND_MS;
/** Absorbs rounding in unit conversion: `100 * 1.15` is less than 115. */
const SPEED_TOLERANCE = 1e-6;
const LIMIT_NOTICE_LEAD_S = 12;
const MIN_LIMIT_NOTICE_DISTANCE_M = 150;

export function exceedsLimit(
  speedMps: number,
  limit: SpeedLimitInterval,
  speedOffsetPct: number
): boolean {
  const units = limit.unit === 'mph' ? 'imperial' : 'metric';
  const threshold = limit.value * (1 + speedOffsetPct / 100);
  return convertSpeed(speedMps, units) > threshold + SPEED_TOLERANCE;
}

/** The first limit within the notice distance that differs from the present one. */
export function findLimitChange(
  limits: SpeedLimitInterval[],
  offsetM: number,
  speedMps: number
): SpeedLimitInterval | null {
  const current = findInterval(limits, offsetM);
  if (!current) return null;
  const noticeM = Math.max(
    MIN_LIMIT_NOTICE_DISTANCE_M,
    speedMps * LIMIT_NOTICE_LEAD_S
  );
  const upcoming = limits.slice(
    findIndexAfter(limits, offsetM, limit => limit.startM),
    findIndexAfter(limits, offsetM + noticeM, limit => limit.startM)
  );
  return (
    upcoming.find(
      limit => limit.value !== current.value || limit.unit !== current.unit
    ) ?? null
  );
}
