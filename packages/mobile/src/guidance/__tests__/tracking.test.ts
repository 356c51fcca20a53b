import {
  buildRoute,
  buildStep,
  toPositions,
} from '../../../dev/fixtures/drawnRoutes';
import { GuidanceReplay } from '../../../dev/testing/guidance/GuidanceReplay';
import {
  listFixesAlong,
  listParkedFixes,
} from '../../../dev/fixtures/drawnFixes';

const startNorthbound = () =>
  new GuidanceReplay(buildRoute('0,0 0,3000')).feedFixes(
    listFixesAlong('0,0 0,500')
  );

describe('snapping', () => {
  test('stays on the outbound leg when fixes lean toward the return leg', () => {
    const replay = new GuidanceReplay(buildRoute('0,0 0,1000 8,1000 8,0'));
    replay.feedFixes(listFixesAlong('6,0 6,980'));
    expect(replay.state.offsetM).toBeCloseTo(980, 0);
  });

  test.each([
    { gapS: 14, expectedM: 250 },
    { gapS: 44, expectedM: 550 },
  ])(
    'chooses the pass at $expectedM m of a loop after a gap of $gapS s',
    ({ gapS, expectedM }) => {
      const route = buildRoute('0,0 0,300 50,300 50,200 0,200 0,900');
      const replay = new GuidanceReplay(route)
        .feedFixes(listFixesAlong('0,0 0,100'))
        .skipFixes(gapS)
        .feedFixes(listFixesAlong('0,250 0,251'));
      expect(replay.state.offsetM).toBeCloseTo(expectedM, 0);
    }
  );

  test('ignores a nearby stretch that the car cannot have reached', () => {
    const replay = new GuidanceReplay(buildRoute('0,0 0,2000 100,2000 100,0'));
    replay.feedFixes(listFixesAlong('0,0 0,500 100,500 100,400'));
    expect(replay.state.offsetM).toBeCloseTo(500, 0);
  });

  test('jumps forward after a gap in the fixes, without a reroute', () => {
    const replay = startNorthbound()
      .feedFixes(listFixesAlong('0,520 0,600', 20))
      .skipFixes(30)
      .feedFixes(listFixesAlong('0,1220 0,1221', 20));
    expect(replay.state.offsetM).toBeCloseTo(1220, 0);
    expect(replay.listEvents('offRoute')).toEqual([]);
  });

  test('ignores an outlier on the route ahead right after a gap', () => {
    const replay = startNorthbound()
      .skipFixes(20)
      .feedFixes(listFixesAlong('0,930 0,931'))
      .feedFixes(listFixesAlong('0,720 0,800'));
    expect(replay.state.offsetM).toBeCloseTo(800, 0);
  });

  test('ignores an outlier that lands on the route ahead', () => {
    const replay = startNorthbound().feedFixes(listFixesAlong('0,600 0,601'));
    expect(replay.state.offsetM).toBeCloseTo(500, 0);
  });

  test('accepts a jump ahead that a second fix confirms', () => {
    const replay = startNorthbound().feedFixes(listFixesAlong('0,600 0,610'));
    expect(replay.state.offsetM).toBeCloseTo(610, 0);
  });

  test.each([
    { northM: 520, expectedM: 520 },
    { northM: 650, expectedM: 500 },
  ])(
    'gives $expectedM m for a fix at $northM m right after an outlier',
    ({ northM, expectedM }) => {
      const replay = startNorthbound()
        .feedFixes(listFixesAlong('200,510 200,511'))
        .feedFixes(listFixesAlong(`0,${northM} 0,${northM + 1}`));
      expect(replay.state.offsetM).toBeCloseTo(expectedM, 0);
    }
  );

  test.each([
    { fixCount: 1, expected: true },
    { fixCount: 2, expected: false },
  ])('is $expected after $fixCount distant fixes', ({ fixCount, expected }) => {
    const replay = startNorthbound().feedFixes(
      listParkedFixes('80,500', fixCount)
    );
    expect(replay.state.tracking.isSnapped).toBe(expected);
  });

  test('holds a waiting car in place while its fixes drift', () => {
    const replay = startNorthbound().feedFixes(listParkedFixes('0,515', 10));
    expect(replay.state.offsetM).toBeCloseTo(500, 0);
  });

  test('follows a queue that advances at less than 1 m/s', () => {
    const replay = startNorthbound().feedFixes(
      listFixesAlong('0,500 0,560', 0.8)
    );
    expect(replay.state.offsetM).toBeGreaterThan(535);
  });

  test('keeps the last known speed when a fix has none', () => {
    const fixes = listFixesAlong('0,510 0,520').map(fix => ({
      ...fix,
      speedMps: null,
      headingDeg: null,
    }));
    expect(startNorthbound().feedFixes(fixes).state.tracking.speedMps).toBe(10);
  });
});

