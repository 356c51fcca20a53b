// Today's calendar date, such as `2027-06-30`, in the region's time zone, in
// which the server checks expiry. The phone's applies until the region loads.

import { toCalendarDateInZone } from '../../helpers/calendarDates';
import { MINUTE_MS } from '../../helpers/units';
import { useGetRegionQuery } from '../../services/api.generated';
import { useCurrentTime } from '../useCurrentTime';

export function useToday(): string {
  const { data: region } = useGetRegionQuery();
  return toCalendarDateInZone(useCurrentTime(MINUTE_MS), region?.timeZone);
}
