import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@cupside/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en/index.js';
import { es } from './es/index.js';
import { it } from './it/index.js';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es }, it: { translation: it } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
