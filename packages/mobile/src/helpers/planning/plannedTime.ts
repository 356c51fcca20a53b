// The rules and the wording of a planned departure or arrival time.

import { i18n } from '../../locales/i18n';
import type { ErrorCode, Route } from '../../services/api.generated';
import { countDaysBetween, toCalendarDate } from '../calendarDates';
import type { Formatter } from '../formatter';
import { DAY_MS, MINUTE_MS } from '../units';

const PLANNING_HORIZON_MS = 7 * DAY_MS;
const SUGGESTION_STEP_MS = 30 * MINUTE_MS;

export interface PlannedTime {
  kind: 'departAt' | 'arriveBy';
  timeMs: number;
}

export interface Schedule {
  departAtMs: number;
  arriveAtMs: number;
}

export function validatePlannedTime(
  timeMs: number,
  nowMs: number
): ErrorCode | null {
  if (timeMs <= nowMs) return 'planned_time_in_past';
  if (timeMs > nowMs + PLANNING_HORIZON_MS) return 'planned_time_too_far';
  return null;
}

/** The first full or half hour that is at least 30 minutes after `timeMs`. */
export const suggestTimeAfter = (timeMs: number): number =>
  (Math.ceil(timeMs / SUGGESTION_STEP_MS) + 1) * SUGGESTION_STEP_MS;

/** Matches the rounding of durations, so that displayed times add up. */
export const roundToMinute = (timeMs: number): number =>
  Math.round(timeMs / MINUTE_MS) * MINUTE_MS;

export const getSchedule = ({ departAt, arriveAt }: Route): Schedule => ({
  departAtMs: roundToMinute(Date.parse(departAt)),
  arriveAtMs: roundToMinute(Date.parse(arriveAt)),
});

/** Gives "today 17:30", "tomorrow 08:00" or "Fri 15 Jan 08:00". */
export function formatDayAndTime(
  timeMs: number,
  nowMs: number,
  { formatDate, formatTime }: Formatter
): string {
  const time = formatTime(timeMs);
  const dayCount = countDaysBetween(
    toCalendarDate(nowMs),
    toCalendarDate(timeMs)
  );
  if (dayCount === 0) return i18n.t('preview.today', { time });
  if (dayCount === 1) return i18n.t('preview.tomorrow', { time });
  const day = formatDate(timeMs, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  return `${day} ${time}`;
}

/** Gives "Leave tomorrow 08:00 · arrive 08:31". */
export function formatSchedule(
  { departAtMs, arriveAtMs }: Schedule,
  nowMs: number,
  formatter: Formatter
): string {
  return i18n.t('preview.schedule', {
    departure: formatDayAndTime(departAtMs, nowMs, formatter),
    arrival: formatter.formatTime(arriveAtMs),
  });
}
