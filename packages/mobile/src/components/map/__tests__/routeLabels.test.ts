import { toPosition, toPositions } from '../../../../dev/fixtures/drawnRoutes';
import { createPath, measureDistanceM } from '../../../guidance/geometry';
import { placeRouteLabels } from '../routeLabels';

/** One point is 16 m, so a label is 1,100 m wide. */
const ZOOM = 12;

const placeLabels = (lines: string[], pins: string[] = []) =>
  placeRouteLabels(
    lines.map(line => createPath(toPositions(line))),
    pins.map(toPosition),
    ZOOM
  );

test('the label of the southern route lies below it', () => {
  const labels = placeLabels(['0,0 2500,500 5000,0', '0,0 2500,-500 5000,0']);

  expect(labels).toMatchObject([{ isBelow: false }, { isBelow: true }]);
});

test('a label points where its route is farthest from the others', () => {
  const [, detourLabel] = placeLabels([
    '0,0 9000,0',
    '0,0 5000,0 6000,900 7000,0 9000,0',
  ]);

  expect(
    measureDistanceM(detourLabel!.position, toPosition('6000,900'))
  ).toBeLessThan(150);
});

test('labels of close routes on the same side are a label apart', () => {
  const labels = placeLabels([
    '0,0 5000,0',
    '0,0 2500,200 5000,0',
    '0,0 2500,-200 5000,0',
  ]);

  const [first, second] = labels.filter(
    label => label!.isBelow === labels[0]!.isBelow
  );
  expect(measureDistanceM(first!.position, second!.position)).toBeGreaterThan(
    1050
  );
});

test('a route gets no label that would cover a pin', () => {
  expect(placeLabels(['0,0 0,300'], ['0,-300', '0,300'])).toEqual([null]);
});
