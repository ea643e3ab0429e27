import {PermissionsAndroid, Platform, type Permission} from 'react-native';
import {inTurn} from '../core/inTurn';
import type {Stop} from '../core/ports/common';
import {onReturn} from './onReturn';
import {allOf} from './running';

const ANDROID_12 = 31;
const ANDROID_13 = 33;

/** Android 12 ignores a request for the precise location that lacks the approximate one. */
const LOCATION: Permission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];
const NEARBY_DEVICES: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

/** Android shows one permission dialog at a time, and refuses a request made under another. */
const queued = inTurn();

function isGranted(permissions: Permission[], ask: boolean): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return Promise.resolve(true);
  }
  // Asking fails when the app has no screen; it is looked at again on the user's return.
  return queued(async () => {
    if (ask) {
      await PermissionsAndroid.requestMultiple(permissions);
    }
    const answers = await Promise.all(
      permissions.map(permission => PermissionsAndroid.check(permission)),
    );
    return answers.every(Boolean);
  }).catch(() => false);
}

export function askToPostNotices(): void {
  if (Number(Platform.Version) >= ANDROID_13) {
    void isGranted(['android.permission.POST_NOTIFICATIONS'], true);
  }
}

/**
 * Asks once, and looks again whenever the user comes back to the app.
 * On iOS the answer is always yes: there each library asks, and reports a refusal, by itself.
 */
export function watchPermission(
  need: 'bluetooth' | 'location',
  listener: (granted: boolean) => void,
): Stop {
  const permissions =
    need === 'bluetooth' && Number(Platform.Version) >= ANDROID_12
      ? NEARBY_DEVICES
      : LOCATION;
  let stopped = false;
  const look = async (ask: boolean): Promise<void> => {
    const granted = await isGranted(permissions, ask);
    if (!stopped) {
      listener(granted);
    }
  };
  void look(true);
  const stopLooking = onReturn(() => look(false));
  return allOf(stopLooking, () => (stopped = true));
}
