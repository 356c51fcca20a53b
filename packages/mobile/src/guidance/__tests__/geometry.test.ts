import { toPosition, toPositions } from '../../../dev/fixtures/drawnRoutes';
import {
  createPath,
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

test('the angle between two bearings wraps around north', () => {
  expect(measureAngleDeg(355, 5)).toBe(10);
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
