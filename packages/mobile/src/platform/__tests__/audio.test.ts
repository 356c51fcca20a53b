import {
  nativeModules,
  setPlatform,
} from '../../../dev/testing/native/nativeMocks';
import { DeviceEventEmitter } from 'react-native';
import { FileSystem, type FetchResult } from 'react-native-file-access';
import { setDisplayVisible } from '../../../dev/testing/native/autoPlayMock';
import { flushPromises } from '../../../dev/testing/startTestApp';
import { createClips } from '../audio/clips';
import { PLAYBACK_TIMEOUT_MS } from '../audio/duckedPlayer';
import { mediaControl } from '../audio/mediaControl';
import { createSpeech } from '../audio/speech';
import type { SpeechOptions } from '../types';

const { MediaControl, RNSound, TextToSpeech } = nativeModules;
const OPTIONS: SpeechOptions = {
  language: 'en-GB',
  voiceId: null,
  rate: 1,
  pitch: 1,
};

afterEach(() => jest.useRealTimers());

describe('speech', () => {
  async function speakUntil(eventName: string): Promise<void> {
    const speaking = createSpeech().speak('Turn right.', OPTIONS);
    await flushPromises();
    DeviceEventEmitter.emit(eventName, {});
    await speaking;
  }

  test('ducks other audio until the utterance finishes', async () => {
    const speaking = createSpeech().speak('Turn right.', OPTIONS);
    await flushPromises();
    expect(MediaControl.setDucking.mock.calls).toEqual([[true]]);
    DeviceEventEmitter.emit('tts-finish', {});
    await speaking;
    expect(MediaControl.setDucking.mock.calls).toEqual([[true], [false]]);
  });

  test('ends when Android’s engine reports an error', async () => {
    setPlatform('android');
    await speakUntil('tts-error');
    expect(MediaControl.setDucking).toHaveBeenLastCalledWith(false);
  });

  test('that never reports its end is stopped after the timeout', async () => {
    jest.useFakeTimers();
    const speaking = createSpeech().speak('Turn right.', OPTIONS);
    await flushPromises();
    jest.advanceTimersByTime(PLAYBACK_TIMEOUT_MS);
    await speaking;
    expect(TextToSpeech.stop).toHaveBeenCalledWith(false);
  });

  test('that is stopped before it starts is never spoken', async () => {
    const speech = createSpeech();
    const speaking = speech.speak('Turn right.', OPTIONS);
    speech.stop();
    await speaking;
    expect(TextToSpeech.speak).not.toHaveBeenCalled();
  });

  test('is spoken even if the language is not installed', async () => {
    TextToSpeech.setDefaultLanguage.mockRejectedValue({ code: 'not_found' });
    await speakUntil('tts-finish');
    expect(TextToSpeech.speak).toHaveBeenCalledWith('Turn right.', {});
  });

  test.each([
    ['ios', 0.5],
    ['android', 1],
  ] as const)(
    'on %s has the normal rate %d',
    async (platform, expectedRate) => {
      setPlatform(platform);
      await speakUntil('tts-finish');
      expect(TextToSpeech.setDefaultRate).toHaveBeenCalledWith(
        expectedRate,
        true
      );
    }
  );

  test('offers only the voices that work offline', async () => {
    TextToSpeech.voices.mockResolvedValue([
      { id: 'local' },
      { id: 'network', networkConnectionRequired: true },
      { id: 'absent', notInstalled: true },
    ]);
    expect(await createSpeech().listVoices()).toEqual([{ id: 'local' }]);
  });
});

describe('a clip', () => {
  const finishLoading = (error: object | null) =>
    RNSound.prepare.mockImplementation((_path, _key, _options, callback) =>
      queueMicrotask(() => callback(error))
    );

  test('plays from the path that it was downloaded to', async () => {
    jest.mocked(FileSystem.exists).mockResolvedValueOnce(true);
    finishLoading(null);
    RNSound.play.mockImplementation((_key, onEnd) => onEnd(true));
    const clips = createClips();
    await clips.download('http://localhost/left.mp3', 'pack', 'left.mp3');
    await clips.play('pack', 'left.mp3');
    expect(
      await FileSystem.readFile(RNSound.prepare.mock.lastCall[0])
    ).toContain('http://localhost/left.mp3');
  });

  test('fails to download on an error status', async () => {
    jest.mocked(FileSystem.exists).mockResolvedValueOnce(true);
    jest
      .mocked(FileSystem.fetch)
      .mockResolvedValueOnce({ ok: false, status: 404 } as FetchResult);
    await expect(
      createClips().download('http://localhost/left.mp3', 'pack', 'left.mp3')
    ).rejects.toThrow('404');
  });

  test('that is stopped resolves and releases its player', async () => {
    finishLoading(null);
    RNSound.stop.mockImplementation((_key, onStop) => onStop());
    const clips = createClips();
    const playing = clips.play('pack', 'left.mp3');
    await flushPromises();
    clips.stop();
    await playing;
    expect(RNSound.release).toHaveBeenCalled();
  });

  test('that cannot be loaded rejects and restores other audio', async () => {
    finishLoading({ message: 'resource not found' });
    await expect(createClips().play('pack', 'left.mp3')).rejects.toThrow(
      'left.mp3'
    );
    expect(MediaControl.setDucking).toHaveBeenLastCalledWith(false);
  });
});

describe('now playing', () => {
  const TRACK = { title: 'Evening news', artist: null, isPlaying: true };

  beforeEach(() => {
    MediaControl.onNowPlayingChange.mockReturnValue({ remove: jest.fn() });
  });

  test('gives the current value, then each change', async () => {
    const onChange = jest.fn();
    MediaControl.getNowPlaying
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce(TRACK);
    mediaControl.watchNowPlaying(onChange);
    await MediaControl.onNowPlayingChange.mock.lastCall[0]();
    expect(onChange.mock.calls).toEqual([[null], [TRACK]]);
  });

  test('is observed again on return from the system’s settings', () => {
    mediaControl.watchNowPlaying(() => {});
    setDisplayVisible('phone', false);
    setDisplayVisible('phone', true);
    expect(MediaControl.startObserving).toHaveBeenCalledTimes(2);
  });

  test('is not delivered after unsubscribing', async () => {
    const onChange = jest.fn();
    mediaControl.watchNowPlaying(onChange)();
    await flushPromises();
    expect(onChange).not.toHaveBeenCalled();
    expect(MediaControl.stopObserving).toHaveBeenCalled();
  });
});
