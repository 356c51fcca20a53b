// Calendar dates in the API's form (`2027-06-30`), by default in the phone's
// time zone.

import dayjs from 'dayjs';

export interface Period {
  days?: number;
  months?: number;
}

export function toCalendarDate(instant: Date | number): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Uses the phone's time zone when `timeZone` is undefined or unknown to it. */
export function toCalendarDateInZone(
  timeMs: number,
  timeZone: string | undefined
): string {
  try {
    // Swedish dates have the ISO 8601 form.
    return new Date(timeMs).toLocaleDateString('sv-SE', { timeZone });
  } catch {
    return toCalendarDate(timeMs);
  }
}

/** Returns noon of that day, because a clock change can skip midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

export function countDaysBetween(from: string, to: string): number {
  return dayjs(parseCalendarDate(to)).diff(parseCalendarDate(from), 'day');
}

/** A month after 31 January is the last day of February. */
export function addPeriod(
  calendarDate: string,
  { days = 0, months = 0 }: Period
): string {
  const date = dayjs(parseCalendarDate(calendarDate));
  return toCalendarDate(date.add(months, 'month').add(days, 'day').toDate());
}
