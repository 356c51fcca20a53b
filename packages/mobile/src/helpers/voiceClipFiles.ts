// The file names that a voice pack can hold, and what is wrong with others.

import { REPORT_TYPES } from '../config/reportTypes';
import type { Maneuver } from '../services/api.generated';

const MANEUVERS: Maneuver[] = [
  'depart',
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'uturn_left',
  'uturn_right',
  'keep_left',
  'keep_right',
  'exit_left',
  'exit_right',
  'merge_left',
  'merge_right',
  'roundabout',
  'ferry',
  'arrive_stop',
  'arrive',
];

export const CLIP_KEYS = [
  ...MANEUVERS.map(maneuver => `maneuver_${maneuver}`),
  ...[...REPORT_TYPES, 'speed_bump', 'sharp_curve'].map(
    kind => `alert_${kind}`
  ),
  'rerouting',
  'faster_route',
  'speeding',
  'gps_lost',
];

const getClipKey = (fileName: string): string => fileName.replace(/\..*/, '');

/** Explains why the server refused `fileName` as one of `fileNames`. */
export function classifyRefusedClip(
  fileName: string,
  fileNames: string[]
): 'unknownName' | 'duplicate' | 'unreadable' {
  const key = getClipKey(fileName);
  if (!CLIP_KEYS.includes(key)) return 'unknownName';
  const isDuplicate = fileNames.some(
    other => other !== fileName && getClipKey(other) === key
  );
  return isDuplicate ? 'duplicate' : 'unreadable';
}
