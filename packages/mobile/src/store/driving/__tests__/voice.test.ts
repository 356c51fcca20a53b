import {
  buildHazard,
  buildPlace,
  buildRoute,
  buildStep,
} from '../../../../dev/fixtures/drawnRoutes';
import {
  buildTurnRoute,
  driveAlong,
  respondWithRoutes,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import type { VoicePack } from '../../../services/api.generated';
import {
  preferencesChanged,
  type PreferencesState,
} from '../../preferencesSlice';
import { changeDriveItinerary, endDrive } from '../driveThunks';
import { selectDownloadedVoicePacks } from '../voicePacksSlice';
import {
  downloadVoicePack,
  previewVoice,
  removeVoicePack,
  type VoiceChoice,
} from '../voiceThunks';

const ALERT_TEXT = 'In 500 meters, Speed bump.';
const PROMPT_TEXT = 'In 250 meters, Turn right.';

/** The alert is due at 100 m, and the first prompt at 730 m. */
async function startHazardDrive(preferences: Partial<PreferencesState> = {}) {
  const app = await startTestDrive({
    route: buildTurnRoute({ hazards: [buildHazard('speed_bump', 600)] }),
  });
  app.store.dispatch(preferencesChanged(preferences));
  app.device.spokenTexts.length = 0;
  return app;
}

/** Keeps the next utterance playing until the returned function is called. */
function holdNextUtterance({ adapters }: TestApp) {
  let finishUtterance = () => {};
  jest
    .spyOn(adapters.speech, 'speak')
    .mockImplementationOnce(
      () => new Promise(resolve => (finishUtterance = resolve))
    );
  return () => {
    finishUtterance();
    return flushPromises();
  };
}

test.each([
  { soundMode: 'on', expected: [ALERT_TEXT, PROMPT_TEXT] },
  { soundMode: 'alerts', expected: [ALERT_TEXT] },
  { soundMode: 'muted', expected: [] },
] as const)(
  'the sound mode $soundMode speaks $expected',
  async ({ soundMode, expected }) => {
    const app = await startHazardDrive({ soundMode });
    await driveAlong(app, '0,0 0,800');
    expect(app.device.spokenTexts).toEqual(expected);
  }
);

describe('a waiting prompt', () => {
  async function queuePrompt() {
    const app = await startHazardDrive();
    const finishUtterance = holdNextUtterance(app);
    await driveAlong(app, '0,0 0,730');
    return { ...app, finishUtterance };
  }

  test('gives the distance at the time that it plays', async () => {
    const app = await queuePrompt();
    await driveAlong(app, '0,740 0,800');
    await app.finishUtterance();
    expect(app.device.spokenTexts).toEqual(['In 200 meters, Turn right.']);
  });

  test('is dropped for a later one of the same maneuver', async () => {
    const app = await queuePrompt();
    await driveAlong(app, '0,740 0,960');
    await app.finishUtterance();
    expect(app.device.spokenTexts).toEqual(['Turn right.']);
  });

  test('never plays after the route changes', async () => {
    const app = await queuePrompt();
    respondWithRoutes(app, buildRoute('0,730 0,5000'));
    await app.store.dispatch(
      changeDriveItinerary({ destination: buildPlace('Gym', '0,5000') })
    );
    await app.finishUtterance();
    expect(app.device.spokenTexts).toEqual([]);
  });
});

test('a direction plays before an alert that was queued earlier', async () => {
  const hazards = [
    buildHazard('speed_bump', 600),
    buildHazard('railway_crossing', 950),
  ];
  const app = await startTestDrive({ route: buildTurnRoute({ hazards }) });
  const finishUtterance = holdNextUtterance(app);
  await driveAlong(app, '0,0 0,730');
  await finishUtterance();
  expect(app.device.spokenTexts.slice(-2)).toEqual([
    PROMPT_TEXT,
    'In 200 meters, Railway crossing.',
  ]);
});

test('a stop is followed by the direction in which to leave it', async () => {
  const steps = [
    buildStep('arrive_stop', 100),
    buildStep('depart', 100, { spokenText: 'Drive north.' }),
  ];
  const app = await startTestDrive({
    route: buildTurnRoute({ steps }),
    stops: [buildPlace('Bakery', '0,100')],
  });
  await driveAlong(app, '0,0 0,100');
  expect(app.device.spokenTexts.at(-1)).toBe(
    'You have reached your stop. Drive north.'
  );
});

test('the arrival is spoken', async () => {
  const app = await startTestDrive({ route: buildRoute('0,0 0,100') });
  await driveAlong(app, '0,0 0,100');
  expect(app.device.spokenTexts.at(-1)).toMatch(/^You have arrived/);
});

test('End stops the utterance that is playing', async () => {
  const app = await startHazardDrive();
  const stop = jest.spyOn(app.adapters.speech, 'stop');
  holdNextUtterance(app);
  await driveAlong(app, '0,0 0,200');
  app.store.dispatch(endDrive());
  expect(stop).toHaveBeenCalled();
});

test('a failure of the speech engine does not silence later prompts', async () => {
  const app = await startHazardDrive();
  jest
    .spyOn(app.adapters.speech, 'speak')
    .mockRejectedValueOnce(new Error('Engine is busy'));
  await driveAlong(app, '0,0 0,800');
  expect(app.device.spokenTexts).toEqual([PROMPT_TEXT]);
});

test.each<{ name: string; overrides: VoiceChoice; expected: object }>([
  {
    name: 'the accent of the phone by default',
    overrides: {},
    expected: { language: 'en-GB', voiceId: null },
  },
  {
    name: 'the normal rate and pitch by default',
    overrides: {},
    expected: { rate: 1, pitch: 1 },
  },
  {
    name: 'the chosen accent',
    overrides: { voiceId: 'voice-en-AU' },
    expected: { language: 'en-AU', voiceId: 'voice-en-AU' },
  },
  {
    name: 'no voice of another language',
    overrides: { voiceLanguage: 'fr-FR', voiceId: 'voice-en-AU' },
    expected: { language: 'fr-FR', voiceId: null },
  },
  {
    name: 'the pitch of a character',
    overrides: { voicePackId: 'captain' },
    expected: { pitch: 0.7 },
  },
])('speech uses $name', async ({ overrides, expected }) => {
  const { adapters, store } = await startTestApp();
  const speak = jest.spyOn(adapters.speech, 'speak');
  store.dispatch(previewVoice(overrides));
  await flushPromises();
  expect(speak).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining(expected)
  );
});

