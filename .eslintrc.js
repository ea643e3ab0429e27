const TOOLING = ['**/server/**', '**/demo/**', '**/cli/**'];
const DEVICES = ['**/devices/**'];
const UI = ['**/screens/**', '**/components/**', '**/contexts/**'];

const forbid = (files, group) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns: [{group}]}]},
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', '/coverage', '!.ci'],
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  // A later entry replaces an earlier one, so each layer lists all that it may not import.
  overrides: [
    forbid(['src/**'], [...TOOLING, ...DEVICES]),
    forbid(['src/components/**'], [...TOOLING, ...DEVICES, '**/screens/**']),
    forbid(
      ['src/contexts/**'],
      [...TOOLING, ...DEVICES, '**/screens/**', '**/components/**'],
    ),
    forbid(['src/devices/**'], [...TOOLING, ...UI, '**/tasks/**']),
    forbid(['src/tasks/**'], [...TOOLING, ...DEVICES, ...UI, 'react-native']),
    forbid(['src/database/**'], [...TOOLING, ...DEVICES, ...UI, '**/tasks/**']),
    {
      files: ['src/core/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'ImportDeclaration[source.value=/^(?!date-fns\\u002F)[^.]|(database|tasks|devices|contexts|components|screens|server|demo|cli)\\u002F/]',
            message: 'core imports only itself and date-fns.',
          },
        ],
        'no-restricted-properties': [
          'error',
          {
            object: 'Date',
            property: 'now',
            message: 'Take time as an argument.',
          },
          {
            object: 'Math',
            property: 'random',
            message: 'Take ids as arguments.',
          },
        ],
      },
    },
    forbid(['server/**'], ['**/src/*', '!**/src/core', '**/demo/**']),
    {files: ['__tests__/**'], env: {jest: true, node: true}},
    {files: ['demo/**', 'e2e/**', 'bench/**'], env: {browser: true}},
    {files: ['e2e/**'], env: {node: true}},
    // None of it is Flow, so it needs no Babel, which is slow.
    {
      files: ['*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest'},
    },
  ],
};
