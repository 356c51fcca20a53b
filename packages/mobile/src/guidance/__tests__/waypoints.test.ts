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
import { getBearingAt } from '../geometry';
import { findManeuverIndex } from '../maneuvers';

describe('a stop with a zero-length step', () => {
  const route = buildRoute('0,0 500,0 500,0 1000,0', {
    steps: [buildStep('arrive_stop', 500), buildStep('depart', 500)],
  });
  const driveThrough = () =>
    new GuidanceReplay(route, { pins: toPositions('500,0 1000,0') }).feedFixes(
      listFixesAlong('0,0 600,0')
    );

  test('is reached once', () => {
    expect(driveThrough().listEvents('stopReached')).toHaveLength(1);
  });

  test('is followed by the next maneuver', () => {
    const { course, state } = driveThrough();
    expect(
      course.maneuvers[findManeuverIndex(course, state.offsetM)]?.maneuver
    ).toBe('arrive');
  });

  test('keeps the bearing of its road', () => {
    const { path } = driveThrough().course;
    expect(getBearingAt(path, path.offsetsM[1]!)).toBeCloseTo(90);
  });
});

test.each([
  { remainingM: 21, expectedCount: 0 },
  { remainingM: 19, expectedCount: 1 },
])(
  'driving to $remainingM m before the end arrives $expectedCount times',
  ({ remainingM, expectedCount }) => {
    const replay = new GuidanceReplay(buildRoute(`0,0 0,${100 + remainingM}`));
    replay.feedFixes(listFixesAlong('0,0 0,100'));
    expect(replay.listEvents('arrived')).toHaveLength(expectedCount);
  }
);

test('parking at the pin 70 m from the end of the route arrives without a reroute', () => {
  const replay = new GuidanceReplay(buildRoute('0,0 0,500'), {
    pins: toPositions('65,474'),
  })
    .feedFixes(listFixesAlong('0,0 0,400 65,474'))
    .feedFixes(listParkedFixes('65,474', 10));
  expect(replay.listEvents('arrived')).toHaveLength(1);
  expect(replay.listEvents('offRoute')).toEqual([]);
});

test.each([
  { durationS: 7, expectedCount: 0 },
  { durationS: 8, expectedCount: 1 },
])(
  'standing 40 m before the end for $durationS s arrives $expectedCount times',
  ({ durationS, expectedCount }) => {
    const replay = new GuidanceReplay(buildRoute('0,0 0,500'))
      .feedFixes(listFixesAlong('0,0 0,460'))
      .feedFixes(listParkedFixes('0,460', durationS + 1));
    expect(replay.listEvents('arrived')).toHaveLength(expectedCount);
  }
);

test('parking on the route beside the pin, 100 m before the end, arrives', () => {
  const replay = new GuidanceReplay(buildRoute('0,0 0,200'), {
    pins: toPositions('10,100'),
  })
    .feedFixes(listFixesAlong('0,0 0,100'))
    .feedFixes(listParkedFixes('0,100', 10));
  expect(replay.listEvents('arrived')).toHaveLength(1);
});

describe('with the pin 200 m from the end of the route', () => {
  const driveLine = (line: string) =>
    new GuidanceReplay(buildRoute('0,0 0,300'), {
      pins: toPositions('200,300'),
    }).feedFixes(listFixesAlong(line));

  test.each([
    { target: 'the end', distanceM: 49, line: '0,1 0,251', expectedCount: 1 },
    { target: 'the end', distanceM: 51, line: '0,9 0,249', expectedCount: 0 },
    { target: 'the pin', distanceM: 49, line: '0,0 200,251', expectedCount: 1 },
    { target: 'the pin', distanceM: 51, line: '0,0 200,249', expectedCount: 0 },
  ])(
    'parking $distanceM m from $target arrives $expectedCount times',
    ({ line, expectedCount }) => {
      const endPoint = line.split(' ')[1]!;
      const replay = driveLine(line).feedFixes(listParkedFixes(endPoint, 10));
      expect(replay.listEvents('arrived')).toHaveLength(expectedCount);
    }
  );

  test('passing the pin off the route does not arrive', () => {
    expect(driveLine('0,0 400,600').listEvents('arrived')).toEqual([]);
  });
});

test.each([
  { speedKph: 10, expectedCount: 0 },
  { speedKph: 30, expectedCount: 1 },
])(
  'passing a pin 80 m off the route at $speedKph km/h reroutes $expectedCount times',
  ({ speedKph, expectedCount }) => {
    const replay = new GuidanceReplay(buildRoute('0,0 0,300'), {
      pins: toPositions('80,140'),
    })
      .feedFixes(listFixesAlong('0,0 0,100'))
      .feedFixes(listFixesAlong('80,110 80,170', speedKph / 3.6));
    expect(replay.listEvents('offRoute')).toHaveLength(expectedCount);
  }
);

describe('beside the pin, early in a route that returns to it', () => {
  const approachPin = () =>
    new GuidanceReplay(buildRoute('0,0 0,2000 30,2000 30,500')).feedFixes(
      listFixesAlong('0,0 0,500', 25)
    );

  test('passing at 90 km/h does not arrive', () => {
    expect(
      approachPin()
        .feedFixes(listFixesAlong('0,525 0,900', 25))
        .listEvents('arrived')
    ).toEqual([]);
  });

  test('waiting at a light does not arrive', () => {
    expect(
      approachPin()
        .feedFixes(listParkedFixes('0,500', 40))
        .listEvents('arrived')
    ).toEqual([]);
  });
});

test('a stop that the car passed during a gap in the fixes is reached', () => {
  const route = buildRoute('0,0 0,1000', {
    steps: [buildStep('arrive_stop', 200)],
  });
  const replay = new GuidanceReplay(route, {
    pins: toPositions('0,200 0,1000'),
  })
    .feedFixes(listFixesAlong('0,0 0,100'))
    .skipFixes(39)
    .feedFixes(listFixesAlong('0,500 0,510'));
  expect(replay.listEvents('stopReached')).toHaveLength(1);
});

test('a destination 5 m after a turn arrives exactly once', () => {
  const route = buildRoute('0,0 0,300 5,300', {
    steps: [buildStep('right', 300)],
  });
  const replay = new GuidanceReplay(route).feedFixes(
    listFixesAlong('0,0 0,300 60,300', 12)
  );
  expect(replay.listEvents('arrived')).toHaveLength(1);
});

test('a route of zero length arrives on its first fix', () => {
  const replay = new GuidanceReplay(buildRoute('0,0')).feedFixes(
    listParkedFixes('0,0', 1)
  );
  expect(replay.listEvents('arrived')).toHaveLength(1);
});
