import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectLanguage } from './languages.js';

test('a regional tag selects its language', () => {
  assert.equal(selectLanguage(['es-MX']), 'es');
});

test('an untranslated language is skipped for the next preference', () => {
  assert.equal(selectLanguage(['ca-ES', 'it-IT', 'en-GB']), 'it');
});

test('English is selected when no preference is translated', () => {
  assert.equal(selectLanguage(['zu-ZA', undefined]), 'en');
});
