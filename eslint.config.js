import { readdirSync } from 'node:fs';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

function listFeatures(featuresDirectory) {
  return readdirSync(new URL(featuresDirectory, import.meta.url));
}

/** Of `featuresDirectory`, `target` may import only each feature's index and `allowedPaths`. */
function createIndexZone(target, featuresDirectory, allowedPaths = []) {
  const indexPaths = listFeatures(featuresDirectory).map((feature) => `./${feature}/index.ts`);
  return {
    target,
    from: featuresDirectory,
    except: [...allowedPaths, ...indexPaths],
    message: 'Import a feature only through its index.',
  };
}

function createFeatureZones(featuresDirectory) {
  return listFeatures(featuresDirectory).map((feature) =>
    createIndexZone(`${featuresDirectory}/${feature}`, featuresDirectory, [`./${feature}`]),
  );
}

const SYNC_ENGINE_MESSAGE = 'The sync engine also runs in Node, without React.';

const importZones = [
  { target: './packages/core', from: './apps', message: 'Core imports nothing of ours.' },
  { target: './apps/server', from: './apps/mobile', message: 'Share code through core.' },
  { target: './apps/mobile', from: './apps/server', message: 'Share code through core.' },
  {
    target: ['./packages', './apps'],
    from: ['./dev', './test', './bench'],
    message: 'Product code never imports stand-ins or test support.',
  },
  {
    target: './apps/server/src/platform',
    from: './apps/server/src/features',
    message: 'The platform does not depend on features.',
  },
  {
    target: ['./apps/mobile/src/platform', './apps/mobile/src/sync', './apps/mobile/src/ui'],
    from: ['./apps/mobile/src/features', './apps/mobile/src/app'],
    message: 'Shared layers do not depend on features or routes.',
  },
  {
    target: './apps/mobile/src/features',
    from: './apps/mobile/src/app',
    message: 'Features do not depend on routes.',
  },
  {
    target: './apps/mobile/src/sync',
    from: ['./apps/mobile/src/platform', './apps/mobile/src/ui'],
    message: SYNC_ENGINE_MESSAGE,
  },
  createIndexZone('./apps', './packages/core/src'),
  createIndexZone(['./apps/server/*.ts', './apps/server/src/*.ts'], './apps/server/src/features'),
  createIndexZone('./apps/mobile/src/app', './apps/mobile/src/features'),
  ...createFeatureZones('./apps/server/src/features'),
  ...createFeatureZones('./apps/mobile/src/features'),
  ...createFeatureZones('./packages/core/src'),
];

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, may not implement this.';
const MISSING_INTL_CLASSES = [
  'RelativeTimeFormat',
  'PluralRules',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'Segmenter',
  'supportedValuesOf',
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'apps/mobile/{android,ios}/',
    'test-results/',
  ]),
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './dev/mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'dev/mobile*/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Product code has no development branch.' },
        { name: 'Buffer', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CLASSES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Promise', property: 'withResolvers', message: HERMES_MESSAGE },
        { object: 'AbortSignal', message: HERMES_MESSAGE },
        { object: 'Alert', message: 'Alert does nothing in a browser. Use the Dialog primitive.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.pattern=/\\\\[pP]\\{/]', message: HERMES_MESSAGE },
      ],
      'import-x/no-nodejs-modules': 'error',
    },
  },
  {
    files: ['{apps,packages}/*/src/**'],
    rules: { 'import-x/no-extraneous-dependencies': 'error' },
  },
  {
    files: ['apps/mobile/src/sync/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo)',
              message: SYNC_ENGINE_MESSAGE,
            },
          ],
        },
      ],
    },
  },
);
