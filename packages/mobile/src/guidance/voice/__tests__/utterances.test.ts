import { buildStep } from '../../../../dev/fixtures/drawnRoutes';
import { buildReport } from '../../../../dev/fixtures/reports';
import { VOICE_LANGUAGES } from '../../../config/voices';
import type { Report, Units } from '../../../services/api.generated';
import type { Prompt } from '../../prompts';
import {
  describeAlert,
  describeNotice,
  describePrompt,
  type Utterance,
  type UtteranceOptions,
} from '../utterances';

const ENGLISH: UtteranceOptions = {
  language: 'en-US',
  units: 'metric',
  characterId: null,
};
const prompt: Prompt = {
  step: buildStep('left', 0, { spokenText: 'Turn left.' }),
  stage: 'prepare',
  followUp: null,
  mark: { maneuverKey: '', stageIndex: 1 },
};

const toText = (utterance: Utterance) =>
  utterance.map(({ text }) => text).join(' ');

const describeReport = (report: Report, options: UtteranceOptions) =>
  toText(
    describeAlert(
      {
        id: report.id,
        kind: report.type,
        position: report,
        offsetM: 0,
        report,
      },
      490,
      options
    )
  );

test.each<[number, Units, string]>([
  [10, 'metric', 'In 50 meters'],
  [243, 'metric', 'In 250 meters'],
  [780, 'metric', 'In 800 meters'],
  [960, 'metric', 'In one kilometer'],
  [2330, 'metric', 'In 2.5 kilometers'],
  [70, 'imperial', 'In 250 feet'],
  [150, 'imperial', 'In 500 feet'],
  [400, 'imperial', 'In a quarter mile'],
  [820, 'imperial', 'In half a mile'],
  [1600, 'imperial', 'In one mile'],
  [2330, 'imperial', 'In 1.5 miles'],
])('%i m in %s units is spoken as "%s"', (distanceM, units, expected) => {
  expect(toText(describePrompt(prompt, distanceM, { ...ENGLISH, units }))).toBe(
    `${expected}, Turn left.`
  );
});

test('a decimal is spoken with the separator of its language', () => {
  expect(
    describePrompt(prompt, 1500, { ...ENGLISH, language: 'de-DE' })[0]?.text
  ).toBe('In 1,5 Kilometern,');
});

test('the last prompt has no distance and names the maneuver that follows', () => {
  const followUp = buildStep('right', 50, { spokenText: 'Turn right.' });
  expect(
    toText(describePrompt({ ...prompt, stage: 'now', followUp }, 50, ENGLISH))
  ).toBe('Turn left. Then Turn right.');
});

test.each([
  buildStep('roundabout', 0, {
    roundabout: { exitNumber: 2, turnDeg: 0, exitM: 60 },
  }),
  buildStep('arrive', 0),
])('no recorded clip replaces the prompt for $maneuver', step => {
  const utterance = describePrompt({ ...prompt, step }, 300, ENGLISH);
  expect(utterance.filter(({ clipKey }) => clipKey)).toEqual([]);
});

test('an alert is worded differently in each of the eight languages', () => {
  const report = buildReport({ type: 'police', subtype: null });
  const texts = VOICE_LANGUAGES.map(({ tag }) =>
    describeReport(report, { ...ENGLISH, language: tag })
  );
  expect(new Set(texts).size).toBe(8);
});

test('a hazard is named by its subtype', () => {
  expect(
    describeReport(buildReport({ type: 'hazard', subtype: 'pothole' }), ENGLISH)
  ).toBe('In 500 meters, Pothole.');
});

test('a subtype that only grades a report is not spoken', () => {
  expect(
    describeReport(buildReport({ type: 'accident', subtype: 'minor' }), ENGLISH)
  ).toBe('In 500 meters, Crash.');
});

test('a character has its own lines', () => {
  expect(
    toText(describeNotice('arrived', { ...ENGLISH, characterId: 'captain' }))
  ).toBe('Land ho! Drop the anchor.');
});
