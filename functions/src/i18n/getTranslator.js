import { createInstance } from 'i18next';
import { en } from './en.js';

const DEFAULT_LANGUAGE = 'en';
const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en } },
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // Translations are plain text. Code that puts one into HTML escapes it.
  interpolation: { escapeValue: false },
});

/** Returns `{ t, language }` for the closest translated language to `requestedLanguage`, a BCP 47 tag. */
export function getTranslator(requestedLanguage) {
  const candidates = [requestedLanguage, requestedLanguage?.split('-')[0]];
  const language =
    candidates.find((candidate) => candidate && i18n.hasResourceBundle(candidate, 'translation')) ?? DEFAULT_LANGUAGE;
  return { t: i18n.getFixedT(language), language };
}
