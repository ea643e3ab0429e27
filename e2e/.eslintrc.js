module.exports = {
  env: {node: true},
  parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
};
