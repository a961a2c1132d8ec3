import { selectLanguage } from '@cupside/domain';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n } from './i18n.js';

/** Keeps `i18n` in `languageSetting`, which is one of `LANGUAGES`, or `system` for the phone's language. */
export function useAppLanguage(languageSetting) {
  const phoneLanguage = selectLanguage(useLocales().map(({ languageTag }) => languageTag));
  const language = languageSetting === 'system' ? phoneLanguage : languageSetting;
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
}