describe('leaving the route', () => {
  test('reroutes after 5 s at 80 m', () => {
    const replay = startNorthbound().feedFixes(listFixesAlong('80,510 80,560'));
    expect(replay.listEvents('offRoute')).toHaveLength(1);
  });

  test('does not reroute after 4 s at 80 m', () => {
    const replay = startNorthbound().feedFixes(listFixesAlong('80,510 80,550'));
    expect(replay.listEvents('offRoute')).toEqual([]);
  });

  test.each([
    { distanceM: 49, expectedCount: 0 },
    { distanceM: 51, expectedCount: 1 },
  ])(
    'at $distanceM m reroutes $expectedCount times',
    ({ distanceM, expectedCount }) => {
      const replay = startNorthbound().feedFixes(
        listFixesAlong(`${distanceM},510 ${distanceM},900`)
      );
      expect(replay.listEvents('offRoute')).toHaveLength(expectedCount);
    }
  );

  test('reroutes at 2 m/s too', () => {
    const replay = startNorthbound().feedFixes(
      listFixesAlong('0,500 70,500', 2)
    );
    expect(replay.listEvents('offRoute')).toHaveLength(1);
  });

  test.each([
    { accuracyM: 46, expectedCount: 0 },
    { accuracyM: 44, expectedCount: 1 },
  ])(
    'at 90 m with an accuracy of $accuracyM m reroutes $expectedCount times',
    ({ accuracyM, expectedCount }) => {
      const replay = new GuidanceReplay(buildRoute('0,0 0,200 -900,200'))
        .feedFixes(listFixesAlong('0,0 0,100'))
        .feedFixes(
          listFixesAlong('90,110 90,160').map(fix => ({ ...fix, accuracyM }))
        );
      expect(replay.listEvents('offRoute')).toHaveLength(expectedCount);
    }
  );

  test('does not reroute on two outliers around a gap', () => {
    const replay = startNorthbound()
      .feedFixes(listFixesAlong('90,510 90,511'))
      .skipFixes(10)
      .feedFixes(listFixesAlong('90,620 90,621'));
    expect(replay.listEvents('offRoute')).toEqual([]);
  });

  test.each([
    { distanceM: 60, expectedCount: 0 },
    { distanceM: 80, expectedCount: 1 },
  ])(
    '$distanceM m against its direction reroutes $expectedCount times',
    ({ distanceM, expectedCount }) => {
      const replay = startNorthbound().feedFixes(
        listFixesAlong(`0,480 0,${500 - distanceM}`, 20)
      );
      expect(replay.listEvents('offRoute')).toHaveLength(expectedCount);
    }
  );

  test('does not reroute on one reversed heading after a gap', () => {
    const replay = startNorthbound()
      .skipFixes(10)
      .feedFixes(listFixesAlong('0,610 0,609'));
    expect(replay.listEvents('offRoute')).toEqual([]);
  });

  test('does not reroute while approaching from a parking lot', () => {
    const replay = new GuidanceReplay(buildRoute('0,0 0,3000'));
    replay.feedFixes(listFixesAlong('120,0 0,0 0,50', 2));
    expect(replay.listEvents('offRoute')).toEqual([]);
    expect(replay.state.tracking.status).toBe('onPath');
  });

  test.each([
    { distanceM: 29, expectedCount: 0 },
    { distanceM: 31, expectedCount: 1 },
  ])(
    'moving $distanceM m away before joining reroutes $expectedCount times',
    ({ distanceM, expectedCount }) => {
      const replay = new GuidanceReplay(buildRoute('0,0 0,3000'))
        .feedFixes(listParkedFixes('120,0', 1))
        .feedFixes(listParkedFixes(`${120 + distanceM},0`, 6));
      expect(replay.listEvents('offRoute')).toHaveLength(expectedCount);
    }
  );

  test('does not reroute a parked car after one outlier toward the route', () => {
    const replay = new GuidanceReplay(buildRoute('0,0 0,3000'))
      .feedFixes(listParkedFixes('200,0', 1))
      .feedFixes(listParkedFixes('60,0', 1))
      .feedFixes(listParkedFixes('200,0', 10));
    expect(replay.listEvents('offRoute')).toEqual([]);
  });

  test('reroutes when the car sets off on a parallel street', () => {
    const replay = new GuidanceReplay(buildRoute('0,0 0,3000'));
    replay.feedFixes(listFixesAlong('80,0 80,150'));
    expect(replay.listEvents('offRoute')).toHaveLength(1);
  });

  test('does not resume on a parallel street 40 m away', () => {
    const replay = startNorthbound().feedFixes(
      listFixesAlong('0,500 120,500 40,600 40,700')
    );
    expect(replay.state.tracking.status).toBe('offPath');
  });

  test('resumes further on when the car returns to the route', () => {
    const replay = startNorthbound().feedFixes(
      listFixesAlong('0,500 200,500 200,1500 0,1500 0,1600')
    );
    expect(replay.state.tracking.status).toBe('onPath');
    expect(replay.state.offsetM).toBeCloseTo(1600, 0);
  });

  test.each([
    ['drives the loop backward', '0,0 0,300 150,300'],
    ['skips the loop', '0,0 0,300 -300,300'],
  ])('reroutes and keeps the stop when the car %s', (_, line) => {
    const route = buildRoute('0,0 0,300 0,500 200,500 200,300 0,300 -600,300', {
      steps: [buildStep('arrive_stop', 700), buildStep('depart', 700)],
    });
    const replay = new GuidanceReplay(route, {
      pins: toPositions('200,500 -600,300'),
    });
    replay.feedFixes(listFixesAlong(line));
    expect(replay.listEvents('offRoute')).toHaveLength(1);
    expect(replay.state.reachedWaypointCount).toBe(0);
  });
});
