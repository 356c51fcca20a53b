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

test.each([-1.5, 1.5])(
  'a box from latitude -1 to 1 excludes latitude %d',
  lat => {
    expect(containsPosition([0, -1, 2, 1], { lat, lng: 1 })).toBe(false);
  }
);

test('a box contains itself', () => {
  expect(containsBox([0, 0, 2, 2], [0, 0, 2, 2])).toBe(true);
});

test('the whole world contains a box across the antimeridian', () => {
  expect(containsBox([-180, -90, 180, 90], [179, -1, -179, 1])).toBe(true);
});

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

test('a position south-west of the origin extends the box that way', () => {
  expect(enclosePositions({ lat: 5, lng: 5 }, [{ lat: 4, lng: 3 }], 0)).toEqual(
    [3, 4, 5, 5]
  );
});

test('at latitude 60, a margin spans twice as many degrees of longitude', () => {
  expect(enclosePositions({ lat: 60, lng: 10 }, [], 111_195)).toEqual(
    [8, 59, 12, 61].map(degrees => expect.closeTo(degrees))
  );
});

test('the center of a box across the antimeridian lies inside it', () => {
  expect(getCenter([178, 0, -176, 2])).toEqual({ lat: 1, lng: -179 });
});
