jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React asks for the time and a stack with every element. The preset's mock would keep each call, and Jest's stacks are 100 deep.
performance.now = Date.now;
Error.stackTraceLimit = 10;
