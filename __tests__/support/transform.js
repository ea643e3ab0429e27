// esbuild compiles many times faster than Babel, and leaves syntax that Node runs faster than Babel's stand-ins.
const {createTransformer} = require('babel-jest');
const {transformSync} = require('esbuild');

/** Only Babel reads Flow, and moves a `jest.mock` above the imports. */
const NEEDS_BABEL = /@flow\b|^(import|export) type |\bjest\.mock\(/m;

const babel = createTransformer({
  configFile: false,
  comments: false,
  plugins: [
    ['babel-plugin-syntax-hermes-parser', {reactRuntimeTarget: '19'}],
    'babel-plugin-transform-flow-enums',
    '@babel/plugin-transform-flow-strip-types',
    ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
    '@babel/plugin-transform-modules-commonjs',
  ],
});

exports.process = (source, path, options) =>
  NEEDS_BABEL.test(source) && path.endsWith('.js')
    ? babel.process(source, path, options)
    : transformSync(source, {
        loader: path.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        // Jest runs CommonJS, so a lazy import() has to become a require().
        supported: {'dynamic-import': false},
        sourcemap: 'external',
        sourcefile: path,
      });
