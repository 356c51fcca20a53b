// Text-to-speech through react-native-tts.

import { Platform, type EventSubscription } from 'react-native';
import Tts from 'react-native-tts';
import type { SpeechAdapter, SpeechOptions } from '../types';
import { createDuckedPlayer } from './duckedPlayer';

/** `AVSpeechUtteranceDefaultSpeechRate`. Android's normal rate is 1. */
const IOS_NORMAL_RATE = 0.5;

/** iOS has no error event, and throws on a subscription to one. */
const listEndEvents = (): string[] =>
  Platform.OS === 'ios'
    ? ['tts-finish', 'tts-cancel']
    : ['tts-finish', 'tts-cancel', 'tts-error'];

async function applyOptions({ language, voiceId, rate, pitch }: SpeechOptions) {
  await Tts.getInitStatus();
  // If the engine refuses a setting, the prompt plays in its current voice.
  // Setting the language resets the voice, so the order matters.
  await Promise.allSettled([
    Tts.setDefaultLanguage(language),
    voiceId && Tts.setDefaultVoice(voiceId),
    Tts.setDefaultRate(
      Platform.OS === 'ios' ? rate * IOS_NORMAL_RATE : rate,
      true
    ),
    Tts.setDefaultPitch(pitch),
  ]);
}

async function speakToEnd(text: string, signal: AbortSignal): Promise<void> {
  let subscriptions: EventSubscription[] = [];
  const ended = new Promise<unknown>(resolve => {
    subscriptions = listEndEvents().map(name => Tts.addListener(name, resolve));
    // An utterance that is stopped before it starts emits no event.
    signal.addEventListener('abort', () => resolve(Tts.stop(false)));
  });
  try {
    await Tts.speak(text);
    await ended;
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

export function createSpeech(): SpeechAdapter {
  const player = createDuckedPlayer();
  return {
    /** Leaves out network voices, which are silent without a connection. */
    async listVoices() {
      await Tts.getInitStatus();
      const voices = await Tts.voices();
      return voices
        .filter(
          voice => !voice.notInstalled && !voice.networkConnectionRequired
        )
        .map(({ id, name, language }) => ({ id, name, language }));
    },

    speak: (text, options) =>
      player.play(async signal => {
        await applyOptions(options);
        if (!signal.aborted) await speakToEnd(text, signal);
      }),

    stop: player.stop,
  };
}
