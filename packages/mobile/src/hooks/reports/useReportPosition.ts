// The position at which the Report Sheet opened. Later fixes do not change it.

import { useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import type { LatLng } from '../../services/api.generated';
import { selectReportableFix } from '../../store/alerts/reporting/reportableFix';
import { selectCurrentRoadName } from '../../store/driving/selectors';
import { useAppSelector } from '../useStore';

export interface ReportPosition extends LatLng {
  /** Null when the phone has not moved yet. */
  headingDeg: number | null;
  roadName: string | null;
}

/** Null until the position is known. */
export function useReportPosition(): ReportPosition | null {
  const { clock } = useAdapters();
  const [position, setPosition] = useState<ReportPosition | null>(null);
  // Once `position` is set, later fixes cause no render.
  const fix = useAppSelector(state =>
    position ? null : selectReportableFix(state, clock.getTimeMs())
  );
  const roadName = useAppSelector(selectCurrentRoadName);
  if (fix) {
    const { lat, lng, headingDeg } = fix;
    setPosition({ lat, lng, headingDeg, roadName });
  }
  return position;
}
