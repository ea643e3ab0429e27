import {useFarm, useFocusedStore} from '../../contexts';
import type {RecordingStatus} from '../../tasks/recording/Recording';

/** A part of the open session, or null when there is none. */
export const useRecording = <Part>(
  select: (status: RecordingStatus) => Part,
): Part | null =>
  useFocusedStore(
    useFarm().recorder.store,
    ({status}) => status && select(status),
  );
