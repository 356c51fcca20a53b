// The i18next instance. Its language is a full locale, such as `es-UY`, which
// also formats dates, numbers and money.

import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Preferences } from '../services/api.generated';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<string, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
};

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so they need no HTML escaping.
  interpolation: { escapeValue: false },
});

/** Keeps the device's region when its language is the one in use. */
export function resolveLocale(
  setting: Preferences['language'],
  deviceLanguageTag: string
): string {
  const [deviceLanguage = 'en'] = deviceLanguageTag.split('-');
  if (setting === 'system') {
    return deviceLanguage in resources ? deviceLanguageTag : 'en';
  }
  return setting === deviceLanguage ? deviceLanguageTag : setting;
}
