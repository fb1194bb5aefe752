const { dirname, join } = require('node:path');

const lucide = dirname(require.resolve('lucide-react-native'));

// Packages published as ES modules or TypeScript only.
const untranspiled = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@formatjs',
  '@lingui',
  '@messageformat',
  '@shopify/flash-list',
  'uuid',
  'country-to-currency',
  'p-limit',
  'p-retry',
  'yocto-queue',
  'is-network-error',
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.native.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro takes its source, which is the part that is patched.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
      '^lucide-react-native/icons/(.*)$': join(lucide, 'icons/$1.js'),
    },
    setupFiles: ['<rootDir>/src/testing/native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

// The first test of a run waits for the whole app to be compiled.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
