import fc from 'fast-check';
import { arrowImages } from '../../assets/carArrows/arrowImages.generated';
import type { LaneIndication } from '../../services/api.generated';
import {
  getLaneArrowName,
  getManeuverArrowName,
  LANE_ANGLES_DEG,
} from '../car/arrowNames';

const drivingSides = fc.constantFrom('left' as const, 'right' as const);
const RUN_OPTIONS = { seed: 1, numRuns: 500 };

test('every lane has an image', () => {
  const allIndications = Object.keys(LANE_ANGLES_DEG) as LaneIndication[];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(allIndications, { maxLength: 3 }),
      fc.boolean(),
      drivingSides,
      (indications, valid, side) => {
        const validIndication = (valid && indications.at(-1)) || null;
        expect(arrowImages).toHaveProperty(
          getLaneArrowName({ indications, valid, validIndication }, side)
        );
      }
    ),
    RUN_OPTIONS
  );
});

test('every roundabout exit has an image', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: 1, max: 4 }),
      drivingSides,
      (turnDeg, exitNumber, side) => {
        const roundabout = { turnDeg, exitNumber, exitM: 0 };
        expect(arrowImages).toHaveProperty(
          getManeuverArrowName({ maneuver: 'roundabout', roundabout }, side)
        );
      }
    ),
    RUN_OPTIONS
  );
});

test.each([175, -175])(
  'a reversal of %d° is drawn as the last exit',
  turnDeg => {
    const roundabout = { turnDeg, exitNumber: 4, exitM: 0 };
    expect(
      getManeuverArrowName({ maneuver: 'roundabout', roundabout }, 'right')
    ).toBe('roundabout_right_225');
  }
);
