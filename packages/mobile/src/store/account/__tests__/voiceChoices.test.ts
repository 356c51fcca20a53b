import { startTestApp } from '../../../../dev/testing/startTestApp';
import { preferencesChanged } from '../../preferencesSlice';
import {
  chooseRecordedPack,
  chooseVoiceLanguage,
} from '../settings/voiceChoices';

const PACK = {
  id: 'pack-1',
  name: 'Radio',
  language: 'es',
  sizeBytes: 1,
  clips: [{ key: 'rerouting', path: '/clips/rerouting.mp3' }],
};

test('a new language drops the previous language’s accent', async () => {
  const { store } = await startTestApp();
  store.dispatch(preferencesChanged({ voiceId: 'voice-en-AU' }));

  store.dispatch(chooseVoiceLanguage('fr-FR'));

  expect(store.getState().preferences).toMatchObject({
    voiceLanguage: 'fr-FR',
    voiceId: null,
  });
});

test('a new language keeps a character', async () => {
  const { store } = await startTestApp();
  store.dispatch(preferencesChanged({ voicePackId: 'captain' }));

  store.dispatch(chooseVoiceLanguage('fr-FR'));

  expect(store.getState().preferences.voicePackId).toBe('captain');
});

test('a recorded pack in another language drops the accent', async () => {
  const { store } = await startTestApp();
  store.dispatch(preferencesChanged({ voiceId: 'voice-en-AU' }));

  await store.dispatch(chooseRecordedPack(PACK));

  expect(store.getState().preferences.voiceId).toBeNull();
});

test('a recorded pack is downloaded and sets the language', async () => {
  const { store, device } = await startTestApp();

  await store.dispatch(chooseRecordedPack(PACK));

  expect(device.downloadedClips.size).toBe(1);
  expect(store.getState().preferences).toMatchObject({
    voicePackId: PACK.id,
    voiceLanguage: 'es-ES',
  });
});

test('a failed download keeps the current voice', async () => {
  const { store, adapters } = await startTestApp();
  jest
    .spyOn(adapters.clips, 'download')
    .mockRejectedValue(new Error('Disk is full'));

  await store.dispatch(chooseRecordedPack(PACK));

  expect(store.getState().preferences.voicePackId).toBe('standard');
  expect(store.getState().toast.current?.tone).toBe('error');
});
