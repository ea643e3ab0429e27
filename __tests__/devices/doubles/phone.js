const ANDROID = 'android.permission.';
const realSetImmediate = require('node:timers').setImmediate;

/** Lets promises and native replies run. */
export const settle = () => new Promise(resolve => realSetImmediate(resolve));

/**
 * A fresh React Native on a phone of this kind, with the app's own native module. Its time moves
 * only by `advance`, and JavaScript's timers never do, as behind a locked Android screen.
 */
export function setUpPhone(os, apiLevel = 34) {
  jest.resetModules();
  const {
    AppState,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    PermissionsAndroid,
    Platform,
  } = require('react-native');
  Object.defineProperties(Platform, {
    OS: {value: os},
    Version: {value: apiLevel},
  });

  let timers = [];
  let dialogOpen = false;
  const appStateListeners = new Set();
  const phone = {
    nowMs: 5_000_000,
    awake: [],
    alarms: 0,
    notices: [],
    granted: new Set(),
    asked: [],
    /** The user's answer to a permission dialog. */
    allows: () => true,
    Linking,
    NativeModules,
    emit: (name, body) => DeviceEventEmitter.emit(name, body),
    at: (delayMs, run) => timers.push({atMs: phone.nowMs + delayMs, run}),
    async advance(ms) {
      const endMs = phone.nowMs + ms;
      await settle();
      while (timers.sort((a, b) => a.atMs - b.atMs)[0]?.atMs <= endMs) {
        phone.nowMs = timers[0].atMs;
        const {run} = timers[0];
        timers = timers.slice(1);
        run();
        await settle();
      }
      phone.nowMs = endMs;
    },
    async setAppState(state) {
      AppState.currentState = state;
      [...appStateListeners].forEach(listener => listener(state));
      await settle();
    },
  };

  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  };
  PermissionsAndroid.check = async name =>
    phone.granted.has(name.replace(ANDROID, ''));
  PermissionsAndroid.requestMultiple = async names => {
    const lacking = names
      .map(name => name.replace(ANDROID, ''))
      .filter(name => !phone.granted.has(name));
    // Android turns down, unseen, a request made under another's dialog.
    if (lacking.length > 0 && !dialogOpen) {
      dialogOpen = true;
      phone.asked.push(lacking);
      await new Promise(resolve => phone.at(0, resolve));
      lacking.filter(phone.allows).forEach(name => phone.granted.add(name));
      dialogOpen = false;
    }
  };
  NativeModules.PlanterPhone = {
    setAwake: awake => phone.awake.push(awake),
    soundAlarm: () => phone.alarms++,
    postNotice: (title, body) => {
      const allowed =
        os === 'ios'
          ? phone.awake.includes(true)
          : apiLevel < 33 || phone.granted.has('POST_NOTIFICATIONS');
      // Without leave, both systems drop a notice and say nothing.
      if (allowed) {
        phone.notices.push([title, body]);
      }
    },
    elapsedMs: () => phone.nowMs,
    delay: ms => new Promise(resolve => phone.at(ms, resolve)),
  };
  return phone;
}
