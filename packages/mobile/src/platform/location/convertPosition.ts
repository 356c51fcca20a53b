// Converts a native position to a fix. An unknown speed or heading is negative
// on iOS; on Android it is 0, the same as for a car that stands still.

import type { GeolocationResponse } from '@react-native-community/geolocation';
import { measureBearingDeg, measureDistanceM } from '../../guidance/geometry';
import { SECOND_MS } from '../../helpers/units';
import type { Fix } from '../types';

/** An older fix says too little about the current motion. */
const MAX_INTERVAL_S = 5;

type Motion = Pick<Fix, 'speedMps' | 'headingDeg'>;

/** Null unless the car moved farther than position error explains. */
function deriveMotion(previous: Fix, current: Fix): Motion | null {
  const intervalS = (current.timestampMs - previous.timestampMs) / SECOND_MS;
  const distanceM = measureDistanceM(previous, current);
  if (intervalS <= 0 || intervalS > MAX_INTERVAL_S) return null;
  if (distanceM <= Math.max(previous.accuracyM, current.accuracyM)) return null;
  return {
    speedMps: distanceM / intervalS,
    headingDeg: measureBearingDeg(previous, current),
  };
}

export function convertPosition(
  { coords, timestamp }: GeolocationResponse,
  previous: Fix | null
): Fix {
  const speed = coords.speed ?? -1;
  const heading = coords.heading ?? -1;
  const fix: Fix = {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyM: coords.accuracy,
    speedMps: speed >= 0 ? speed : null,
    headingDeg: heading > 0 ? heading : null,
  };
  if (fix.headingDeg !== null) return fix;

  const motion = previous && deriveMotion(previous, fix);
  if (!motion) return fix;
  return {
    ...fix,
    speedMps: speed > 0 ? speed : motion.speedMps,
    headingDeg: motion.headingDeg,
  };
}
