// The app's own phrases in each spoken language. Maneuver instructions come from
// the server.

import { findVoiceLanguage, type VoiceLanguage } from '../../config/voices';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import nl from './nl.json';
import pt from './pt.json';
import sv from './sv.json';

export type Phrases = typeof en;

const PHRASES: Record<VoiceLanguage, Phrases> = {
  'en-US': en,
  'es-ES': es,
  'pt-PT': pt,
  'fr-FR': fr,
  'de-DE': de,
  'it-IT': it,
  'nl-NL': nl,
  'sv-SE': sv,
};

export const getPhrases = (languageTag: string): Phrases =>
  PHRASES[findVoiceLanguage(languageTag)];
