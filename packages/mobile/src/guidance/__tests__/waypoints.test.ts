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
