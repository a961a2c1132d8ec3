import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@cupside/domain';
import { getTranslator } from '../../../functions/src/i18n/getTranslator.js';
import { i18n } from './i18n.js';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const SOURCE_DIRECTORIES = ['mobile/src', 'functions/domain', 'functions/src'];
const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
const TEMPLATE_EXPRESSION = /\$\{[^}]*\}/g;
const CODES_WITHOUT_WORDING = [
  // Worded by their `rule` and `limitName` values.
  'invalid-params',
  'limit-exceeded',
  // Opens the name step of sign-in.
  'names-required',
  // Reach only the moderation console and the operator's script.
  'already-handled',
  'user-not-found',
];

const sourceCode = SOURCE_DIRECTORIES.flatMap((directory) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map((file) => readFileSync(path.join(ROOT_DIRECTORY, directory, file), 'utf8')),
).join('\n');

const listUnique = (values) => [...new Set(values)].sort();
const listCaptures = (pattern) => listUnique([...sourceCode.matchAll(pattern)].map((match) => match[1]));

function flattenTexts(section, prefix = '') {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** The app's and the server's texts in `language`, by key. */
function readTexts(language) {
  const { t } = getTranslator(language);
  const options = { returnObjects: true, skipInterpolation: true, fallbackLng: false };
  return new Map([
    ...flattenTexts(i18n.getResourceBundle(language, 'translation')),
    ...flattenTexts({ landingPage: t('landingPage', options), signInMail: t('signInMail', options) }),
  ]);
}

const englishTexts = readTexts(DEFAULT_LANGUAGE);

/** i18next shows English for a missing plural form, so each language needs all of its own. */
function listExpectedKeys(language) {
  return [...englishTexts.keys()].flatMap((key) => {
    if (!PLURAL_SUFFIX.test(key)) return [key];
    const type = key.includes('_ordinal_') ? 'ordinal' : 'cardinal';
    const { pluralCategories } = new Intl.PluralRules(language, { type }).resolvedOptions();
    return pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`));
  });
}

const listPlaceholders = (text) => listUnique(text.match(/{{\w+}}|<\/?\w+>/g) ?? []).join(' ');

describe.each(LANGUAGES)('%s', (language) => {
  const texts = readTexts(language);
  const expectedKeys = new Set(listExpectedKeys(language));

  test('has every key and plural form', () => {
    expect([...expectedKeys].filter((key) => !texts.has(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect([...texts.keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatchedKeys = [...texts.keys()].filter((key) => {
      const englishText = englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return englishText && listPlaceholders(texts.get(key)) !== listPlaceholders(englishText);
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

describe('the source code', () => {
  // Code names a key without its plural or context suffix.
  const baseKeys = listUnique([...englishTexts.keys()].map((key) => key.split('_')[0]));
  const toPatternSource = (literal) =>
    literal.replace(TEMPLATE_EXPRESSION, '*').replaceAll('.', '\\.').replaceAll('*', '[\\w-]+');

  test('uses only keys that exist', () => {
    const keyLiterals = listCaptures(/(?:\bt\(\s*|\bkey: |i18nKey=)['"`](\w+\.(?:[\w.-]|\$\{[^}]*\})+)['"`]/g);

    const missingKeys = keyLiterals.filter((literal) => {
      const pattern = new RegExp(`^${toPatternSource(literal)}$`);
      return !baseKeys.some((key) => pattern.test(key));
    });

    expect(missingKeys).toEqual([]);
  });

  // An expression in a template literal matches any name, so a key under one counts as used.
  test('uses every key', () => {
    const literals = listCaptures(/['"`](\w+\.(?:[\w.-]|\$\{[^}]*\})+)['"`]/g);
    const suffixes = listCaptures(/(?:\bt\(\s*|\bkey: )`\$\{[^}]*\}(\.[^`]+)`/g);
    const [literalSource, suffixSource] = [literals, suffixes].map((list) => list.map(toPatternSource).join('|'));
    // `describeNotification` names its keys relative to their section.
    const usedKeyPattern = new RegExp(`^(notificationText\\.)?(${literalSource})(${suffixSource})?$`);

    expect(baseKeys.filter((key) => !usedKeyPattern.test(key))).toEqual([]);
  });

  test('throws only error codes that have a wording', () => {
    const errorCodes = listCaptures(/(?:DomainError|createCodeError)\(\s*'([\w-]+)'/g);

    const unwordedCodes = errorCodes.filter(
      (code) => !CODES_WITHOUT_WORDING.includes(code) && !baseKeys.includes(`errors.${code}`),
    );

    expect(unwordedCodes).toEqual([]);
  });
});
