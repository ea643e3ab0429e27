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

// Each export of react-native is a getter that calls Jest's slow `require`, so remember what it gives.
const reactNative = require('react-native');
for (const [name, {get}] of Object.entries(
  Object.getOwnPropertyDescriptors(reactNative),
)) {
  let value;
  if (get) {
    Object.defineProperty(reactNative, name, {get: () => (value ??= get())});
  }
}
