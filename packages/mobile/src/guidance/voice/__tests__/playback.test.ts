import { createSimulatedAdapters } from '../../../../dev/device/simulatedAdapters';
import { SimulatedDevice } from '../../../../dev/device/SimulatedDevice';
import { playUtterance, type Voice } from '../playback';

const UTTERANCE = [
  { text: 'Dans 300 mètres,' },
  { text: 'Tournez à droite.', clipKey: 'maneuver_right' },
];
const VOICE: Voice = {
  language: 'fr-FR',
  units: 'metric',
  characterId: null,
  voiceId: null,
  rate: 1,
  pitch: 1,
  recordedPack: {
    id: 'pack-1',
    name: 'Studio',
    language: 'fr-FR',
    sizeBytes: 100,
    clips: [{ key: 'maneuver_right', path: '/clips/1.mp3' }],
  },
};

const createAdapters = () => createSimulatedAdapters(new SimulatedDevice());

test.each([
  { installed: ['fr-CA', 'fr-FR'], expected: 'fr-FR' },
  { installed: ['de-DE', 'fr-CA'], expected: 'fr-CA' },
])(
  'fr-FR is spoken as $expected with the voices $installed',
  async ({ installed, expected }) => {
    const adapters = createAdapters();
    const speak = jest.spyOn(adapters.speech, 'speak');
    jest
      .spyOn(adapters.speech, 'listVoices')
      .mockResolvedValue(
        installed.map(language => ({ id: language, name: language, language }))
      );
    await playUtterance(
      UTTERANCE,
      VOICE,
      adapters,
      new AbortController().signal
    );
    expect(speak.mock.lastCall?.[1].language).toBe(expected);
  }
);

describe('an abort', () => {
  function playAndAbort(adapters: ReturnType<typeof createAdapters>) {
    const controller = new AbortController();
    const playback = playUtterance(
      UTTERANCE,
      VOICE,
      adapters,
      controller.signal
    );
    controller.abort();
    return playback;
  }

  test('stops the clip player', async () => {
    const adapters = createAdapters();
    const stop = jest.spyOn(adapters.clips, 'stop');
    await playAndAbort(adapters);
    expect(stop).toHaveBeenCalled();
  });

  test('skips the rest of the utterance', async () => {
    const adapters = createAdapters();
    const speak = jest.spyOn(adapters.speech, 'speak');
    const play = jest.spyOn(adapters.clips, 'play');
    await playAndAbort(adapters);
    expect(speak).not.toHaveBeenCalled();
    expect(play).not.toHaveBeenCalled();
  });
});
