export const DEFAULT_LANGUAGE = 'en';

/** The ISO 639-1 codes of the languages that the app and the server are translated into. */
export const LANGUAGES = [DEFAULT_LANGUAGE, 'es', 'it'];

/** The first translated language among `languageTags`, which are BCP 47 tags in order of preference. */
export function selectLanguage(languageTags) {
  const languageCodes = languageTags.map((languageTag) => languageTag?.split('-')[0]);
  return languageCodes.find((languageCode) => LANGUAGES.includes(languageCode)) ?? DEFAULT_LANGUAGE;
}
