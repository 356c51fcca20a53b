// Decides when a maneuver is spoken. Each stage has a lead time, so a faster
// car hears it from further away.

import type { Step } from '../services/api.generated';
import { isArrivalStep, type Course } from './course';
import { getPointAt } from './geometry';
import { findFollowUp, findManeuverIndex } from './maneuvers';

/** In the order in which they play. */
const STAGES = [
  { name: 'early', leadS: 70, minDistanceM: 0, minSpeedMps: 19 },
  { name: 'prepare', leadS: 28, minDistanceM: 250, minSpeedMps: 0 },
  { name: 'now', leadS: 7, minDistanceM: 60, minSpeedMps: 0 },
] as const;
/** A stage is skipped if the next one would start before it has been spoken. */
const MIN_STAGE_GAP_S = 7;

type Stage = (typeof STAGES)[number];

export interface Prompt {
  step: Step;
  stage: Stage['name'];
  /** Spoken after "then". */
  followUp: Step | null;
  mark: PromptMark;
}

/** A spoken prompt. Its key does not depend on the route's id or offsets. */
export interface PromptMark {
  maneuverKey: string;
  stageIndex: number;
}

function createManeuverKey(course: Course, step: Step): string {
  const { lat, lng } = getPointAt(course.path, step.startM);
  return `${step.maneuver}@${lat.toFixed(4)},${lng.toFixed(4)}`;
}

const findStageIndex = (distanceM: number, speedMps: number): number =>
  STAGES.findLastIndex(
    stage =>
      speedMps >= stage.minSpeedMps &&
      distanceM <= Math.max(stage.minDistanceM, speedMps * stage.leadS)
  );

export function findDuePrompt(
  course: Course,
  offsetM: number,
  speedMps: number,
  spokenMarks: PromptMark[]
): Prompt | null {
  const index = findManeuverIndex(course, offsetM);
  const step = course.maneuvers[index];
  if (!step) return null;
  const distanceM = step.startM - offsetM;
  const stageIndex = findStageIndex(distanceM, speedMps);
  const stage = STAGES[stageIndex]?.name;
  // Reaching a waypoint is an event of its own.
  if (!stage || (stage === 'now' && isArrivalStep(step))) return null;
  const soonDistanceM = distanceM - speedMps * MIN_STAGE_GAP_S;
  if (findStageIndex(soonDistanceM, speedMps) > stageIndex) return null;

  const maneuverKey = createManeuverKey(course, step);
  const isSpoken = spokenMarks.some(
    mark => mark.maneuverKey === maneuverKey && mark.stageIndex >= stageIndex
  );
  if (isSpoken) return null;
  const followUp = stage === 'now' ? findFollowUp(course, index) : null;
  return { step, stage, followUp, mark: { maneuverKey, stageIndex } };
}

/** False once the maneuver is passed or rerouted, or a later stage is due. */
export function isPromptCurrent(
  { mark }: Prompt,
  course: Course,
  offsetM: number,
  spokenMarks: PromptMark[]
): boolean {
  const step = course.maneuvers[findManeuverIndex(course, offsetM)];
  return (
    step !== undefined &&
    createManeuverKey(course, step) === mark.maneuverKey &&
    spokenMarks.at(-1) === mark
  );
}
