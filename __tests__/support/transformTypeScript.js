// esbuild compiles faster than Babel, and leaves syntax that Node runs faster than Babel's stand-ins.
const {transformSync} = require('esbuild');

module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('x') ? 'tsx' : 'ts',
      format: 'cjs',
      jsx: 'automatic',
      // Jest runs CommonJS, so a lazy import() has to become a require().
      supported: {'dynamic-import': false},
      sourcemap: 'external',
      sourcefile: path,
    }),
};
