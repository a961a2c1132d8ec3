import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/test/**'];
const TEXT_PROP_NAMES = [
  'label',
  'title',
  'subtitle',
  'message',
  'caption',
  'detail',
  'hint',
  'note',
  'text',
  'placeholder',
  'aria-label',
  '\\w+(Label|Title|Message)',
  'accessibilityHint',
];
const getSourcePath = (name) => `./mobile/src/${name}`;

// A layer imports only the layers after it.
const LAYERS = ['navigation', 'features', 'queries', 'offline', 'api'];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePath(layer),
  from: LAYERS.slice(0, index + 1).map(getSourcePath),
}));
const presentationZone = {
  target: ['components', 'adapters', 'theme', 'i18n'].map(getSourcePath),
  from: ['navigation', 'features', 'queries', 'offline'].map(getSourcePath),
};
const featureZones = readdirSync(new URL('mobile/src/features', import.meta.url)).map((feature) => ({
  target: getSourcePath(`features/${feature}`),
  from: getSourcePath('features'),
  except: [`./${feature}`],
}));
const shippedCodeZones = [
  { target: ['./mobile', './functions'], from: ['./dev', './e2e', './mobile/test', './functions/test'] },
  { target: './functions/domain', from: ['./functions/src', './mobile'] },
];

export default [
  { ignores: ['.cache', '**/.expo', '**/dist', 'mobile/android', 'mobile/ios', 'test-results'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import/ignore': ['node_modules', '\\.(json|svg|png|ttf)$'],
      'import/resolver': { node: { preserveSymlinks: false } },
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/extensions': ['error', 'ignorePackages'],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
    },
  },
  {
    files: ['mobile/**/*.js', 'dev/index*.js', 'dev/web/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: '19.2' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['mobile/**/*.js', 'functions/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, presentationZone, ...featureZones, ...shippedCodeZones] },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.js', 'mobile/App.js'],
    ignores: [...TEST_FILES, 'mobile/src/api/**'],
    plugins: { i18next },
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['firebase/*'], paths: ['date-fns', { name: 'react-native', importNames: ['Alert', 'Modal'] }] },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: [...TEXT_PROP_NAMES, 'action'] },
          'object-properties': { include: TEXT_PROP_NAMES },
          callees: { include: ['showToast'] },
          words: { exclude: ['[^a-zA-Z]*'] },
        },
      ],
    },
  },
  {
    // Hermes lacks these, and Node and Chromium would hide it.
    files: ['mobile/**/*.js', 'functions/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'groupBy' },
        { property: 'formatRange' },
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
      ],
    },
  },
  {
    files: ['functions/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'firebase*', 'node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain reads no clock.',
        },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'The domain reads no clock.' },
        {
          selector: "MemberExpression[object.name='Math'][property.name='random']",
          message: 'The domain reads no random source.',
        },
      ],
    },
  },
  { files: ['mobile/**/*.test.js', 'mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['dev/index.web.js', 'dev/web/**', 'e2e/**', 'bench/**', 'functions/src/web/**/public/**'],
    languageOptions: { globals: globals.browser },
  },
];
