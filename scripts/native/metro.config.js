// The app's own, but that the second platform reuses what the first has compiled.
module.exports = {
  ...require('../../metro.config'),
  transformerPath: require.resolve('./compileOnce'),
  // Each further worker would have to warm Babel up again.
  maxWorkers: 1,
};
