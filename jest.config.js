import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// These ship JSX, Flow, TypeScript or ES modules. Each name is a prefix.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'entities',
  'uuid',
  'ofetch',
  '@open-draft',
  'rettime',
  'until-async',
];

function createProject(platform, { watchPlugins, ...preset }) {
  const transformer = ['<rootDir>/test/phone/support/transformer.js', { platform }];
  return {
    ...preset,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['<rootDir>/test/phone/*.test.ts?(x)'],
    transform: { ...preset.transform, '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')}|.*/node_modules/)`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // The first render of a file loads, and on a cold cache transforms, the whole app.
  testTimeout: 240_000,
  maxWorkers: '100%',
};
