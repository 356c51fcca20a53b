// Names a spoken language in that language.

import { isSameLanguage, VOICE_LANGUAGES } from '../config/voices';

export function getVoiceLanguageName(languageTag: string): string {
  return (
    VOICE_LANGUAGES.find(({ tag }) => isSameLanguage(tag, languageTag))?.name ??
    languageTag
  );
}
