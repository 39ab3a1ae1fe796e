const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];
const PRODUCT = [
  'apps/*/{src,app}/**/*.{ts,tsx}',
  'apps/mobile/index.tsx',
  'packages/*/src/**/*.ts',
];
const MOBILE = 'apps/mobile/src';

const NO_TOOLING = { regex: '(^|/)(dev|test)(/|$)', message: 'Product code ships without these.' };
const NO_OTHER_APP = {
  regex: '^@rackside/(api|mobile)|/(api|mobile)/src/',
  message: 'The apps share only the domain.',
};

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [NO_TOOLING, NO_OTHER_APP, ...patterns] }],
  },
});

const NO_SCREENS = { regex: '^@/screens/', message: 'Only a route imports a screen.' };
const NO_STORAGE_OR_HTTP = {
  regex: '^(@/(data|sync)(/|$)|axios$|idb-keyval$|@react-native-async-storage/)',
  allowTypeImports: true,
  message: 'Views reach storage and the server through hooks.',
};

const NOT_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((use) => ({ ...use, message: 'The phones’ JavaScript engine lacks it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'artifacts/']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    // The type checker covers these, in a fraction of the time.
    rules: { 'import/namespace': 'off', 'import/named': 'off', 'import/default': 'off' },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: PRODUCT,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: [`${MOBILE}/**`, 'packages/*/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  forbid(PRODUCT),
  forbid(['packages/*/src/**'], {
    regex: '^(?!\\.|zod$|@rackside/domain/)',
    message: 'Shared rules import no React, Node or I/O.',
  }),
  forbid([`${MOBILE}/**`], NO_SCREENS),
  forbid([`${MOBILE}/{data,sync,services}/**`], NO_SCREENS, {
    regex: '^@/(hooks|components)/',
    message: 'Imports go from views down to data, never up.',
  }),
  forbid([`${MOBILE}/{screens,components}/**`], NO_SCREENS, NO_STORAGE_OR_HTTP),
  forbid([`${MOBILE}/screens/*/*`], NO_SCREENS, NO_STORAGE_OR_HTTP, {
    regex: '^\\.\\./',
    message: 'A screen never imports another. Shared views go in components.',
  }),
  forbid(['apps/mobile/app/**'], NO_STORAGE_OR_HTTP),
  forbid(['apps/api/src/**/*.routes.ts'], {
    regex: '\\.repository$',
    message: 'Routes reach the database through a service.',
  }),
  forbid(['apps/api/src/**/*.repository.ts'], {
    regex: '\\.(service|routes)$',
    message: 'Imports go from routes down to repositories.',
  }),
]);
