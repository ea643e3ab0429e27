import {AppState, Linking} from 'react-native';
import type {Phone} from '../core/ports/devices';
import {nativePhone} from './nativePhone';
import {askToPostNotices} from './permissions';
import {Shared} from './running';

const awake = new Shared<null>(() => {
  nativePhone.setAwake(true);
  askToPostNotices();
  return () => nativePhone.setAwake(false);
});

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
  buzz(title, body) {
    nativePhone.soundAlarm();
    if (AppState.currentState === 'background') {
      nativePhone.postNotice(title, body);
    }
  },
  openAppSettings: () => Linking.openSettings(),
};
