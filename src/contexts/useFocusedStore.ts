import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand/vanilla';

const ignoreChanges = () => (): void => {};

/** One value of a store. It renders its component only when it changes, and only on the screen in front. */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  return useSyncExternalStore(
    useIsFocused() ? store.subscribe : ignoreChanges,
    () => select(store.getState()),
  );
}
