const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

process.env.TZ = 'Europe/Zurich';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const commonConfig = {
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createScreenProject(platform, preset) {
  const {
    '\\.[jt]sx?$': [transformer, { caller }],
    ...assetTransforms
  } = preset.transform;
  const { watchPlugins: _watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    ...commonConfig,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...commonConfig.moduleNameMapper },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    transform: {
      // As in Metro, React Compiler runs on the app's code but not on its dependencies.
      '/node_modules/.+\\.m?[jt]sx?$': [transformer, { caller }],
      '\\.tsx?$': [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
      ...assetTransforms,
    },
  };
}

module.exports = {
  // With a cold cache, the first screen test of a file transforms the whole app.
  testTimeout: 300_000,
  maxWorkers: Math.min(availableParallelism(), 8),
  workerIdleMemoryLimit: '2GB',
  projects: [
    { ...commonConfig, displayName: 'node', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
  ],
};
