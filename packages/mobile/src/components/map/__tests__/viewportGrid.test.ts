import { snapViewport } from '../viewportGrid';

test('a small pan keeps the same area', () => {
  expect(
    snapViewport({ bounds: [-56.155, -34.91, -56.145, -34.9], zoom: 15.2 })
  ).toEqual(
    snapViewport({ bounds: [-56.154, -34.909, -56.144, -34.9], zoom: 15.7 })
  );
});

test('the area contains the viewport', () => {
  expect(snapViewport({ bounds: [-1, 1, 46, 44], zoom: 3 }).bounds).toEqual([
    -45, 0, 90, 45,
  ]);
});

test('a viewport wider than the world gives valid coordinates', () => {
  expect(
    snapViewport({ bounds: [-400, -85, 400, 85], zoom: 0.3 }).bounds
  ).toEqual([-180, -90, 180, 90]);
});
