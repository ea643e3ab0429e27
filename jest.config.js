const UI_FOLDERS = '(screens|components|contexts|devices|acceptance)';
/** These ship as ES modules or Flow, so Babel has to compile them too. */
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
  transform: {
    '^(?!.*/node_modules/).*\\.tsx?$':
      '<rootDir>/__tests__/support/transformTypeScript.js',
    '\\.(js|ts|tsx)$': [
      'babel-jest',
      // Jest runs CommonJS, so a lazy import() has to become a require().
      {plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES})/)`],
  // Each look-up of a global crosses Jest's sandbox, which doubles the time of a simulated day.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array', 'Symbol'],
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