describe('a recorded pack', () => {
  const pack: VoicePack = {
    id: 'pack-1',
    name: 'Studio',
    language: 'en-GB',
    sizeBytes: 100,
    clips: [
      { key: 'maneuver_right', path: '/clips/1.mp3' },
      { key: 'rerouting', path: '/clips/2.mp3' },
    ],
  };
  async function startWithPack() {
    const app = await startHazardDrive({ voicePackId: pack.id });
    await app.store.dispatch(downloadVoicePack(pack));
    return app;
  }

  test('plays its clips, with text-to-speech for what it lacks', async () => {
    const app = await startWithPack();
    await driveAlong(app, '0,0 0,800');
    expect(app.device.playedClips).toEqual([
      'voice-pack-pack-1/maneuver_right.mp3',
    ]);
    expect(app.device.spokenTexts).toEqual([ALERT_TEXT, 'In 250 meters,']);
  });

  test('plays no clip while another language is spoken', async () => {
    const app = await startWithPack();
    app.store.dispatch(preferencesChanged({ voiceLanguage: 'fr-FR' }));
    await driveAlong(app, '0,0 0,800');
    expect(app.device.playedClips).toEqual([]);
  });

  test('speaks a clip that cannot play', async () => {
    const app = await startWithPack();
    app.device.downloadedClips.clear();
    await driveAlong(app, '0,0 0,800');
    expect(app.device.spokenTexts.at(-1)).toBe('Turn right.');
  });

  test('downloads its clips from the server', async () => {
    const { adapters, store } = await startTestApp();
    const download = jest.spyOn(adapters.clips, 'download');
    await store.dispatch(downloadVoicePack(pack));
    expect(download.mock.calls.map(([url]) => url)).toEqual([
      'http://localhost/clips/1.mp3',
      'http://localhost/clips/2.mp3',
    ]);
  });

  test('leaves nothing on the phone when its download fails', async () => {
    const { adapters, device, store } = await startTestApp();
    const { download } = adapters.clips;
    jest
      .spyOn(adapters.clips, 'download')
      .mockImplementationOnce(download)
      .mockRejectedValueOnce(new Error('Disk is full'));
    await expect(store.dispatch(downloadVoicePack(pack))).rejects.toThrow(
      'Disk is full'
    );
    expect(device.downloadedClips.size).toBe(0);
    expect(selectDownloadedVoicePacks(store.getState())).toEqual({});
  });

  test('gives way to the standard voice when it is removed', async () => {
    const { store } = await startWithPack();
    await store.dispatch(removeVoicePack(pack.id));
    expect(store.getState().preferences.voicePackId).toBe('standard');
  });
});
