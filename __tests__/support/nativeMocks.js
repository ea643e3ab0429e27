jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React asks for the time with every element, and the preset's mock would keep each call.
performance.now = Date.now;
// It also takes a stack trace for each, for its warnings, until this count passes a limit.
Object.defineProperty(
  require('react')
    .__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  {get: () => Infinity, set() {}},
);
