import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const devImports = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const firebaseImports = {
  regex: '^@?firebase',
  message: 'In the app, only src/services/ imports Firebase.',
};
const reactImports = {regex: '^react', message: 'domain/ must not import React.'};
const nativeImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    'react-native-bootsplash',
    'react-native-keychain',
    'react-native-pdf',
    'react-native-share',
    'react-native-webview',
    '**/platform/native/**',
  ],
  message: 'Only src/platform/native/ imports a native-only library.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns: [devImports, ...patterns]}]},
  };
}

const message = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({name, message})),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({property, message})),
    ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map(property => ({
      object: 'Intl',
      property,
      message,
    })),
    {object: 'AbortSignal', property: 'timeout', message},
  ],
  'no-restricted-syntax': [
    'error',
    {selector: 'Property[key.name=/^(signDisplay|notation)$/]', message},
  ],
};

export default defineConfig(
  globalIgnores(['android', 'ios', '**/lib', 'build', '.tmp', 'screenshots']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['**/*.{js,mjs}', 'test/**'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: ['src/**', 'dev/preview/**'], extends: [reactHooks.configs.flat.recommended]},
  {files: ['src/**', 'domain/**'], rules: hermesRules},
  restrictImports(['index.js', 'functions/**'], []),
  restrictImports(['domain/**'], [firebaseImports, reactImports]),
  restrictImports(['src/**'], [firebaseImports, nativeImports]),
  restrictImports(['src/services/**'], [nativeImports]),
  restrictImports(['src/platform/native/**'], [firebaseImports]),
);
