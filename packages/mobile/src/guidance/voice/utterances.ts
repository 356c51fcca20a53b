// Composes prompts, alerts and notices in the driver's language and units.

import type { CharacterId } from '../../config/voices';
import { roundDistance } from '../../helpers/units';
import { getPhrases, type Phrases } from '../../locales/speech';
import type { Units } from '../../services/api.generated';
import type { PathAlert } from '../alerts';
import { isArrivalStep } from '../course';
import type { Prompt } from '../prompts';

const SAMPLE_DISTANCE_M = 400;

export interface UtteranceOptions {
  language: string;
  units: Units;
  characterId: CharacterId | null;
}

/** A recorded pack's clip with the key `clipKey` replaces `text`. */
export interface UtterancePart {
  text: string;
  clipKey?: string;
}

export type Utterance = UtterancePart[];

export type NoticeName = keyof Phrases['notices'];

const NOTICE_CLIP_KEYS: Partial<Record<NoticeName, string>> = {
  start: 'maneuver_depart',
  rerouting: 'rerouting',
  fasterRoute: 'faster_route',
  speeding: 'speeding',
  gpsLost: 'gps_lost',
  stopReached: 'maneuver_arrive_stop',
  arrived: 'maneuver_arrive',
};

type DistancePhrase = keyof Phrases['distances'];

const UNIT_PHRASES = {
  m: 'meters',
  km: 'kilometers',
  ft: 'feet',
  mi: 'miles',
} as const;

const FIXED_DISTANCE_PHRASES: Record<string, DistancePhrase> = {
  '1000 m': 'kilometer',
  '1 km': 'kilometer',
  '0.25 mi': 'quarterMile',
  '0.5 mi': 'halfMile',
  '0.75 mi': 'threeQuarterMile',
  '1 mi': 'mile',
};

/** Spoken distances are coarser than written ones: "300 meters", "half a mile". */
function getSpokenStep(value: number, unit: keyof typeof UNIT_PHRASES): number {
  if (unit === 'm' || unit === 'ft') return value < 300 ? 50 : 100;
  return value < 1 ? 0.25 : 0.5;
}

function describeDistance(
  distanceM: number,
  { language, units }: UtteranceOptions
): UtterancePart {
  const { value: writtenValue, unit } = roundDistance(distanceM, units);
  const step = getSpokenStep(writtenValue, unit);
  const value = Math.max(1, Math.round(writtenValue / step)) * step;
  const phrase =
    FIXED_DISTANCE_PHRASES[`${value} ${unit}`] ?? UNIT_PHRASES[unit];
  const text = getPhrases(language).distances[phrase].replace(
    '{{value}}',
    new Intl.NumberFormat(language).format(value)
  );
  return { text: `${text},` };
}

export function describePrompt(
  { step, stage, followUp }: Prompt,
  distanceM: number,
  options: UtteranceOptions
): Utterance {
  // A clip cannot name an exit, and the arrival clips are for the arrival itself.
  const hasClip = !step.roundabout && !isArrivalStep(step);
  const utterance: Utterance = [
    {
      text: step.spokenText ?? step.instruction,
      clipKey: hasClip ? `maneuver_${step.maneuver}` : undefined,
    },
  ];
  if (stage !== 'now') utterance.unshift(describeDistance(distanceM, options));
  if (followUp) {
    utterance.push({
      text: getPhrases(options.language).followUp.replace(
        '{{text}}',
        () => followUp.spokenText ?? followUp.instruction
      ),
    });
  }
  return utterance;
}

export function describeAlert(
  { kind, report }: PathAlert,
  distanceM: number,
  options: UtteranceOptions
): Utterance {
  const { alerts } = getPhrases(options.language);
  const subtypeNames: Partial<Record<string, string>> = alerts;
  const name = subtypeNames[report?.subtype ?? kind] ?? alerts[kind];
  return [
    describeDistance(distanceM, options),
    { text: `${name}.`, clipKey: `alert_${kind}` },
  ];
}

export function describeNotice(
  name: NoticeName,
  { language, characterId }: UtteranceOptions
): Utterance {
  const { notices, characters } = getPhrases(language);
  const lines = { ...notices, ...(characterId && characters[characterId]) };
  return [{ text: lines[name], clipKey: NOTICE_CLIP_KEYS[name] }];
}

export function describeSample(options: UtteranceOptions): Utterance {
  return [
    ...describeNotice('start', options),
    describeDistance(SAMPLE_DISTANCE_M, options),
    {
      text: getPhrases(options.language).sampleManeuver,
      clipKey: 'maneuver_right',
    },
  ];
}
