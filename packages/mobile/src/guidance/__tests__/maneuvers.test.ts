import { buildRoute, buildStep } from '../../../dev/fixtures/drawnRoutes';
import type { Interval, Lane, Step } from '../../services/api.generated';
import { createRouteCourse } from '../course';
import { findFollowUp, findLanes, findManeuverIndex } from '../maneuvers';
import { computeRemainingDurationS } from '../timeline';

const lanes = (['left', 'straight', 'straight', 'right'] as const).map(
  (indication): Lane => ({
    indications: [indication],
    valid: indication === 'straight',
    validIndication: indication === 'straight' ? indication : null,
  })
);
const junction = buildStep('straight', 1000, { spokenText: null, lanes });

const HIGHWAYS = [{ startM: 0, endM: 2000 }];

const createCourse = (steps: Step[], highways: Interval[] = []) =>
  createRouteCourse(buildRoute('0,0 0,3000', { steps, highways }), []);

test('a junction that the route crosses shows its through lanes as valid', () => {
  expect(
    findLanes(createCourse([junction]), 800)?.map(lane => lane.valid)
  ).toEqual([false, true, true, false]);
});

test.each([
  { road: 'a street', highways: [], distanceM: 400 },
  { road: 'a highway', highways: HIGHWAYS, distanceM: 1200 },
])('lanes on $road show from $distanceM m', ({ highways, distanceM }) => {
  const course = createCourse([{ ...junction, startM: 2000 }], highways);
  expect(findLanes(course, 1999 - distanceM)).toBeNull();
  expect(findLanes(course, 2000 - distanceM)).toBe(lanes);
});

test.each([
  { validities: [true, true], expected: true },
  { validities: [false, true], expected: true },
  { validities: [false, false], expected: false },
  { validities: [true], expected: false },
])(
  'a turn whose lanes have the validities $validities shows them: $expected',
  ({ validities, expected }) => {
    const turn = buildStep('left', 1000, {
      lanes: validities.map(valid => ({ ...lanes[0]!, valid })),
    });
    expect(findLanes(createCourse([turn]), 800) !== null).toBe(expected);
  }
);

test('lanes between maneuvers are hidden when every one follows the route', () => {
  const fork = { ...junction, lanes: lanes.filter(lane => lane.valid) };
  expect(findLanes(createCourse([fork]), 800)).toBeNull();
});

test('lanes beyond the next maneuver are hidden', () => {
  expect(
    findLanes(createCourse([buildStep('left', 900), junction]), 800)
  ).toBeNull();
});

test('a roundabout remains the next maneuver up to its exit', () => {
  const roundabout = { exitNumber: 2, turnDeg: 0, exitM: 1060 };
  const course = createCourse([buildStep('roundabout', 1000, { roundabout })]);
  expect(
    [1050, 1070].map(offsetM => findManeuverIndex(course, offsetM))
  ).toEqual([0, 1]);
});

test('the arrival remains the next maneuver past the end of the route', () => {
  expect(findManeuverIndex(createCourse([]), 3010)).toBe(0);
});

test.each([
  { road: 'a street', highways: [], maxGapM: 150 },
  { road: 'a highway', highways: HIGHWAYS, maxGapM: 400 },
])(
  'a turn off $road has a follow-up within $maxGapM m',
  ({ highways, maxGapM }) => {
    const findFollowUpAt = (gapM: number) => {
      const steps = [
        buildStep('right', 500),
        buildStep('right', 2000),
        buildStep('left', 2000 + gapM),
      ];
      return findFollowUp(createCourse(steps, highways), 1);
    };
    expect(findFollowUpAt(maxGapM)?.maneuver).toBe('left');
    expect(findFollowUpAt(maxGapM + 1)).toBeNull();
  }
);

test('a stop has no follow-up', () => {
  const steps = [buildStep('arrive_stop', 1000), buildStep('left', 1050)];
  expect(findFollowUp(createCourse(steps), 0)).toBeNull();
});

test('the remaining duration follows the timeline, not the distance', () => {
  // prettier-ignore
  const timeline: [number, number][] = [[0, 0], [1000, 50], [2000, 650]];
  expect(computeRemainingDurationS(timeline, 1500)).toBe(300);
});
