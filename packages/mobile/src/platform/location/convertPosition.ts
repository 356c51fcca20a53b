// Converts a native position to a fix. An unknown speed or heading is negative
// on iOS; on Android it is 0, the same as for a car that stands still.

import type { GeolocationResponse } from '@react-native-community/geolocation';
import { measureBearingDeg, measureDistanceM } from '../../guidance/geometry';
import { MAX_SPEED_MPS } from '../../guidance/tracking';
import { SECOND_MS } from '../../helpers/units';
import type { Fix } from '../types';

/** The highest speed that position error may hide in a car that counts as standing. */
const MAX_HIDDEN_SPEED_MPS = 2.5;

type Motion = Pick<Fix, 'speedMps' | 'headingDeg'>;

/** Null when position error can explain the two fixes either way. */
function deriveMotion(reference: Fix, current: Fix): Motion | null {
  const intervalS = (current.timestampMs - reference.timestampMs) / SECOND_MS;
  const distanceM = measureDistanceM(reference, current);
  const errorM = Math.max(reference.accuracyM, current.accuracyM);
  if (distanceM <= errorM) {
    const isStanding = errorM <= MAX_HIDDEN_SPEED_MPS * intervalS;
    return isStanding ? { speedMps: 0, headingDeg: null } : null;
  }
  if (distanceM > MAX_SPEED_MPS * intervalS) return null;
  return {
    speedMps: distanceM / intervalS,
    headingDeg: measureBearingDeg(reference, current),
  };
}

/** A missing speed or heading is derived from the movement since `reference`. */
export function convertPosition(
  { coords, timestamp }: GeolocationResponse,
  reference: Fix | null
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

  const motion = reference && deriveMotion(reference, fix);
  if (!motion) return fix;
  return {
    ...fix,
    speedMps: speed > 0 ? speed : motion.speedMps,
    headingDeg: motion.headingDeg,
  };
}
