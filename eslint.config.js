const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  'expo-asset',
  'expo-audio',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-print',
  'expo-sensors',
  'expo-sharing',
];

const deviceModulePattern = {
  group: DEVICE_MODULES,
  message: 'Import device modules only in src/utils/device and pass them in as services.',
};
const reactPattern = {
  group: ['react', 'react-*'],
  message: 'This directory is pure and imports neither React nor React Native.',
};

// Node has these methods and Hermes does not, so no test would catch a call.
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement this method.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'plugins/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'tests/support/**', 'tests/acceptance/**', 'tests/randomWalk/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['tests/e2e/**'], languageOptions: { globals: { hushgrade: 'readonly' } } },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-imports': ['error', { patterns: [deviceModulePattern] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src/utils', from: ['./src/hooks', './src/components'] },
            { target: './src/hooks', from: './src/components' },
            { target: ['./src', './index.js'], from: ['./dev', './scripts', './tests'] },
            { target: ['./src/components', './src/hooks'], from: './src/utils/device' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/utils/{acoustics,charts,dsp,export,geometry,soundMap,wording}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [deviceModulePattern, reactPattern] }],
    },
  },
  { files: ['src/utils/device/**'], rules: { 'no-restricted-imports': 'off' } },
]);
