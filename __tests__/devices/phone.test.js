import {setUpPhone} from './doubles/phone';

test('the phone stays awake until the last who asked lets go', () => {
  const {awake} = setUpPhone('android');
  const {phone} = require('../../src/devices/phone');
  const [first, second] = [phone.stayAwake(), phone.stayAwake()];
  first();
  first();
  expect(awake).toEqual([true]);
  second();
  expect(awake).toEqual([true, false]);
});

test('the app is in the foreground until it leaves the screen', async () => {
  const {setAppState} = setUpPhone('ios');
  const states = [];
  require('../../src/devices/phone').phone.watchForeground(foreground =>
    states.push(foreground),
  );
  for (const state of [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ]) {
    await setAppState(state);
  }
  expect(states).toEqual([true, false, true]);
});

test('monotonic time starts with the app and follows the native clock', async () => {
  const {advance} = setUpPhone('android');
  const {clock} = require('../../src/devices/clock');
  await advance(1500);
  expect(clock.monotonicMs()).toBe(1500);
});
