import {AppState} from 'react-native';
import type {Stop} from '../core/ports/common';

/** Settings may have been changed while the user was away. */
export function onReturn(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
