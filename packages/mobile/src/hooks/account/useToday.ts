// Today's calendar date on the phone, such as `2027-06-30`.

import { toCalendarDate } from '../../helpers/calendarDates';
import { MINUTE_MS } from '../../helpers/units';
import { useCurrentTime } from '../useCurrentTime';

export function useToday(): string {
  return toCalendarDate(useCurrentTime(MINUTE_MS));
}
