import {AppState, Linking, Vibration} from 'react-native';
import type {Stop} from '../core/ports/common';
import type {Phone} from '../core/ports/devices';
import {nativePhone} from './nativePhone';
import {Shared} from './Shared';

const awake = new Shared<null>(() => {
  nativePhone.setAwake(true);
  return () => nativePhone.setAwake(false);
});

/** Settings may have been changed while the user was away. */
export function onReturn(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

export const phone: Phone = {
  watchForeground(listener) {
    // iOS is 'inactive' under a call banner or Control Centre, and still on screen.
    let foreground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (foreground !== (state !== 'background')) {
        foreground = !foreground;
        listener(foreground);
      }
    });
    listener(foreground);
    return () => subscription.remove();
  },
  stayAwake: () => awake.join(null),
  buzz: () => Vibration.vibrate(),
  openAppSettings: () => Linking.openSettings(),
};
