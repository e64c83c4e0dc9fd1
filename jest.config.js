const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Packages that publish ES modules or JSX and therefore need Babel.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'immer',
  '@reduxjs',
  'react-redux',
  'react-router-native',
  'lucide-react-native',
];

const sharedOptions = {
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['/dist/'],
  // A global lookup crosses the test sandbox, which slows the signal loops several times.
  sandboxInjectedGlobals: ['Math'],
};

function createPlatformProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPlatform.js'],
    testMatch: [
      '<rootDir>/tests/acceptance/**/*.test.js',
      '<rootDir>/src/{components,hooks,utils/device}/**/*.test.js',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/tests/support/setupFastCheck.js'],
      testMatch: ['<rootDir>/{src/utils,dev,scripts,plugins}/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '/src/utils/device/'],
    },
    createPlatformProject('ios', getIOSPreset()),
    createPlatformProject('android', getAndroidPreset()),
  ],
};
