// Names the image of each arrow. A car draws only bitmaps, so the arrows are
// rendered ahead of time by `npm run generate:car-arrows`.

import { clampValue } from '../../guidance/geometry';
import type {
  DrivingSide,
  Lane,
  LaneIndication,
  Step,
} from '../../services/api.generated';

export const ROUNDABOUT_STEP_DEG = 45;
export const MAX_ROUNDABOUT_TURN_DEG = 135;

/** Clockwise from straight ahead, where traffic keeps right. */
export const LANE_ANGLES_DEG: Record<LaneIndication, number> = {
  uturn: -180,
  sharp_left: -150,
  left: -90,
  slight_left: -30,
  straight: 0,
  slight_right: 30,
  right: 90,
  sharp_right: 150,
};

/** A lane with any other combination shows only its main direction. */
export const LANE_COMBINATIONS: LaneIndication[][] = [
  ['left', 'straight'],
  ['slight_left', 'straight'],
  ['straight', 'slight_right'],
  ['straight', 'right'],
  ['left', 'right'],
  ['left', 'straight', 'right'],
];

export function getManeuverArrowName(
  { maneuver, roundabout }: Pick<Step, 'maneuver' | 'roundabout'>,
  drivingSide: DrivingSide
): string {
  if (maneuver !== 'roundabout') return maneuver;
  const turnDeg = roundabout?.turnDeg ?? 0;
  const maxDeg = MAX_ROUNDABOUT_TURN_DEG;
  // A reversal has either sign, but is always the last exit.
  const isReversal = Math.abs(turnDeg) > maxDeg && roundabout?.exitNumber !== 1;
  const lastExitDeg = drivingSide === 'left' ? maxDeg : -maxDeg;
  const exitDeg = isReversal
    ? lastExitDeg
    : clampValue(turnDeg, -maxDeg, maxDeg);
  const roundedDeg =
    Math.round(exitDeg / ROUNDABOUT_STEP_DEG) * ROUNDABOUT_STEP_DEG;
  return `roundabout_${drivingSide}_${(roundedDeg + 360) % 360}`;
}

export const getMainIndication = (lane: Lane): LaneIndication =>
  lane.validIndication ?? lane.indications[0] ?? 'straight';

export function getLaneArrowName(lane: Lane, drivingSide: DrivingSide): string {
  const mainIndication = getMainIndication(lane);
  const combination = LANE_COMBINATIONS.find(
    indications =>
      indications.length === lane.indications.length &&
      indications.every(indication => lane.indications.includes(indication))
  );
  if (combination) {
    return `lane_${combination.join('_')}_${lane.valid ? `on_${mainIndication}` : 'off'}`;
  }
  const direction =
    mainIndication === 'uturn' ? `uturn_${drivingSide}` : mainIndication;
  return `lane_${direction}_${lane.valid ? 'on' : 'off'}`;
}
