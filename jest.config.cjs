// Runs the production entry and the real adapters under the Android preset. Vitest runs everything else.
module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test/native'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/libraryMocks.ts'],
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { presets: [require.resolve('expo/internal/babel-preset')] }],
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@?expo|@react-navigation|@ui-kitten|@gorhom|@fortawesome|@?firebase|@bugsnag|p-limit|p-timeout|yocto-queue|react-error-boundary|standard-navigation)',
  ],
  // Libraries print deprecation warnings at every boot.
  silent: true,
  testTimeout: 180_000,
};
