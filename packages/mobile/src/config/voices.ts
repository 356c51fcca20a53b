// The spoken languages and the built-in voices.

/** Each tag is a locale in which the routing engine has every instruction. */
export const VOICE_LANGUAGES = [
  { tag: 'en-US', name: 'English' },
  { tag: 'es-ES', name: 'Español' },
  { tag: 'pt-PT', name: 'Português' },
  { tag: 'fr-FR', name: 'Français' },
  { tag: 'de-DE', name: 'Deutsch' },
  { tag: 'it-IT', name: 'Italiano' },
  { tag: 'nl-NL', name: 'Nederlands' },
  { tag: 'sv-SE', name: 'Svenska' },
] as const;

export type VoiceLanguage = (typeof VOICE_LANGUAGES)[number]['tag'];

export const STANDARD_VOICE_PACK_ID = 'standard';

/** Text-to-speech with its own rate, pitch and lines. The id is a `voicePackId`. */
export const CHARACTER_VOICES = [
  { id: 'captain', rate: 0.92, pitch: 0.7 },
  { id: 'robot', rate: 1.08, pitch: 1.6 },
] as const;

export type CharacterId = (typeof CHARACTER_VOICES)[number]['id'];

/** Whether two BCP 47 tags name one language, in any accent. */
export function isSameLanguage(firstTag: string, secondTag: string): boolean {
  return firstTag.split('-')[0] === secondTag.split('-')[0];
}

/** The spoken language for any tag; English when there is none. */
export function findVoiceLanguage(languageTag: string): VoiceLanguage {
  const language = VOICE_LANGUAGES.find(({ tag }) =>
    isSameLanguage(tag, languageTag)
  );
  return language?.tag ?? 'en-US';
}
