import { toPosition, toPositions } from '../../../dev/fixtures/drawnRoutes';
import {
  createPath,
  decodePath,
  getBearingAt,
  getPointAt,
  measureAngleDeg,
  measureDistanceM,
  projectOnPath,
  slicePath,
} from '../geometry';

const path = createPath(toPositions('0,0 0,100 100,100'));

test('a degree of latitude measures 111,195 m', () => {
  expect(
    measureDistanceM({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })
  ).toBeCloseTo(111_195, 0);
});

test.each([
  [355, 5, 10],
  [175, 5, 170],
])(
  'the angle between the bearings %d and %d is %d',
  (firstDeg, secondDeg, expected) => {
    expect(measureAngleDeg(firstDeg, secondDeg)).toBe(expected);
  }
);

test('a geometry has six decimal places', () => {
  expect(decodePath('AC').points[0]).toEqual({ lat: 0.000001, lng: 0.000002 });
});

test('a repeated last point keeps the bearing of its road', () => {
  const eastbound = createPath(toPositions('0,0 100,0 100,0'));
  expect(getBearingAt(eastbound, eastbound.lengthM)).toBeCloseTo(90);
});

test('an offset outside the path gives its nearer end', () => {
  expect([getPointAt(path, -10), getPointAt(path, 210)]).toEqual(
    toPositions('0,0 100,100')
  );
});

test('a position projects on the nearest segment', () => {
  expect(projectOnPath(path, toPosition('40,110'))).toEqual({
    offsetM: expect.closeTo(140, 1),
    distanceM: expect.closeTo(10, 1),
    bearingDeg: expect.closeTo(90, 1),
  });
});

test('a projection stays between its two offsets', () => {
  expect(projectOnPath(path, toPosition('0,90'), 0, 50).offsetM).toBeCloseTo(
    50
  );
});

test('a slice keeps the corners between its offsets', () => {
  expect(createPath(slicePath(path, 50, 130)).lengthM).toBeCloseTo(80, 1);
});

test('a path crosses the antimeridian by the short way', () => {
  const crossing = createPath([
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.997 },
  ]);
  expect(getPointAt(crossing, crossing.lengthM / 2).lng).toBeCloseTo(
    -179.999,
    6
  );
});
