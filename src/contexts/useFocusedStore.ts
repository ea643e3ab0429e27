import {useIsFocused} from '@react-navigation/native';
import {replaceEqualDeep} from '@tanstack/react-query';
import {useCallback, useRef, useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand';
import type {Stop} from '../core/ports/common';
import {useFarm} from './FarmProvider';

/**
 * One value of a store. It renders its component only when it changes in depth, and only while that is in sight.
 * Android queues every render made behind a locked screen, and would run them all on unlocking.
 */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const {phone} = useFarm().devices;
  const focused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void): Stop => {
      if (!focused) {
        return () => {};
      }
      let inSight = true;
      const tell = (): unknown => inSight && onChange();
      const stops = [
        store.subscribe(tell),
        phone.watchForeground(foreground => {
          inSight = foreground;
          tell();
        }),
      ];
      return () => stops.forEach(stop => stop());
    },
    [focused, phone, store],
  );
  const shown = useRef<Value>(undefined);
  return useSyncExternalStore(
    subscribe,
    () =>
      (shown.current = replaceEqualDeep(
        shown.current,
        select(store.getState()),
      )),
  );
}
