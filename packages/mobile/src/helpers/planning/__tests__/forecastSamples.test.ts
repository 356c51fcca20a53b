import { findNearestSample } from '../forecastSamples';

test('an arrival time selects the departure that arrives then', () => {
  const samples = [
    { departAt: '2027-01-12T07:30:00Z', durationS: 1800 },
    { departAt: '2027-01-12T08:00:00Z', durationS: 1800 },
  ];
  const timeMs = Date.parse('2027-01-12T08:00:00Z');

  expect(findNearestSample(samples, { kind: 'arriveBy', timeMs })).toBe(
    samples[0]
  );
});
