import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useFarm} from '../../contexts';
import type {LiveState} from '../../tasks/scale/ScaleFeed';

const ignoreChanges = () => (): void => {};

/** One value of the live state. It renders its component only when it changes, and only on the screen in front. */
export function useLive<Value>(select: (state: LiveState) => Value): Value {
  const {store} = useFarm().scale;
  const focused = useIsFocused();
  return useSyncExternalStore(focused ? store.subscribe : ignoreChanges, () =>
    select(store.getState()),
  );
}
