const vm = require('node:vm');
const {TestEnvironment} = require('jest-environment-node');

module.exports = class extends TestEnvironment {
  constructor(...args) {
    // Jest's usual global object calls into C++ for each `Math` or `Date`, which takes 100 times as long.
    const {createContext} = vm;
    vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
    super(...args);
    vm.createContext = createContext;
    this.global.requireOnce = require;
  }
};
