import { buildRoute } from '../../../dev/fixtures/drawnRoutes';
import { GuidanceReplay } from '../../../dev/testing/guidance/GuidanceReplay';
import {
  listFixesAlong,
  listParkedFixes,
} from '../../../dev/fixtures/drawnFixes';

const startNorthbound = () =>
  new GuidanceReplay(
    buildRoute('0,0 0,5000', { tunnels: [{ startM: 550, endM: 1500 }] })
  ).feedFixes(listFixesAlong('0,0 0,500'));

describe('with one fix every 6 s', () => {
  const listSparseFixes = (line: string) =>
    listFixesAlong(line).map((fix, index) => (index % 6 === 0 ? fix : null));

  test('a departure is caught', () => {
    const replay = startNorthbound().feedFixes(
      listSparseFixes('0,500 200,500')
    );
    expect(replay.listEvents('offRoute')).toHaveLength(1);
  });

  test('the loss of GPS is announced once', () => {
    const replay = startNorthbound().feedFixes(listSparseFixes('0,500 0,3000'));
    expect(replay.listEvents('gpsLost')).toHaveLength(1);
  });
});

test('a loss of GPS after a minute of good signal is announced again', () => {
  const replay = startNorthbound()
    .skipFixes(10)
    .feedFixes(listFixesAlong('0,610 0,1300'))
    .skipFixes(10);
  expect(replay.listEvents('gpsLost')).toHaveLength(2);
});

test.each([
  { fixAgeS: 4, expected: false },
  { fixAgeS: 5, expected: true },
])(
  'for a moving car, isGpsLost is $expected after $fixAgeS s without a fix',
  ({ fixAgeS, expected }) => {
    expect(startNorthbound().skipFixes(fixAgeS).state.isGpsLost).toBe(expected);
  }
);

test.each([
  { fixAgeS: 29, expected: false },
  { fixAgeS: 30, expected: true },
])(
  'for a standing car, isGpsLost is $expected after $fixAgeS s without a fix',
  ({ fixAgeS, expected }) => {
    const replay = startNorthbound()
      .feedFixes(listParkedFixes('0,500', 1))
      .skipFixes(fixAgeS);
    expect(replay.state.isGpsLost).toBe(expected);
  }
);

test('an outlier in a tunnel keeps the dead-reckoned offset', () => {
  const replay = startNorthbound()
    .skipFixes(60)
    .feedFixes(listFixesAlong('200,1100 200,1101'));
  expect(replay.state.offsetM).toBeCloseTo(1100, 0);
});

test('a car that has left the route is not dead-reckoned into its tunnel', () => {
  const replay = startNorthbound()
    .feedFixes(listFixesAlong('80,510 80,560'))
    .skipFixes(30);
  expect(replay.state.offsetM).toBeCloseTo(500, 0);
});

test('GPS is lost after 5 s without a first fix', () => {
  const replay = new GuidanceReplay(buildRoute('0,0 0,3000')).skipFixes(6);
  expect(replay.state.isGpsLost).toBe(true);
});

test.each([
  { accuracyM: 100, expectedM: 600 },
  { accuracyM: 101, expectedM: 500 },
])(
  'fixes with an accuracy of $accuracyM m move the car to $expectedM m',
  ({ accuracyM, expectedM }) => {
    const fixes = listFixesAlong('0,510 0,600').map(fix => ({
      ...fix,
      accuracyM,
    }));
    const replay = startNorthbound().feedFixes(fixes);
    expect(replay.state.offsetM).toBeCloseTo(expectedM, 0);
  }
);

test.each([
  { name: 'without a speed', fields: { speedMps: null } },
  { name: 'without a heading', fields: { headingDeg: null } },
  {
    name: 'with a reversed heading at 2 m/s',
    fields: { headingDeg: 0, speedMps: 2 },
  },
])('fixes $name follow the route', ({ fields }) => {
  const fixes = listFixesAlong('0,0 0,-100').map(fix => ({
    ...fix,
    ...fields,
  }));
  const replay = new GuidanceReplay(buildRoute('0,0 0,-3000')).feedFixes(fixes);
  expect(replay.state.offsetM).toBeCloseTo(100, 0);
});

test.each([
  { distanceM: 50, expected: 'approaching' },
  { distanceM: 150, expected: 'onPath' },
])(
  'after $distanceM m of fixes with a constant 35 m bias, the status is $expected',
  ({ distanceM, expected }) => {
    const replay = new GuidanceReplay(buildRoute('0,0 0,3000'));
    replay.feedFixes(listFixesAlong(`35,0 35,${distanceM}`));
    expect(replay.state.tracking.status).toBe(expected);
  }
);
