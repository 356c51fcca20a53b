import { buildRoute, buildStep } from '../../../dev/fixtures/drawnRoutes';
import type { Lane, Step } from '../../services/api.generated';
import { createRouteCourse } from '../course';
import { findLanes, findManeuverIndex } from '../maneuvers';
import { computeRemainingDurationS } from '../timeline';

const lanes = (['left', 'straight', 'straight', 'right'] as const).map(
  (indication): Lane => ({
    indications: [indication],
    valid: indication === 'straight',
    validIndication: indication === 'straight' ? indication : null,
  })
);
const junction = buildStep('straight', 1000, { spokenText: null, lanes });

const createCourse = (steps: Step[]) =>
  createRouteCourse(buildRoute('0,0 0,3000', { steps }), []);

test('a junction that the route crosses shows its through lanes as valid', () => {
  expect(
    findLanes(createCourse([junction]), 800)?.map(lane => lane.valid)
  ).toEqual([false, true, true, false]);
});

test('lanes are hidden while their junction is far away', () => {
  expect(findLanes(createCourse([junction]), 500)).toBeNull();
});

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

test('the remaining duration follows the timeline, not the distance', () => {
  // prettier-ignore
  const timeline: [number, number][] = [[0, 0], [1000, 50], [2000, 650]];
  expect(computeRemainingDurationS(timeline, 1500)).toBe(300);
});
