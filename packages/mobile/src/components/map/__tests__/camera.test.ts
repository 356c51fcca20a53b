import type { BoundingBox } from '../../../services/api.generated';
import { mapSizes } from '../../../theme/map';
import { computeCameraMove } from '../camera';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const margin = mapSizes.boundsMargin;
/** Leaves 512 by 512 points inside the margins: the world at zoom 0. */
const SIZE = {
  width: 512 + margin.left + margin.right,
  height: 512 + margin.top + margin.bottom,
};

const fitBounds = (bounds: BoundingBox, bottom = 0) =>
  computeCameraMove({ bounds }, { ...NO_PADDING, bottom }, SIZE);

describe('fitting bounds', () => {
  test('an eighth of the equator fills the width at zoom 3', () => {
    expect(fitBounds([0, 0, 45, 0]).zoom).toBeCloseTo(3);
  });

  test('a sheet over half the height lowers the zoom by one level', () => {
    const tallBounds: BoundingBox = [10, 45, 10.001, 45.5];

    expect(fitBounds(tallBounds, 256).zoom).toBeCloseTo(
      fitBounds(tallBounds).zoom - 1
    );
  });

  test('a single point is shown at street level', () => {
    const { center, zoom } = fitBounds([10, 45, 10, 45]);

    expect(zoom).toBe(16);
    expect(center.lat).toBeCloseTo(45);
  });

  test('padding taller than the map still leaves a viewport', () => {
    const { padding, zoom } = fitBounds([10, 45, 10.1, 45.1], 2000);

    expect(padding.top + padding.bottom).toBeLessThan(SIZE.height);
    expect(zoom).toBeGreaterThan(5);
  });
});
