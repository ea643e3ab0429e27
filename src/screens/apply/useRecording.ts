import {useIsFocused} from '@react-navigation/native';
import {replaceEqualDeep} from '@tanstack/react-query';
import {useRef, useSyncExternalStore} from 'react';
import {useFarm} from '../../contexts';
import type {RecordingStatus} from '../../tasks/recording/Recording';

const ignoreChanges = () => (): void => {};

/**
 * A part of the open session, or null when there is none. Its component is drawn again only when
 * that part differs, and only on the screen in front.
 */
export function useRecording<Part>(
  select: (status: RecordingStatus) => Part,
): Part | null {
  const {store} = useFarm().recorder;
  const shown = useRef<Part | null>(null);
  return useSyncExternalStore(
    useIsFocused() ? store.subscribe : ignoreChanges,
    () => {
      const {status} = store.getState();
      return (shown.current = replaceEqualDeep(
        shown.current,
        status && select(status),
      ));
    },
  );
}
