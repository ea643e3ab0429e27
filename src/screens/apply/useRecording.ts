import {replaceEqualDeep} from '@tanstack/react-query';
import {useRef} from 'react';
import {useFarm, useFocusedStore} from '../../contexts';
import type {RecordingStatus} from '../../tasks/recording/Recording';

/** A part of the open session, or null when there is none. A part that is equal in depth counts as unchanged. */
export function useRecording<Part>(
  select: (status: RecordingStatus) => Part,
): Part | null {
  const shown = useRef<Part | null>(null);
  return useFocusedStore(
    useFarm().recorder.store,
    ({status}) =>
      (shown.current = replaceEqualDeep(
        shown.current,
        status && select(status),
      )),
  );
}
