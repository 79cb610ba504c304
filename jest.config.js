const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

// A zone with daylight saving and a negative offset exposes code that confuses local days with UTC days.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: {'\\.jsx?$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', './__tests__/support/omitLibraryWarning.js'],
  // The first screen test of a run without a cache transpiles React Native.
  testTimeout: 120000,
};
