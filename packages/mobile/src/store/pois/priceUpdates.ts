// Whether the driver may update a station's prices right now.

import { MAX_STATION_DISTANCE_M } from '../../config/pois';
import { measureDistanceM } from '../../guidance/geometry';
import type { LatLng } from '../../services/api.generated';
import { selectIsReportingLocked } from '../alerts/reporting/speedLock';
import { selectFix } from '../driving/locationSlice';
import type { RootState } from '../types';

export function selectPriceUpdateBlocker(
  state: RootState,
  station: LatLng
): 'tooFar' | 'moving' | null {
  const fix = selectFix(state);
  if (!fix || measureDistanceM(fix, station) > MAX_STATION_DISTANCE_M) {
    return 'tooFar';
  }
  return selectIsReportingLocked(state) ? 'moving' : null;
}
