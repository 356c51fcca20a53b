// The seconds until the one-per-minute rule allows the next report.

import { SECOND_MS } from '../../helpers/units';
import {
  REPORT_INTERVAL_MS,
  selectNextReportTimeMs,
} from '../../store/alerts/reporting/queueSlice';
import { useCurrentTime } from '../useCurrentTime';
import { useAppSelector } from '../useStore';

export function useReportCooldown(): number {
  const remainingMs =
    useAppSelector(selectNextReportTimeMs) - useCurrentTime(SECOND_MS);
  // A much longer wait means that the phone's clock was set back.
  if (remainingMs > 2 * REPORT_INTERVAL_MS) return 0;
  return Math.max(0, Math.ceil(remainingMs / SECOND_MS));
}
