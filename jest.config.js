const UI_FOLDERS = '(screens|components|contexts|devices|acceptance)';
const UNCOMPILED_PACKAGES =
  '(jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation|@dr.pogodin';

const shared = {
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.js'],
  transform: {
    '\\.(js|ts|tsx)$': [
      'babel-jest',
      // Jest runs CommonJS, so a lazy import() has to become a require().
      {plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/afterEachTest.js'],
};

module.exports = {
  // A whole-app test can take this long on a slow machine with an empty Babel cache.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testPathIgnorePatterns: [`/__tests__/${UI_FOLDERS}/`],
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [`**/__tests__/${UI_FOLDERS}/**/*.test.js`],
      transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES})/)`],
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
