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

test.each([
  ['ios', 18, []],
  ['android', 32, []],
  ['android', 33, [['POST_NOTIFICATIONS']]],
])(
  'on %s %d an alert always sounds, and goes on the screen once that is locked',
  async (os, version, asked) => {
    const device = setUpPhone(os, version);
    const {phone} = require('../../src/devices/phone');
    const {Notices} = require('../../src/tasks/notices/Notices');
    const notices = new Notices(phone);
    phone.stayAwake();
    await device.advance(1);
    notices.notify('Low stock', 'Corn 111');
    await device.setAppState('background');
    notices.notify('Scale lost', 'Paused');
    expect(device).toMatchObject({
      asked,
      alarms: 2,
      notices: [['Scale lost', 'Paused']],
    });
  },
);
