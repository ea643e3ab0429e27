import {settle, setUpPhone} from './doubles/phone';

const realFetch = global.fetch;
afterEach(() => Object.assign(global, {fetch: realFetch, __DEV__: true}));

/** The library's own JavaScript on a double of its iOS half, which does not know whether the internet is reachable. */
function setUp() {
  const phone = setUpPhone('ios');
  const link = {type: 'wifi', isConnected: true};
  global.fetch = jest.fn(async () => 'reply');
  phone.NativeModules.RNCNetInfo = {
    addListener() {},
    removeListeners() {},
    configure() {},
    getCurrentState: async () => ({...link}),
  };
  return {phone, link, network: require('../../src/devices/network').network};
}

test('changes are reported once each, one missed in the background too, and no outside address is polled', async () => {
  const {phone, link, network} = setUp();
  const states = [];
  const stop = network.watchOnline(online => states.push(online));
  await settle();
  phone.emit('netInfo.networkStatusDidChange', {
    type: 'unknown',
    isConnected: null,
  });
  link.isConnected = false;
  await phone.setAppState('active');
  stop();
  expect(states).toEqual([true, false]);
  expect(global.fetch).not.toHaveBeenCalled();
});

test('a release build sends nothing over plain http, and signing in says why', async () => {
  global.__DEV__ = false;
  const {network} = setUp();
  const {requestSignIn} = require('../../src/tasks/account/auth');
  await expect(
    requestSignIn(network, 'login', {serverUrl: 'http://farm.example'}),
  ).rejects.toThrow('must begin with https://');
  expect(global.fetch).not.toHaveBeenCalled();
  expect(await network.fetch('https://farm.example/health')).toBe('reply');
});
