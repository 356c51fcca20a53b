import { buildRoute } from '../../../dev/fixtures/drawnRoutes';
import { GuidanceReplay } from '../../../dev/testing/guidance/GuidanceReplay';
import { listFixesAlong } from '../../../dev/fixtures/drawnFixes';
import type { SpeedLimitInterval } from '../../services/api.generated';
import { findLimitChange } from '../speed';

const MPS_PER_KPH = 1 / 3.6;
const MPS_PER_MPH = 0.44704;

const buildLimit = (
  value: number,
  overrides: Partial<SpeedLimitInterval> = {}
): SpeedLimitInterval => ({
  startM: 0,
  endM: 5000,
  unit: 'kph',
  value,
  ...overrides,
});

const driveAt = (
  speedMps: number,
  speedLimits: SpeedLimitInterval[],
  { speedOffsetPct = 10, fixCount = 10 } = {}
) =>
  new GuidanceReplay(buildRoute('0,0 0,5000', { speedLimits }), {
    speedOffsetPct,
  }).feedFixes(listFixesAlong('0,0 0,5000', speedMps).slice(0, fixCount));

describe('the speed warning', () => {
  test.each([
    { speedKph: 56, fixCount: 4, expected: true },
    { speedKph: 56, fixCount: 3, expected: false },
    { speedKph: 54, fixCount: 10, expected: false },
  ])(
    'is $expected after $fixCount s at $speedKph km/h under a limit of 50',
    ({ speedKph, fixCount, expected }) => {
      expect(
        driveAt(speedKph * MPS_PER_KPH, [buildLimit(50)], { fixCount }).state
          .isSpeeding
      ).toBe(expected);
    }
  );

  test('stays off at exactly the limit plus the offset', () => {
    expect(
      driveAt(115 / 3.6, [buildLimit(100)], { speedOffsetPct: 15 }).state
        .isSpeeding
    ).toBe(false);
  });

  test.each([15, 25, 30, 35, 45, 55, 65, 70, 75, 85])(
    'starts just above a limit of %i mph',
    value => {
      const isSpeedingAt = (speedMph: number) =>
        driveAt(speedMph * MPS_PER_MPH, [buildLimit(value, { unit: 'mph' })], {
          speedOffsetPct: 0,
        }).state.isSpeeding;
      expect([isSpeedingAt(value), isSpeedingAt(value + 0.1)]).toEqual([
        false,
        true,
      ]);
    }
  );

  test('counts its 3 s from the first fix above the threshold', () => {
    const replay = driveAt(10, [buildLimit(50)]);
    replay.feedFixes(listFixesAlong('0,110 0,150', 20));
    expect(replay.state.isSpeeding).toBe(false);
  });

  test('stays off where the limit is unknown', () => {
    const limits = [buildLimit(50, { startM: 1000 })];
    expect(driveAt(40, limits).state.isSpeeding).toBe(false);
  });

  test('ends when the car leaves the route', () => {
    const replay = driveAt(20, [buildLimit(50)]);
    replay.feedFixes(listFixesAlong('80,200 80,300', 20));
    expect(replay.state.isSpeeding).toBe(false);
  });

  test('ends when GPS is lost', () => {
    const replay = driveAt(20, [buildLimit(50)]).skipFixes(5);
    expect(replay.state.isSpeeding).toBe(false);
  });

  test('is announced once while it lasts', () => {
    expect(
      driveAt(20, [buildLimit(50)], { fixCount: 30 }).listEvents('speeding')
    ).toHaveLength(1);
  });

  test('is not announced again when the speed hovers around the threshold', () => {
    const replay = driveAt(20, [buildLimit(50)], { fixCount: 6 })
      .feedFixes(listFixesAlong('0,110 0,120'))
      .feedFixes(listFixesAlong('0,140 0,300', 20));
    expect(replay.state.isSpeeding).toBe(true);
    expect(replay.listEvents('speeding')).toHaveLength(1);
  });

  test.each([
    { pauseS: 29, expectedCount: 1 },
    { pauseS: 30, expectedCount: 2 },
  ])(
    'is announced $expectedCount times if it returns after $pauseS s',
    ({ pauseS, expectedCount }) => {
      // The last 4 fixes of the pause are above the threshold.
      const slowEndM = 100 + 10 * (pauseS - 4);
      const replay = driveAt(20, [buildLimit(50)], { fixCount: 6 })
        .feedFixes(listFixesAlong(`0,110 0,${slowEndM}`))
        .feedFixes(listFixesAlong(`0,${slowEndM + 20} 0,600`, 20));
      expect(replay.listEvents('speeding')).toHaveLength(expectedCount);
    }
  );
});

describe('the notice of a limit change', () => {
  const limits = [
    buildLimit(60, { endM: 950 }),
    buildLimit(60, { startM: 950, endM: 1000 }),
    buildLimit(45, { startM: 1000 }),
  ];

  test('names the next different limit', () => {
    expect(findLimitChange(limits, 900, 15)).toBe(limits[2]);
  });

  test.each([
    { lead: '150 m', speedMps: 5, distanceM: 150 },
    { lead: '12 s', speedMps: 30, distanceM: 360 },
  ])('comes $lead ahead at $speedMps m/s', ({ speedMps, distanceM }) => {
    const offsetM = 1000 - distanceM;
    expect(findLimitChange(limits, offsetM - 1, speedMps)).toBeNull();
    expect(findLimitChange(limits, offsetM, speedMps)).toBe(limits[2]);
  });

  test('is absent while the present limit is unknown', () => {
    expect(findLimitChange(limits.slice(2), 900, 15)).toBeNull();
  });
});
