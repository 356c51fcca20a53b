// Plays an utterance from a recorded pack's clips, and by text-to-speech
// wherever a clip is missing.

import { isSameLanguage } from '../../config/voices';
import type { DeviceAdapters, InstalledVoice } from '../../platform/types';
import type { VoiceClip, VoicePack } from '../../services/api.generated';
import type { Utterance, UtteranceOptions } from './utterances';

export interface Voice extends UtteranceOptions {
  /** The installed voice that the driver chose for its accent. */
  voiceId: string | null;
  rate: number;
  pitch: number;
  recordedPack: VoicePack | null;
}

export const getPackDirectory = (packId: string): string =>
  `voice-pack-${packId}`;

export const getClipFileName = ({ key, path }: VoiceClip): string =>
  key + path.slice(path.lastIndexOf('.'));

/** The chosen voice, or else one with the accent of the phone's own region. */
function chooseInstalledVoice(
  installedVoices: InstalledVoice[],
  { language, voiceId }: Voice,
  deviceLanguageTag: string
): InstalledVoice | undefined {
  const candidates = installedVoices.filter(voice =>
    isSameLanguage(voice.language, language)
  );
  return (
    candidates.find(voice => voice.id === voiceId) ??
    candidates.find(voice => voice.language === deviceLanguageTag) ??
    candidates.find(voice => voice.language === language) ??
    candidates[0]
  );
}

export async function playUtterance(
  utterance: Utterance,
  voice: Voice,
  {
    clips,
    speech,
    system,
  }: Pick<DeviceAdapters, 'clips' | 'speech' | 'system'>,
  signal: AbortSignal
): Promise<void> {
  signal.addEventListener('abort', () => {
    speech.stop();
    clips.stop();
  });
  const installedVoice = chooseInstalledVoice(
    await speech.listVoices(),
    voice,
    system.getLocale().languageTag
  );
  const options = {
    language: installedVoice?.language ?? voice.language,
    // Without a choice, the engine picks its default voice for the accent.
    voiceId: installedVoice?.id === voice.voiceId ? voice.voiceId : null,
    rate: voice.rate,
    pitch: voice.pitch,
  };

  // Adjacent texts are spoken as one, so that they keep a sentence's intonation.
  const pendingTexts: string[] = [];
  async function speakPendingTexts(): Promise<void> {
    const text = pendingTexts.splice(0).join(' ');
    if (text && !signal.aborted) await speech.speak(text, options);
  }

  const pack = voice.recordedPack;
  for (const { text, clipKey } of utterance) {
    const clip = pack?.clips.find(({ key }) => key === clipKey);
    if (!pack || !clip) {
      pendingTexts.push(text);
      continue;
    }
    await speakPendingTexts();
    if (signal.aborted) return;
    await clips
      .play(getPackDirectory(pack.id), getClipFileName(clip))
      .catch(() => pendingTexts.push(text));
  }
  await speakPendingTexts();
}
