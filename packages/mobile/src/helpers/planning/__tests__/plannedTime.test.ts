import { createFormatter } from '../../formatter';
import {
  formatDayAndTime,
  suggestTimeAfter,
  validatePlannedTime,
} from '../plannedTime';
import { DAY_MS, HOUR_MS } from '../../units';

const NOW_MS = new Date(2027, 0, 11, 22, 0).getTime();

test.each([
  [-DAY_MS, 'planned_time_in_past'],
  [0, 'planned_time_in_past'],
  [1, null],
  [7 * DAY_MS, null],
  [7 * DAY_MS + 1, 'planned_time_too_far'],
])('%d ms from now gives %s', (offsetMs, expectedCode) => {
  expect(validatePlannedTime(NOW_MS + offsetMs, NOW_MS)).toBe(expectedCode);
});

test.each([
  [1, 'today 23:00'],
  [3, 'tomorrow 01:00'],
  [27, 'Wed 13 Jan 01:00'],
])('%d h after 22:00 reads "%s"', (hourCount, expectedText) => {
  const formatter = createFormatter({
    locale: 'en-GB',
    units: 'metric',
    uses24HourClock: true,
  });

  expect(
    formatDayAndTime(NOW_MS + hourCount * HOUR_MS, NOW_MS, formatter)
  ).toBe(expectedText);
});

test.each([
  ['08:00', '08:30'],
  ['08:01', '09:00'],
])('at %s the suggested time is %s', (time, expected) => {
  expect(suggestTimeAfter(Date.parse(`2027-01-12T${time}Z`))).toBe(
    Date.parse(`2027-01-12T${expected}Z`)
  );
});
