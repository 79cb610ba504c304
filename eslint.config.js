const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  'react-native-android-widget',
  'react-native-ble-plx',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-permissions',
  'react-native-webview',
];

const DEV_CODE = {group: ['**/dev/**', '**/__tests__/**'], message: 'Release code must not import dev/ or __tests__/.'};
const NATIVE_CODE = {
  group: ['**/nativeWrapper/**', ...NATIVE_LIBRARIES],
  message:
    'Use the injected services: only index.js imports src/nativeWrapper, and only that imports native libraries.',
};
const UI_CODE = {
  group: ['react', 'react-redux', 'react-native*', '@react-native*', '@react-navigation/*', '**/views/**'],
  message: 'This directory runs in a headless task and under Node, so it must not import React Native or a view.',
};

const forbidDirectories = directoryNames => ({
  group: directoryNames.map(directoryName => `**/${directoryName}/**`),
  message: 'This import reverses the direction described in docs/architecture.md.',
});

const restrictImports = (files, patterns) => ({files, rules: {'no-restricted-imports': ['error', {patterns}]}});

const HEADLESS_PATTERNS = [DEV_CODE, NATIVE_CODE, UI_CODE];

module.exports = [
  {ignores: ['build/', 'android/', 'coverage/']},
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {globals: {globalThis: 'readonly'}},
    rules: {'no-undef': 'error', 'no-unused-vars': ['error', {ignoreRestSiblings: true}]},
  },
  {
    files: ['src/protocols/**', 'dev/encoders/**'],
    rules: {'no-bitwise': 'off'},
  },
  {
    files: ['__tests__/**', 'dev/**', 'scripts/**', '*.config.js'],
    languageOptions: {globals: {Buffer: 'readonly', __dirname: 'readonly', performance: 'readonly'}},
  },
  {
    files: ['__tests__/**/*.{js,jsx}'],
    languageOptions: {
      globals: Object.fromEntries(
        ['afterAll', 'afterEach', 'beforeAll', 'beforeEach', 'describe', 'expect', 'jest', 'test'].map(name => [
          name,
          'readonly',
        ]),
      ),
    },
  },
  restrictImports(['App.jsx', 'src/**'], [DEV_CODE, NATIVE_CODE]),
  restrictImports(['index.js', 'src/nativeWrapper/**'], [DEV_CODE]),
  restrictImports(['src/views/**'], [DEV_CODE, NATIVE_CODE, forbidDirectories(['monitor', 'storage'])]),
  restrictImports(['src/createRuntime.js', 'src/monitor/**'], HEADLESS_PATTERNS),
  restrictImports(['src/redux/**'], [...HEADLESS_PATTERNS, forbidDirectories(['monitor'])]),
  restrictImports(['src/storage/**', 'src/text/**'], [...HEADLESS_PATTERNS, forbidDirectories(['monitor', 'redux'])]),
  restrictImports(
    ['src/protocols/**', 'src/rules/**'],
    [...HEADLESS_PATTERNS, forbidDirectories(['assets', 'layouts', 'monitor', 'redux', 'storage', 'text'])],
  ),
];
