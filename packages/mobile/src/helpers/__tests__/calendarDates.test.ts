import { toCalendarDate, toCalendarDateInZone } from '../calendarDates';

const TIME_MS = Date.parse('2027-07-01T01:00:00Z');

test.each([
  ['America/Montevideo', '2027-06-30'],
  ['Europe/Vienna', '2027-07-01'],
])('the date in %s is %s', (timeZone, expected) => {
  expect(toCalendarDateInZone(TIME_MS, timeZone)).toBe(expected);
});

test('an unknown time zone gives the phone’s date', () => {
  expect(toCalendarDateInZone(TIME_MS, 'Europe/Unknown')).toBe(
    toCalendarDate(TIME_MS)
  );
});
