import type { DrivingSide } from '../../services/api.generated';
import {
  ARROW_VIEWBOX_SIZE,
  getLaneShape,
  getManeuverShape,
} from '../maneuverShapes';

/** -1 for left of the center, 0 for on it, 1 for right of it. */
function getTipSide(path: string): number {
  const [, tipX] = path.match(/L([\d.]+) [\d.]+L[-\d. ]+$/)!;
  return Math.sign(Number(tipX) - ARROW_VIEWBOX_SIZE / 2);
}

test.each<
  [DrivingSide, number, number, { isLargeArc: boolean; isClockwise: boolean }]
>([
  ['right', 1, 90, { isLargeArc: false, isClockwise: false }],
  ['right', 2, 0, { isLargeArc: false, isClockwise: false }],
  ['right', 3, -90, { isLargeArc: true, isClockwise: false }],
  ['left', 1, -90, { isLargeArc: false, isClockwise: true }],
  ['left', 2, 0, { isLargeArc: false, isClockwise: true }],
  ['left', 3, 90, { isLargeArc: true, isClockwise: true }],
])(
  'in %s-hand traffic, the roundabout icon circles to exit %i',
  (drivingSide, exitNumber, turnDeg, expectedArc) => {
    const roundabout = { exitNumber, turnDeg, exitM: 0 };
    const shape = getManeuverShape(
      { maneuver: 'roundabout', roundabout },
      drivingSide
    );
    const [, largeArcFlag, sweepFlag] = shape.activePath.match(
      /A[\d.]+ [\d.]+ 0 (\d) (\d)/
    )!;
    expect({
      exitNumber: Number(shape.exitLabel?.text),
      tipSide: getTipSide(shape.activePath),
      isLargeArc: largeArcFlag === '1',
      isClockwise: sweepFlag === '1',
    }).toEqual({ exitNumber, tipSide: Math.sign(turnDeg), ...expectedArc });
  }
);

test('a left turn points left', () => {
  expect(
    getTipSide(
      getManeuverShape({ maneuver: 'left', roundabout: null }, 'right')
        .activePath
    )
  ).toBe(-1);
});

test('a shared lane highlights only the direction that the route takes', () => {
  const shape = getLaneShape(
    {
      indications: ['straight', 'right'],
      valid: true,
      validIndication: 'right',
    },
    'right'
  );
  expect([shape.activePath, shape.inactivePath].map(getTipSide)).toEqual([
    1, 0,
  ]);
});
