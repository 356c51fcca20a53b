// The rules and the wording of a planned departure or arrival time.

import { clampValue } from '../../guidance/geometry';
import { i18n } from '../../locales/i18n';
import type {
  ErrorCode,
  ForecastSample,
  Route,
} from '../../services/api.generated';
import type { Formatter } from '../formatter';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../units';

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

const getStartOfDayMs = (timeMs: number): number =>
  new Date(timeMs).setHours(0, 0, 0, 0);

/** Gives "today 17:30", "tomorrow 08:00" or "Fri 15 Jan 08:00". */
export function formatDayAndTime(
  timeMs: number,
  nowMs: number,
  { formatDate, formatTime }: Formatter
): string {
  const time = formatTime(timeMs);
  // Rounded, because a day with a clock change has 23 or 25 hours.
  const dayCount = Math.round(
    (getStartOfDayMs(timeMs) - getStartOfDayMs(nowMs)) / DAY_MS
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

/** The time at which the sample's trip starts (`departAt`) or ends (`arriveBy`). */
export function getSampleTimeMs(
  { departAt, durationS }: ForecastSample,
  kind: PlannedTime['kind']
): number {
  const departAtMs = Date.parse(departAt);
  return roundToMinute(
    kind === 'departAt' ? departAtMs : departAtMs + durationS * SECOND_MS
  );
}

/** `samples` must not be empty. */
export function findNearestSample(
  samples: ForecastSample[],
  { kind, timeMs }: PlannedTime
): ForecastSample {
  const measureGapMs = (sample: ForecastSample) =>
    Math.abs(getSampleTimeMs(sample, kind) - timeMs);
  return samples.reduce((nearest, next) =>
    measureGapMs(next) < measureGapMs(nearest) ? next : nearest
  );
}

/** Up to `count` consecutive samples, with `sample` as near their middle as possible. */
export function listSamplesAround(
  samples: ForecastSample[],
  sample: ForecastSample,
  count: number
): ForecastSample[] {
  const startIndex = clampValue(
    samples.indexOf(sample) - Math.floor(count / 2),
    0,
    Math.max(0, samples.length - count)
  );
  return samples.slice(startIndex, startIndex + count);
}
