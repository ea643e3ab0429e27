const UI_FOLDERS = '(screens|components|contexts|devices|acceptance)';
/** These ship as ES modules or Flow, so they have to be compiled too. */
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  'standard-navigation',
].join('|');

const shared = {
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.js'],
  transform: {'\\.(js|ts|tsx)$': '<rootDir>/__tests__/support/transform.js'},
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES})/)`],
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/sharedLibraries.js',
    '<rootDir>/__tests__/support/afterEachTest.js',
  ],
};

module.exports = {
  // A whole-app test can take this long on a slow machine with an empty cache.
  testTimeout: 120_000,
  testSequencer: '<rootDir>/__tests__/support/sequencer.js',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testPathIgnorePatterns: [`/__tests__/${UI_FOLDERS}/`],
    },
    {
      ...shared,
      displayName: 'app',
      // The preset's own environment sets these, and nothing else.
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      preset: '@react-native/jest-preset',
      testMatch: [`**/__tests__/${UI_FOLDERS}/**/*.test.js`],
      moduleNameMapper: {
        '^@react-native-vector-icons/material-design-icons$':
          '<rootDir>/src/components/Icon.tsx',
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/__tests__/support/nativeMocks.js',
      ],
    },
  ],
};
