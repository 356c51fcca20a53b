import { findNearestSample, listSamplesAround } from '../forecastSamples';

const samples = ['07:00', '07:30', '08:00', '08:30', '09:00'].map(time => ({
  departAt: `2027-01-12T${time}:00Z`,
  durationS: 1800,
}));

test.each([
  ['departAt', '2027-01-12T08:00:00Z'],
  ['arriveBy', '2027-01-12T07:30:00Z'],
] as const)('%s 08:05 selects the departure at %s', (kind, expected) => {
  const timeMs = Date.parse('2027-01-12T08:05:00Z');

  expect(findNearestSample(samples, { kind, timeMs }).departAt).toBe(expected);
});

test.each([
  { index: 0, expected: [0, 1, 2] },
  { index: 2, expected: [1, 2, 3] },
  { index: 4, expected: [2, 3, 4] },
])('the 3 samples around index $index are $expected', ({ index, expected }) => {
  const listed = listSamplesAround(samples, samples[index]!, 3);

  expect(listed.map(sample => samples.indexOf(sample))).toEqual(expected);
});
