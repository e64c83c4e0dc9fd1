const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SOURCE_PATTERN = '\\.[jt]sx?$';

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
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    // React's renderer is already compiled, and takes Babel several seconds.
    '/react-native/Libraries/Renderer/implementations/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  // A global lookup crosses the test sandbox, which slows the signal loops several times.
  sandboxInjectedGlobals: ['Math'],
};

// The syntax is lowered only as far as for the phone's Hermes, which is also quicker to run.
function createTransform(platform) {
  return ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }];
}

function createPlatformProject(platform, { watchPlugins, ...preset }) {
  const transform = createTransform(platform);
  return {
    ...preset,
    ...sharedOptions,
    displayName: platform,
    transform: { ...preset.transform, [SOURCE_PATTERN]: transform, '\\.mjs$': transform },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPlatform.js'],
    testMatch: [
      '<rootDir>/tests/acceptance/**/*.test.js',
      '<rootDir>/src/{components,hooks,utils/device}/**/*.test.js',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  // Jest's default leaves one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testEnvironment: 'node',
      transform: { [SOURCE_PATTERN]: createTransform('ios') },
      setupFiles: ['<rootDir>/tests/support/setupFastCheck.js'],
      testMatch: ['<rootDir>/{src/utils,dev,scripts,plugins}/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '/src/utils/device/'],
    },
    createPlatformProject('ios', getIOSPreset()),
    createPlatformProject('android', getAndroidPreset()),
  ],
};
