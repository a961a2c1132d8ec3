import { DEFAULT_LANGUAGE, selectLanguage } from '@cupside/domain';
import { createInstance } from 'i18next';
import { en } from './en.js';
import { es } from './es.js';
import { it } from './it.js';

const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, es: { translation: es }, it: { translation: it } },
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // Translations are plain text. Code that puts one into HTML escapes it.
  interpolation: { escapeValue: false },
});

/** Returns `{ t, language }` for the first translated language among `languageTags`, which are BCP 47 tags. */
export function getTranslator(...languageTags) {
  const language = selectLanguage(languageTags);
  return { t: i18n.getFixedT(language), language };
}
