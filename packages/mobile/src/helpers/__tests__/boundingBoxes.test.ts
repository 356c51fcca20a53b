import {
  containsBox,
  containsPosition,
  enclosePositions,
  expandBox,
  getCenter,
} from '../boundingBoxes';

test.each([
  { lng: 179.5, expected: true },
  { lng: -179.5, expected: true },
  { lng: 0, expected: false },
])(
  'a box across the antimeridian contains longitude $lng: $expected',
  ({ lng, expected }) => {
    expect(containsPosition([179, -1, -179, 1], { lat: 0, lng })).toBe(
      expected
    );
  }
);

test('a box does not contain one that only overlaps it', () => {
  expect(containsBox([0, 0, 2, 2], [1, 1, 3, 2])).toBe(false);
});

test('expanding wraps a viewport that the map reports past 180 degrees', () => {
  expect(expandBox([179, 0, 181, 2], 0.5)).toEqual([178, -1, -178, 3]);
});

test('expanding stops at the whole world', () => {
  expect(expandBox([-150, -80, 150, 80], 0.5)).toEqual([-180, -90, 180, 90]);
});

test('positions on both sides of the antimeridian get a narrow box', () => {
  expect(
    enclosePositions({ lat: 0, lng: 179.5 }, [{ lat: 1, lng: -179.5 }], 0)
  ).toEqual([179.5, 0, -179.5, 1]);
});

test('the center of a box across the antimeridian lies inside it', () => {
  expect(getCenter([178, 0, -176, 2])).toEqual({ lat: 1, lng: -179 });
});
