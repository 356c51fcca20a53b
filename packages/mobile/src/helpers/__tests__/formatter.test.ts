import { createFormatter } from '../formatter';

const metric = createFormatter({
  locale: 'en-GB',
  units: 'metric',
  uses24HourClock: true,
});
const imperial = createFormatter({
  locale: 'en-US',
  units: 'imperial',
  uses24HourClock: false,
});
const spanish = createFormatter({
  locale: 'es-UY',
  units: 'metric',
  uses24HourClock: true,
});

test.each([
  [84, '80 m'],
  [284, '280 m'],
  [362, '350 m'],
  [960, '950 m'],
  [990, '1 km'],
  [18_640, '18.6 km'],
  [123_656, '124 km'],
])('%d m reads as %s', (meters, expected) => {
  expect(metric.formatDistance(meters)).toBe(expected);
});

test.each([
  [150, '500 ft'],
  [290, '950 ft'],
  [305, '0.2 mi'],
  [16_093, '10 mi'],
])('%d m reads as %s in imperial units', (meters, expected) => {
  expect(imperial.formatDistance(meters)).toBe(expected);
});

test('a distance uses the decimal separator of the locale', () => {
  expect(spanish.formatDistance(18_640)).toBe('18,6 km');
});

test.each([
  [5, '1 min'],
  [1380, '23 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('%d s reads as %s', (seconds, expected) => {
  expect(metric.formatDuration(seconds)).toBe(expected);
});

test.each([
  [59, 'just now'],
  [60, '1 min ago'],
  [3599, '59 min ago'],
  [3600, '1 h ago'],
  [86_399, '23 h ago'],
  [86_400, '1 day ago'],
  [250_000, '2 days ago'],
])('an age of %d s reads as "%s"', (seconds, expected) => {
  expect(metric.formatAge(seconds * 1000)).toBe(expected);
});

test('a negative elapsed time from clock skew reads as 0 min', () => {
  expect(metric.formatElapsed(-5000)).toBe('0 min');
});

test('a time follows the phone’s 12-hour clock', () => {
  expect(imperial.formatTime(new Date(2027, 0, 11, 17, 5))).toMatch(
    /^5:05\sPM$/
  );
});

test('the speed unit follows the unit system', () => {
  expect([metric.speedUnit, imperial.speedUnit]).toEqual(['km/h', 'mph']);
});

test.each([
  ['3.00', '€3'],
  ['3.5', '€3.50'],
  ['1.759', '€1.759'],
])('EUR %s reads as %s', (amount, expected) => {
  expect(metric.formatMoney(amount, 'EUR')).toBe(expected);
});

test.each([
  ['99', '€99.00'],
  ['100', '€100'],
])('a fuel price of EUR %s reads as %s', (amount, expected) => {
  expect(metric.formatFuelPrice(amount, 'EUR')).toBe(expected);
});

test('a foreign currency has its local symbol, not its ISO code', () => {
  expect(metric.formatMoney('160', 'UYU')).toBe('$U\u00a0160');
});
