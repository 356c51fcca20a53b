// Renders the car display's maneuver and lane arrows, and the module that
// imports them. Run it after changing src/theme/maneuverShapes.ts.

import path from 'node:path';
import openApi from '../../server/openapi.json';
import {
  getLaneArrowName,
  getManeuverArrowName,
  LANE_COMBINATIONS,
  MAX_ROUNDABOUT_TURN_DEG,
  ROUNDABOUT_STEP_DEG,
} from '../src/platform/car/arrowNames';
import type {
  DrivingSide,
  Lane,
  LaneIndication,
  Maneuver,
  Step,
} from '../src/services/api.generated';
import { carSizes } from '../src/theme/car';
import { driveColors } from '../src/theme/drive';
import {
  ARROW_VIEWBOX_SIZE,
  getLaneShape,
  getManeuverShape,
  type ArrowShape,
} from '../src/theme/maneuverShapes';
import { writeImageModule } from './writeImageModule';

const DRIVING_SIDES: DrivingSide[] = ['left', 'right'];
const { schemas } = openApi.components;

function listSteps(): Pick<Step, 'maneuver' | 'roundabout'>[] {
  const maneuvers = schemas.Maneuver.enum as Maneuver[];
  const roundabouts = Array.from(
    { length: (2 * MAX_ROUNDABOUT_TURN_DEG) / ROUNDABOUT_STEP_DEG + 1 },
    (_, index) => ({
      turnDeg: index * ROUNDABOUT_STEP_DEG - MAX_ROUNDABOUT_TURN_DEG,
      exitNumber: 1,
      exitM: 0,
    })
  );
  return [
    ...maneuvers.map(maneuver => ({ maneuver, roundabout: null })),
    ...roundabouts.map(roundabout => ({
      maneuver: 'roundabout' as const,
      roundabout,
    })),
  ];
}

function listLanes(): Lane[] {
  const singles = (schemas.LaneIndication.enum as LaneIndication[]).map(
    indication => [indication]
  );
  return [...singles, ...LANE_COMBINATIONS].flatMap(indications =>
    [null, ...indications].map(validIndication => ({
      indications,
      validIndication,
      valid: validIndication !== null,
    }))
  );
}

const drawArrow = ({
  activePath,
  inactivePath,
  strokeWidth,
}: ArrowShape): string => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ARROW_VIEWBOX_SIZE} ${ARROW_VIEWBOX_SIZE}"
    width="${carSizes.arrowImagePixels}" height="${carSizes.arrowImagePixels}"
    fill="none" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${inactivePath}" stroke="${driveColors.onBannerFaint}"/>
    <path d="${activePath}" stroke="${driveColors.onBanner}"/>
  </svg>`;

const svgByName: Record<string, string> = {};
for (const side of DRIVING_SIDES) {
  for (const step of listSteps()) {
    svgByName[getManeuverArrowName(step, side)] = drawArrow(
      getManeuverShape(step, side)
    );
  }
  for (const lane of listLanes()) {
    svgByName[getLaneArrowName(lane, side)] = drawArrow(
      getLaneShape(lane, side)
    );
  }
}

void writeImageModule(
  path.resolve(__dirname, '../src/assets/carArrows'),
  'arrowImages',
  svgByName
);
