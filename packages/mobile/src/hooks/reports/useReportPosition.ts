// Holds the position at which the Report Sheet opened, while the car moves on.

import { useState } from 'react';
import type { LatLng } from '../../services/api.generated';
import { selectFix } from '../../store/driving/locationSlice';
import {
  selectCurrentRoadName,
  selectIsGpsLost,
} from '../../store/driving/selectors';
import { useAppSelector } from '../useStore';

export interface ReportPosition extends LatLng {
  /** Null when the phone has not moved yet. */
  headingDeg: number | null;
  roadName: string | null;
}

/** Null until there is a current fix; a stale one would misplace the report. */
export function useReportPosition(): ReportPosition | null {
  const [position, setPosition] = useState<ReportPosition | null>(null);
  // Once the position is held, later fixes cause no render.
  const fix = useAppSelector(state =>
    position || selectIsGpsLost(state) ? null : selectFix(state)
  );
  const roadName = useAppSelector(selectCurrentRoadName);
  if (fix) {
    const { lat, lng, headingDeg } = fix;
    setPosition({ lat, lng, headingDeg, roadName });
  }
  return position;
}
